import { ObservableHint, type OpaqueObject, observable } from "@legendapp/state";
import type {
    AppSettings,
    MessagePage,
    ProductCollection,
    ReleaseCollection,
    StoryEntryCollection,
    VaultItemCollection,
    VideoCollection,
} from "@/api/generated";

/** Each collection is one response of the server, with the revision that it had. */
interface Collections {
    settings: AppSettings;
    releases: ReleaseCollection;
    /** The newest page only. */
    messages: MessagePage;
    vaultItems: VaultItemCollection;
    videos: VideoCollection;
    products: ProductCollection;
    storyEntries: StoryEntryCollection;
}

export type CollectionName = keyof Collections;

/** A collection is absent until it has been read from the cache or fetched. */
export type Content = Partial<Collections>;

export const COLLECTION_NAMES: readonly CollectionName[] = [
    "settings",
    "releases",
    "messages",
    "vaultItems",
    "videos",
    "products",
    "storyEntries",
];

// Opaque, because Legend State would otherwise compare every field of every item at each change.
export const content$ = observable<OpaqueObject<Content>>(ObservableHint.opaque({}));

export function setContent(content: Content): void {
    content$.set(ObservableHint.opaque(content));
}
