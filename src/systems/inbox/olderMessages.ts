import { ObservableHint, type OpaqueObject, observable } from "@legendapp/state";
import type { Failure } from "@/api/failure";
import { listMessages, type Message, type MessagePage } from "@/api/generated";
import { sendRequest } from "@/systems/connection/request";
import { content$ } from "@/systems/content/content";
import { coalesceCalls } from "@/utils/coalesceCalls";

const PAGE_SIZE = 100;

interface OlderMessages {
    /** The pages that follow the cached one, joined. Its revision is that of the cached page which it continues. */
    page: OpaqueObject<MessagePage> | undefined;
    /** How many messages the user has scrolled to. */
    requestedCount: number;
    failure: Failure | undefined;
}

/** Held in memory only, so it needs a connection. */
export const olderMessages$ = observable<OlderMessages>({ page: undefined, requestedCount: 0, failure: undefined });

const fetchOlderPages = coalesceCalls(async (): Promise<void> => {
    const cachedPage = content$.peek().messages;
    if (!cachedPage) {
        return;
    }
    const { page: loadedPage, requestedCount } = olderMessages$.peek();
    // After an edit or a removal every page is fetched again, and the old ones show until then.
    let page: MessagePage = loadedPage?.revision === cachedPage.revision ? loadedPage : { ...cachedPage, items: [] };
    olderMessages$.failure.set(undefined);

    while (page.nextCursor && page.items.length < requestedCount) {
        const query = { cursor: page.nextCursor, limit: PAGE_SIZE };
        const { data: nextPage, failure } = await sendRequest(() => listMessages({ query }));
        if (failure) {
            olderMessages$.failure.set(failure);
            return;
        }
        page = { revision: page.revision, items: [...page.items, ...nextPage.items], nextCursor: nextPage.nextCursor };
    }
    olderMessages$.page.set(ObservableHint.opaque(page));
});

export function loadOlderMessages(): Promise<void> {
    olderMessages$.requestedCount.set((olderMessages$.page.peek()?.items.length ?? 0) + PAGE_SIZE);
    return fetchOlderPages();
}

/** Follows a change of the cached page. */
export function reloadOlderMessages(): void {
    if (!content$.peek().messages) {
        olderMessages$.set({ page: undefined, requestedCount: 0, failure: undefined });
    } else if (olderMessages$.requestedCount.peek() > 0) {
        void fetchOlderPages();
    }
}

/** Newest first. While the older pages reload, a message can be in both lists. */
export function joinMessages(cachedMessages: Message[], olderMessages: Message[] = []): Message[] {
    const cachedIds = new Set(cachedMessages.map(({ id }) => id));
    return [...cachedMessages, ...olderMessages.filter(({ id }) => !cachedIds.has(id))];
}
