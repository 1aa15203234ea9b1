import { millisecondsInWeek } from "date-fns/constants";
import { z } from "zod";
import type { Message } from "@/api/generated";
import { content$ } from "@/systems/content/content";
import { createPersistedState } from "@/systems/storage/persistedState";

interface ReadState {
    /** Every message first published up to this time counts as read. null before the first launch. */
    readThroughMs: number | null;
    /** The later messages that have been opened. */
    readIds: string[];
}

const readState$ = createPersistedState<ReadState>({
    key: "messageReadState",
    schema: z.object({ readThroughMs: z.number().nullable(), readIds: z.array(z.string()) }),
    initialValue: { readThroughMs: null, readIds: [] },
});

export function getNewestPublishTimeMs(messages: Message[]): number {
    return Math.max(0, ...messages.map(({ firstPublishedAt }) => Date.parse(firstPublishedAt)));
}

/** A new installation shows the last week as unread, rather than years of messages. */
export function initializeReadState(): void {
    if (readState$.readThroughMs.peek() === null) {
        readState$.readThroughMs.set(Date.now() - millisecondsInWeek);
    }
}

/** Reactive inside useValue. */
export function isMessageUnread({ id, firstPublishedAt }: Message): boolean {
    const { readThroughMs, readIds } = readState$.get();
    return Date.parse(firstPublishedAt) > (readThroughMs ?? 0) && !readIds.includes(id);
}

/** Reactive inside useValue. */
export function countUnreadMessages(): number {
    return content$.get().messages?.items.filter(isMessageUnread).length ?? 0;
}

export function markMessageRead(message: Message): void {
    if (isMessageUnread(message)) {
        readState$.readIds.set((readIds) => [message.id, ...readIds]);
    }
}

export function markAllMessagesRead(): void {
    readState$.set({ readThroughMs: getNewestPublishTimeMs(content$.peek().messages?.items ?? []), readIds: [] });
}
