import type { Page } from "@playwright/test";
import { chooseFile, fillFields, openAdminPage, signIn, submitForm } from "./support/backOffice";
import { expect, test } from "./support/fixtures";

async function addTwoTracks(page: Page): Promise<void> {
    await chooseFile(page, "Tracks", "sounds/field_wind_1.flac");
    await chooseFile(page, "Tracks", "sounds/field_rain_1.flac");
    await expect(page.getByLabel("Track title")).toHaveCount(2);
}

test.beforeEach(async ({ page }) => {
    await signIn(page);
    await openAdminPage(page, "/content/releases/new");
});

test("a file of the wrong kind is refused with the cause", async ({ page }) => {
    await chooseFile(page, "Tracks", "covers/corona.jpg");

    await expect(page.getByText("This can’t be read as audio.")).toBeVisible();
});

test("an upload that lost its connection can be retried", async ({ page }) => {
    await page.route("**/admin/uploads/*", (route) => route.abort(), { times: 1 });
    await chooseFile(page, "Cover", "covers/corona.jpg");

    await page.getByRole("button", { name: "Try again" }).click();

    await expect(page.getByRole("img", { name: "The uploaded picture" })).toBeVisible();
});

test("saving waits for an upload in progress", async ({ page }) => {
    await page.route("**/admin/uploads/*", () => {});
    await chooseFile(page, "Cover", "covers/corona.jpg");

    await page.getByRole("button", { name: "Save" }).click();

    await expect(page.getByRole("dialog", { name: "An upload isn’t finished" })).toBeVisible();
});

test("cancelling an upload starts the next one", async ({ page }) => {
    await page.route("**/admin/uploads/image?*", () => {});
    await chooseFile(page, "Cover", "covers/corona.jpg");
    await chooseFile(page, "Tracks", "sounds/field_wind_1.flac");

    await page.getByRole("button", { name: "Cancel" }).first().click();

    await expect(page.getByLabel("Track title")).toHaveValue("field wind 1");
});

test("reordered tracks survive a form error", async ({ page }) => {
    await addTwoTracks(page);
    await page.getByRole("button", { name: "Move down" }).first().click();
    await fillFields(page, { Year: "27" });

    await submitForm(page, "Save");

    await expect(page.getByRole("alert")).toContainText("Nothing was saved");
    await expect(page.getByLabel("Track title").first()).toHaveValue("field rain 1");
    await expect(page.getByLabel("Track title").last()).toHaveValue("field wind 1");
});
