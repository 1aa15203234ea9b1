import { observable } from "@legendapp/state";
import type { Image } from "@/api/generated";
import { getServices } from "@/services/services";
import { downloadAtomically } from "@/systems/content/atomicFiles";
import { COLLECTION_NAMES, type Content, content$ } from "@/systems/content/content";
import { getMediaId, resolveMediaUrl } from "@/systems/content/mediaUrl";
import { coalesceCalls } from "@/utils/coalesceCalls";

const IMAGE_DIRECTORY = "images";
const CONCURRENT_DOWNLOAD_COUNT = 4;

const imageUrisByPath$ = observable<Record<string, string | undefined>>({});

function getImagePath(image: Image): string {
    return `${IMAGE_DIRECTORY}/${getMediaId(image.mediumUrl)}.jpg`;
}

function listImages({ releases, vaultItems, videos, products, storyEntries }: Content): Image[] {
    return [
        releases?.items.map(({ cover }) => cover),
        vaultItems?.items.map(({ artwork }) => artwork),
        videos?.items.map(({ thumbnail }) => thumbnail),
        products?.items.flatMap(({ images }) => images),
        storyEntries?.items.map(({ image }) => image),
    ]
        .flat()
        .filter((image) => !!image);
}

async function downloadQueuedImages(queue: Image[]): Promise<void> {
    for (let image = queue.shift(); image; image = queue.shift()) {
        try {
            const { path, uri } = await downloadAtomically(resolveMediaUrl(image.mediumUrl), getImagePath(image));
            imageUrisByPath$[path].set(uri);
        } catch {
            // The image is shown from the server meanwhile, and the next sync tries again.
        }
    }
}

/** Returns the medium size: the cached file, or the server's URL until there is one. Reactive inside useValue. */
export function getImageUri(image: Image): string {
    return imageUrisByPath$[getImagePath(image)].get() ?? resolveMediaUrl(image.mediumUrl);
}

export async function loadCachedImages(): Promise<void> {
    const files = await getServices().contentFiles.listFiles(IMAGE_DIRECTORY);
    imageUrisByPath$.set(Object.fromEntries(files.map(({ path, uri }) => [path, uri])));
}

/** Downloads every image of the content, opened or not, and deletes those that it no longer has. */
export const syncImages = coalesceCalls(async (): Promise<void> => {
    const content = content$.peek();
    // The images of a collection that is not in memory would count as unused.
    if (!COLLECTION_NAMES.every((name) => content[name])) {
        return;
    }
    const imagesByPath = new Map(listImages(content).map((image) => [getImagePath(image), image]));
    const cachedUris = imageUrisByPath$.peek();

    for (const path of Object.keys(cachedUris).filter((cachedPath) => !imagesByPath.has(cachedPath))) {
        imageUrisByPath$[path].delete();
        await getServices().contentFiles.deletePath(path);
    }

    const queue = [...imagesByPath.values()].filter((image) => !cachedUris[getImagePath(image)]);
    await Promise.all(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, () => downloadQueuedImages(queue)));
});
