import { z } from "zod";
import { updateChecklistItem } from "@/api/generated";
import type { Session } from "@/systems/coaching/sessions/session";
import { storeSession } from "@/systems/coaching/sessions/sessions";
import { sendRequest } from "@/systems/connection/request";
import { createPersistedState } from "@/systems/storage/persistedState";

const changeSchema = z.object({ sessionId: z.string(), index: z.int(), done: z.boolean() });

type ChecklistChange = z.infer<typeof changeSchema>;

interface ChecklistItem {
    index: number;
    label: string;
    done: boolean;
}

/** Changes that the server has not acknowledged, at most one for each item. */
export const pendingChecklistChanges$ = createPersistedState<ChecklistChange[]>({
    key: "pendingChecklistChanges",
    schema: z.array(changeSchema),
    initialValue: [],
});

let isSyncing = false;

export function applyChecklistChanges({ id, checklist }: Session, changes: ChecklistChange[]): ChecklistItem[] {
    return checklist.map((item, itemIndex) => {
        const change = changes.find(({ sessionId, index }) => sessionId === id && index === itemIndex);
        return { index: itemIndex, label: item.label, done: change?.done ?? item.done };
    });
}

export function changeChecklistItem(change: ChecklistChange): void {
    pendingChecklistChanges$.set((changes) => [
        ...changes.filter(({ sessionId, index }) => sessionId !== change.sessionId || index !== change.index),
        change,
    ]);
    void syncChecklistChanges();
}

/** Sends one change at a time, so that two changes to an item arrive in order. */
export async function syncChecklistChanges(): Promise<void> {
    const [change] = pendingChecklistChanges$.peek();
    if (isSyncing || !change) {
        return;
    }
    isSyncing = true;
    const { data: session, failure } = await sendRequest(() =>
        updateChecklistItem({ path: { id: change.sessionId, index: change.index }, body: { done: change.done } }),
    );
    isSyncing = false;

    // A refused change can never succeed, so it is dropped. Any other failure waits for the next sync.
    if (failure && failure.kind !== "refused") {
        return;
    }
    if (session) {
        storeSession(session);
    }
    pendingChecklistChanges$.set((changes) => changes.filter((pendingChange) => pendingChange !== change));
    await syncChecklistChanges();
}
