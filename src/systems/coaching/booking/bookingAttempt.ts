import { z } from "zod";
import type { Session } from "@/systems/coaching/sessions/session";
import { sessions$ } from "@/systems/coaching/sessions/sessions";
import { createPersistedState } from "@/systems/storage/persistedState";
import { createUuid } from "@/utils/createUuid";

/**
 * The submissions since the last booking. They share one idempotency key, even if the slot or the text changes, so
 * at most one of them creates a booking however many responses are lost.
 */
const attempt$ = createPersistedState({
    key: "bookingAttempt",
    schema: z
        .object({ idempotencyKey: z.string(), slotIds: z.array(z.string()), earlierSessionIds: z.array(z.string()) })
        .nullable(),
    initialValue: null,
});

/** Returns the idempotency key to send. */
export function recordSubmission(slotId: string): string {
    const attempt = attempt$.peek() ?? {
        idempotencyKey: createUuid(),
        slotIds: [],
        earlierSessionIds: (sessions$.peek() ?? []).map(({ id }) => id),
    };
    attempt$.set({ ...attempt, slotIds: [...new Set([...attempt.slotIds, slotId])] });
    return attempt.idempotencyKey;
}

/** If the stored sessions include the one that the attempt created, ends the attempt and returns that session. */
export function resolveAttempt(): Session | undefined {
    const attempt = attempt$.peek();
    const session = sessions$
        .peek()
        ?.find(({ id, slotId }) => attempt?.slotIds.includes(slotId) && !attempt.earlierSessionIds.includes(id));
    if (session) {
        attempt$.set(null);
    }
    return session;
}

export function isAttemptUnresolved(): boolean {
    return attempt$.peek() !== null;
}

export function discardAttempt(): void {
    attempt$.set(null);
}
