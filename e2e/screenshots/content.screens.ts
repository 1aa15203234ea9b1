import type { Page } from "@playwright/test";
import { API_URL } from "../support/environment";
import { goBackOnPhone, openLibraryScreen, openTab, pressButton } from "./contentNavigation";
import { expect, test } from "./fixtures";

async function scrollToHeading(page: Page, name: string): Promise<void> {
    await page.getByRole("heading", { name }).evaluate((heading) => heading.scrollIntoView({ block: "center" }));
}

test("Home, Music and Shop", async ({ page, captureScreen }) => {
    await page.goto("/");
    await expect(page.getByRole("heading", { name: "The story" })).toBeAttached();
    await captureScreen("home");
    await scrollToHeading(page, "The story");
    await captureScreen("home-scrolled");

    await openTab(page, "Music");
    await captureScreen("music");
    await pressButton(page, /^Low Sun/);
    await captureScreen("release");
    await pressButton(page, "Preview Harbour Lights");
    await expect(page.getByText(/0:(?!0[0-2])\d\d \/ 0:30/)).toBeVisible();
    await captureScreen("release-playing");
    await openTab(page, "Shop");
    await captureScreen("shop");
    await pressButton(page, /^Stop /);
    await pressButton(page, /^Longform/);
    await captureScreen("product");
});

test("Learn, videos and the vault", async ({ page, captureScreen }) => {
    await page.goto("/learn");
    await expect(page.getByRole("heading", { name: "Watch" })).toBeAttached();
    await captureScreen("learn");
    await pressButton(page, "See all: Watch");
    await captureScreen("videos");
    await pressButton(page, /^Pads that never sit still/);
    await expect(page.locator("video")).not.toHaveJSProperty("currentTime", 0);
    await captureScreen("video");

    await openTab(page, "Learn");
    await pressButton(page, "See all: Vault");
    await pressButton(page, "Download Mixing in the low end");
    await page.route(`${API_URL}/media/*/*.zip`, () => {});
    await pressButton(page, "Download Tape Textures");
    await captureScreen("vault");
    await pressButton(page, /^Tape Textures/);
    await captureScreen("vault-item-downloading");
    await goBackOnPhone(page);
    await pressButton(page, "Downloaded: Mixing in the low end");
    await captureScreen("vault-item-downloaded");
});

test("Inbox and Story", async ({ page, captureScreen }) => {
    await page.goto("/inbox");
    await expect(page.getByRole("button", { name: "Mark all read" })).toBeVisible();
    await captureScreen("inbox");
    await pressButton(page, "Notifications");
    await captureScreen("inbox-notifications");
    await pressButton(page, "Done");
    await pressButton(page, /^Unread: New: Tape Textures/);
    await captureScreen("message");

    await openTab(page, "Home");
    await pressButton(page, "See all: The story");
    await captureScreen("story-timeline");
    await page.getByRole("radio", { name: "Press" }).click();
    await captureScreen("story-press");
    await page.getByRole("radio", { name: "Essays" }).click();
    await captureScreen("story-essays");
    await pressButton(page, /^On staying put/);
    await captureScreen("essay");
});

test("Search and Settings", async ({ page, captureScreen }) => {
    await page.goto("/search");
    const searchBox = page.getByRole("searchbox");
    await searchBox.fill("tape");
    await searchBox.press("Enter");
    await expect(page.getByRole("heading", { name: "Releases" })).toBeAttached();
    await captureScreen("search-results");
    await searchBox.fill("xylophone");
    await captureScreen("search-nothing-found");
    await pressButton(page, "Clear search");
    await captureScreen("search-recent");

    await openLibraryScreen(page, "Settings");
    await captureScreen("settings");
    await page.getByRole("switch", { name: /^Vault news/ }).click();
    await pressButton(page, "Don’t allow");
    await page.getByText("Inbox only").scrollIntoViewIfNeeded();
    await captureScreen("settings-permission-denied");
    await pressButton(page, /^Privacy/);
    await captureScreen("privacy");
    await pressButton(page, "Back");
    await pressButton(page, /^Licenses/);
    await captureScreen("licenses");
});
