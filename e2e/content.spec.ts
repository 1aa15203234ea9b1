import type { Page } from "@playwright/test";
import { publishMessage, signIn } from "./support/backOffice";
import { waitForCachedContent } from "./support/content";
import { expect, test } from "./support/fixtures";
import { setNetworkCondition } from "./support/network";

function getVideoPositionSec(page: Page): Promise<number> {
    return page.locator("video").evaluate((video: HTMLVideoElement) => video.currentTime);
}

test("acceptance check 10: offline, a release shows its cover and story, and its previews are disabled", async ({
    page,
}) => {
    await page.goto("/shop");
    await waitForCachedContent(page);
    await setNetworkCondition(page, "offline");
    await page.goto("/music");

    await page.getByRole("button", { name: /^Low Sun/ }).click();

    const cover = page.getByRole("img", { name: "Cover of Low Sun" }).locator("img");
    await expect(cover).toHaveJSProperty("naturalWidth", 640);
    await expect(page.getByText(/^Recorded over one winter/)).toBeVisible();
    await expect(page.getByText("Previews need a connection.")).toBeVisible();
    await expect(page.getByRole("button", { name: "Preview all" })).toBeDisabled();
    await expect(page.getByRole("button", { name: "Preview First Frost" })).toBeDisabled();
});

test("acceptance check 11: a vault message that the editor publishes notifies and is unread", async ({
    page,
    context,
}) => {
    const title = `New: Glass Loops ${Date.now()}`;
    const editorPage = await context.newPage();
    await signIn(editorPage);
    await page.goto("/inbox");
    await expect(page.getByRole("button", { name: "Mark all read" })).toBeVisible();
    await page.getByRole("button", { name: "Notifications" }).click();
    await page.getByRole("switch", { name: /^Vault news/ }).click();
    await page.getByRole("button", { name: "Allow", exact: true }).click();
    await page.getByRole("button", { name: "Done" }).click();

    await Promise.all([
        page.getByRole("status").getByText(title).waitFor(),
        publishMessage(editorPage, { topic: "vault", title, body: "Five loops from wine glasses." }),
    ]);

    await expect(page.getByRole("button", { name: `Unread: ${title}` })).toBeVisible();
});

test("acceptance check 12: searching for delay finds Tempo & Delay", async ({ page }) => {
    await page.goto("/");
    await page.getByRole("button", { name: "Search" }).click();

    await page.getByRole("searchbox").fill("delay");
    await expect(page.getByRole("heading", { name: "Features" })).toBeVisible();
    await page.getByRole("button", { name: /^Tempo & Delay/ }).click();

    await expect(page.getByRole("heading", { name: "Tempo & Delay" })).toBeVisible();
});

test("a track's preview streams from the server", async ({ page }) => {
    await page.goto("/music");
    await page.getByRole("button", { name: /^Low Sun/ }).click();

    await page.getByRole("button", { name: "Preview Harbour Lights" }).click();

    await expect(page.getByRole("button", { name: "Pause Harbour Lights" })).toContainText(/0:(?!00)\d\d \/ 0:30/);
});

test("a tutorial plays in the app", async ({ page }) => {
    await page.goto("/learn");

    await page.getByRole("button", { name: /^Pads that never sit still/ }).click();

    await expect.poll(() => getVideoPositionSec(page)).toBeGreaterThan(0);
});

test("a vault download opens offline after a relaunch", async ({ page }) => {
    await page.goto("/vault");
    await page.getByRole("button", { name: "Download Tape Textures" }).click();
    await page.getByRole("button", { name: "Downloaded: Tape Textures" }).click();
    await expect(page).toHaveURL(/vault-items/);
    await setNetworkCondition(page, "offline");
    await page.reload();

    const downloadPromise = page.waitForEvent("download");
    await page.getByRole("button", { name: "Open or save" }).click();

    expect((await downloadPromise).suggestedFilename()).toBe("Tape Textures.zip");
});
