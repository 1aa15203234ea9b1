import { ObservableHint, type OpaqueObject, observable } from "@legendapp/state";
import { z } from "zod";
import { type Content, content$ } from "@/systems/content/content";
import { createSearchDocuments, FEATURE_DOCUMENTS } from "@/systems/search/searchDocuments";
import { createSearchIndex, type SearchIndex } from "@/systems/search/searchIndex";
import { createPersistedState } from "@/systems/storage/persistedState";

const MAX_RECENT_SEARCH_COUNT = 6;

interface IndexedContent {
    index: SearchIndex;
    /** What the index holds beside the features. */
    content?: Content;
}

export const indexedContent$ = observable<OpaqueObject<IndexedContent> | null>(null);

export const recentSearches$ = createPersistedState<string[]>({
    key: "recentSearches",
    schema: z.array(z.string()),
    initialValue: [],
});

/** Builds a new index if content has changed. Meanwhile the previous one answers, or one of the features alone. */
export async function indexContent(content: Content): Promise<void> {
    const previous = indexedContent$.peek();
    if (previous?.content === content) {
        return;
    }
    if (!previous) {
        indexedContent$.set(ObservableHint.opaque({ index: await createSearchIndex(FEATURE_DOCUMENTS) }));
    }
    const index = await createSearchIndex(createSearchDocuments(content));
    if (content === content$.peek()) {
        indexedContent$.set(ObservableHint.opaque({ index, content }));
    }
}

export function addRecentSearch(query: string): void {
    const trimmedQuery = query.trim();
    if (trimmedQuery !== "") {
        const otherQueries = recentSearches$
            .peek()
            .filter((recent) => recent.toLowerCase() !== trimmedQuery.toLowerCase());
        recentSearches$.set([trimmedQuery, ...otherQueries].slice(0, MAX_RECENT_SEARCH_COUNT));
    }
}
