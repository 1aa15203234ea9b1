import { batch, observable } from "@legendapp/state";
import { z } from "zod";
import type { Failure } from "@/api/failure";
import {
    getAppSettings,
    getRevisions,
    listMessages,
    listProducts,
    listReleases,
    listStoryEntries,
    listVaultItems,
    listVideos,
} from "@/api/generated";
import { type RequestResult, sendRequest } from "@/systems/connection/request";
import { type Collection, readCachedContent, writeCollection } from "@/systems/content/collectionCache";
import { COLLECTION_NAMES, type CollectionName, content$, setContent } from "@/systems/content/content";
import { loadCachedImages } from "@/systems/content/imageCache";
import { createPersistedState } from "@/systems/storage/persistedState";
import { coalesceCalls } from "@/utils/coalesceCalls";

const CACHED_MESSAGE_COUNT = 500;

const COLLECTION_REQUESTS: Record<CollectionName, () => Promise<RequestResult<Collection>>> = {
    settings: () => sendRequest(() => getAppSettings()),
    releases: () => sendRequest(() => listReleases()),
    messages: () => sendRequest(() => listMessages({ query: { limit: CACHED_MESSAGE_COUNT } })),
    vaultItems: () => sendRequest(() => listVaultItems()),
    videos: () => sendRequest(() => listVideos()),
    products: () => sendRequest(() => listProducts()),
    storyEntries: () => sendRequest(() => listStoryEntries()),
};

interface SyncState {
    isCacheLoaded: boolean;
    isSyncing: boolean;
    /** Why the last sync failed. */
    failure: Failure | undefined;
}

export const syncState$ = observable<SyncState>({ isCacheLoaded: false, isSyncing: true, failure: undefined });

export const lastSyncTimeMs$ = createPersistedState<number | null>({
    key: "lastContentSyncTime",
    schema: z.number().nullable(),
    initialValue: null,
});

async function loadCache(): Promise<void> {
    const [content] = await Promise.all([readCachedContent(), loadCachedImages()]);
    batch(() => {
        setContent(content);
        syncState$.isCacheLoaded.set(true);
    });
}

async function fetchCollection(name: CollectionName): Promise<Failure | undefined> {
    const { data: collection, failure } = await COLLECTION_REQUESTS[name]();
    if (collection) {
        setContent({ ...content$.peek(), [name]: collection });
        await writeCollection(name, collection);
    }
    return failure;
}

async function fetchChangedCollections(): Promise<Failure | undefined> {
    const { data: revisions, failure } = await sendRequest(() => getRevisions());
    if (failure) {
        return failure;
    }
    const changedNames = COLLECTION_NAMES.filter((name) => content$.peek()[name]?.revision !== revisions[name]);
    return (await Promise.all(changedNames.map(fetchCollection))).find(Boolean);
}

/** Reads the cache if it has not been read, then replaces each collection whose revision differs from the server's. */
export const syncCollections = coalesceCalls(async (): Promise<void> => {
    syncState$.isSyncing.set(true);
    if (!syncState$.isCacheLoaded.peek()) {
        await loadCache();
    }
    const failure = await fetchChangedCollections();
    if (!failure) {
        lastSyncTimeMs$.set(Date.now());
    }
    syncState$.assign({ isSyncing: false, failure });
});

/** Releases the collections from memory. The next sync reads the cache again. */
export function unloadCollections(): void {
    setContent({});
    syncState$.set({ isCacheLoaded: false, isSyncing: true, failure: undefined });
}
