import type { Message } from "@/api/generated";
import type { Content } from "@/systems/content/content";
import {
    type ItemLink,
    linkToProduct,
    linkToRelease,
    linkToStoryEntry,
    linkToVaultItem,
    linkToVideo,
} from "@/systems/content/itemLinks";

/** Returns the item that a message is about, unless it has none or the item is not published. */
export function findRelatedItem({ relatedId }: Message, content: Content): ItemLink | undefined {
    const isRelated = ({ id }: { id: string }): boolean => id === relatedId;

    return [
        content.releases?.items.filter(isRelated).map((release) => linkToRelease(release, content.settings)),
        content.vaultItems?.items.filter(isRelated).map(linkToVaultItem),
        content.videos?.items.filter(isRelated).map(linkToVideo),
        content.products?.items.filter(isRelated).map(linkToProduct),
        content.storyEntries?.items.filter(isRelated).map(linkToStoryEntry),
    ]
        .flat()
        .find(Boolean);
}
