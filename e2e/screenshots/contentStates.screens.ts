import type { Page } from "@playwright/test";
import type { Message, Product, Release, VaultItem, Video } from "@/api/generated";
import { emptyAllCollections, rewriteCollection, waitForCachedContent } from "../support/content";
import { setNetworkCondition } from "../support/network";
import { openLibraryScreen, openTab, pressButton } from "./contentNavigation";
import { expect, test } from "./fixtures";

const LONG_TITLE = "Music for the Last Ferry of the Evening, Recorded Slowly over Eleven Winters in One Room";
const ROW_COUNT = 200;

function repeatItems<Item extends { id: string }>(items: Item[], overrides: Partial<Item>): Item[] {
    return Array.from({ length: ROW_COUNT }, (_, index) => ({
        ...items[index % items.length],
        ...(index % 3 === 0 && overrides),
        id: `item-${index}`,
    }));
}

async function captureTabs(page: Page, captureScreen: (name: string) => Promise<void>, state: string): Promise<void> {
    for (const tab of ["Home", "Music", "Learn", "Shop"]) {
        await openTab(page, tab);
        await captureScreen(`${tab.toLowerCase()}-${state}`);
    }
    await openLibraryScreen(page, "Inbox");
    await captureScreen(`inbox-${state}`);
}

test("content while loading", async ({ page, captureScreen }) => {
    await setNetworkCondition(page, "slow");
    for (const path of ["music", "inbox"]) {
        await page.goto(`/${path}`);
        await expect(page.getByRole("progressbar")).toBeVisible();
        await captureScreen(`${path}-loading`);
    }
});

test("content without a cache", async ({ page, captureScreen }) => {
    await setNetworkCondition(page, "unreachable");
    await page.goto("/music");
    await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
    await captureScreen("music-error");
    await setNetworkCondition(page, "offline");
    await openTab(page, "Home");
    await captureScreen("home-offline-first-launch");
});

test("content with nothing published", async ({ page, captureScreen }) => {
    await emptyAllCollections(page);
    await page.goto("/releases/unknown");
    await expect(page.getByText("This release isn’t available")).toBeVisible();
    await captureScreen("release-missing");
    await captureTabs(page, captureScreen, "empty");
});

test("cached content without a connection", async ({ page, captureScreen }) => {
    await page.goto("/music");
    await waitForCachedContent(page);
    await setNetworkCondition(page, "offline");
    await pressButton(page, /^Corona/);
    await captureScreen("release-offline");
    await openTab(page, "Learn");
    await pressButton(page, "See all: Vault");
    await captureScreen("vault-offline");
    await openLibraryScreen(page, "Inbox");
    await captureScreen("inbox-offline");
    await setNetworkCondition(page, "unreachable");
    await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
    await captureScreen("inbox-unreachable");
});

test("content with long titles, missing images and 200 rows", async ({ page, captureScreen }) => {
    await rewriteCollection<Release>(page, "releases", (items) => repeatItems(items, { title: LONG_TITLE }));
    await rewriteCollection<Message>(page, "messages", (items) => repeatItems(items, { title: LONG_TITLE }));
    await rewriteCollection<Video>(page, "videos", (items) =>
        repeatItems(items, { title: LONG_TITLE, thumbnail: null }),
    );
    await rewriteCollection<Product>(page, "products", (items) => repeatItems(items, { name: LONG_TITLE, images: [] }));
    await rewriteCollection<VaultItem>(page, "vault-items", (items) =>
        repeatItems(items, { title: LONG_TITLE, artwork: null }),
    );
    await page.goto("/releases/item-0");
    await expect(page.getByRole("button", { name: "Preview all" })).toBeVisible();
    await captureScreen("release-long-titles");
    await captureTabs(page, captureScreen, "long-titles");
});
