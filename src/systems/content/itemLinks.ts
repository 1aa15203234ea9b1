import type { AppSettings, Image, Product, Release, StoryEntry, VaultItem, Video } from "@/api/generated";
import {
    describeProduct,
    describeRelease,
    describeStoryEntry,
    describeVaultItem,
    describeVideo,
} from "@/systems/content/descriptions";

/** An item of any collection, as a search result or a message shows it. */
export interface ItemLink {
    path: string;
    title: string;
    subtitle: string;
    image?: Image | null;
}

export function linkToRelease(release: Release, settings: AppSettings | undefined): ItemLink {
    const { id, title, cover } = release;
    return { path: `/releases/${id}`, title, subtitle: describeRelease(release, settings), image: cover };
}

export function linkToVaultItem(item: VaultItem): ItemLink {
    const { id, title, artwork } = item;
    return { path: `/vault-items/${id}`, title, subtitle: describeVaultItem(item), image: artwork };
}

export function linkToVideo(video: Video): ItemLink {
    const { id, title, thumbnail } = video;
    return { path: `/videos/${id}`, title, subtitle: describeVideo(video), image: thumbnail };
}

export function linkToProduct(product: Product): ItemLink {
    const { id, name, images } = product;
    return { path: `/products/${id}`, title: name, subtitle: describeProduct(product), image: images[0] };
}

export function linkToStoryEntry(entry: StoryEntry): ItemLink {
    const { id, title, image } = entry;
    return { path: `/stories/${id}`, title, subtitle: describeStoryEntry(entry), image };
}
