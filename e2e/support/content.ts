import { expect, type Page } from "@playwright/test";
import { API_URL } from "./environment";

const COLLECTION_PATHS = ["releases", "messages", "vault-items", "videos", "products", "story-entries"] as const;

type CollectionPath = (typeof COLLECTION_PATHS)[number];

function listCachedPaths(): Promise<string[]> {
    return new Promise((resolve) => {
        const openRequest = indexedDB.open("content");
        openRequest.onsuccess = () => {
            const keysRequest = openRequest.result.transaction("files").objectStore("files").getAllKeys();
            keysRequest.onsuccess = () => resolve(keysRequest.result.map(String));
        };
    });
}

/** Waits until the preview's file store holds every image of the server's catalog, which a sync stores last. */
export async function waitForCachedContent(page: Page): Promise<void> {
    const bodies = await Promise.all(COLLECTION_PATHS.map(async (path) => (await fetch(`${API_URL}/${path}`)).text()));
    const imagePaths = [...bodies.join().matchAll(/"mediumUrl":"\/media\/([^/]+)/g)].map(
        ([, id]) => `images/${id}.jpg`,
    );

    await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
    await expect.poll(() => page.evaluate(listCachedPaths)).toEqual(expect.arrayContaining(imagePaths));
}

/** Changes the items of a collection on their way to the app, and leaves the server's catalog as it is. */
export async function rewriteCollection<Item>(
    page: Page,
    path: CollectionPath,
    rewriteItems: (items: Item[]) => Item[],
): Promise<void> {
    await page.route(`${API_URL}/${path}*`, async (route) => {
        const response = await route.fetch();
        const collection = await response.json();
        await route.fulfill({ response, json: { ...collection, items: rewriteItems(collection.items) } });
    });
}

export async function emptyAllCollections(page: Page): Promise<void> {
    for (const path of COLLECTION_PATHS) {
        await rewriteCollection(page, path, () => []);
    }
}
