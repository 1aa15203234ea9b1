import type { Page } from "@playwright/test";
import {
    openAdminPage,
    openWeeklyTimes,
    publishMessage,
    publishRelease,
    saveCoachingSettings,
    saveForm,
    signIn,
} from "./support/backOffice";
import { getTimeButtons, pressButton, submitBooking } from "./support/booking";
import { test as appTest, expect } from "./support/fixtures";
import { setNetworkCondition } from "./support/network";
import { PRODUCTION_URL, productionServerFixture } from "./support/productionServer";

const test = appTest.extend(productionServerFixture);

async function typeProjectName(page: Page): Promise<void> {
    await signIn(page);
    await openAdminPage(page, "/settings/app");
    await page.getByLabel("First project").clear();
    await page.getByLabel("First project").pressSequentially("Unsaved");
}

test.describe("on the production binary", () => {
    test.use({ apiBaseUrl: PRODUCTION_URL });

    test("what an editor adds to an empty database reaches the app", async ({ page, context, productionServer }) => {
        test.slow();
        const editorPage = await context.newPage();
        await signIn(editorPage, productionServer.editor);

        await test.step("a release with a cover and a track", async () => {
            await page.goto("/music");
            await publishRelease(editorPage, { title: "North Wind", trackTitle: "Ridge" });

            await page.getByRole("button", { name: /^North Wind/ }).click();
            const cover = page.getByRole("img", { name: "Cover of North Wind" }).locator("img").first();
            await expect.poll(() => cover.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
            await page.getByRole("button", { name: "Preview Ridge" }).click();
            await expect(page.getByRole("button", { name: "Pause Ridge" })).toContainText(/0:(?!00)\d\d \//);
        });

        await test.step("a vault message, while the inbox is open", async () => {
            await page.goto("/inbox");
            await expect(page.getByText("No messages yet")).toBeVisible();
            await publishMessage(editorPage, { topic: "vault", title: "Wind loops", body: "Free to use." });

            await expect(page.getByRole("button", { name: /Wind loops/ })).toBeVisible();
        });

        await test.step("a week of slots", async () => {
            await saveCoachingSettings(editorPage);
            const weekdays = ["Mon", "Tue", "Wed", "Thu", "Fri"];
            await openWeeklyTimes(editorPage, { kind: "Session", weekdays, startTimes: "5-7pm", weekCount: 1 });

            await page.goto("/book");
            await page.getByRole("radio", { name: "Coaching session" }).click();
            await expect(getTimeButtons(page)).toHaveText(["17:00", "18:00"]);
        });

        await test.step("a booking that is marked paid", async () => {
            await submitBooking(page, "session");
            await expect(page.getByRole("button", { name: "See how to pay" })).toBeVisible();

            await openAdminPage(editorPage, "");
            await editorPage.getByRole("link", { name: /Mika Sato 89\.50 EUR/ }).click();
            await saveForm(editorPage, "Mark paid");

            await pressButton(page, "Open My Sessions");
            await expect(page.getByRole("button", { name: "Join" })).toBeVisible();
            await expect.poll(() => productionServer.sentEmails.join()).toContain("session is confirmed");
        });
    });
});

test("a form keeps what was typed when the session has ended", async ({ page, context }) => {
    await typeProjectName(page);
    await context.clearCookies();

    await page.getByRole("button", { name: "Save changes" }).click();

    await expect(page.getByRole("dialog", { name: "You’re signed out" })).toBeVisible();
    await expect(page.getByLabel("First project")).toHaveValue("Unsaved");
});

test("a form keeps what was typed when the server is unreachable", async ({ page }) => {
    await typeProjectName(page);
    await setNetworkCondition(page, "unreachable");

    await page.getByRole("button", { name: "Save changes" }).click();

    await expect(page.getByRole("dialog", { name: "Can’t reach the server" })).toBeVisible();
    await expect(page.getByLabel("First project")).toHaveValue("Unsaved");
});

test("leaving a form with unsaved input asks first", async ({ page }) => {
    await typeProjectName(page);
    const dialogTypes: string[] = [];
    page.on("dialog", (dialog) => {
        dialogTypes.push(dialog.type());
        return dialog.dismiss();
    });

    await page.getByRole("link", { name: "Calendar" }).dispatchEvent("click");

    await expect.poll(() => dialogTypes).toEqual(["beforeunload"]);
    await expect(page.getByLabel("First project")).toHaveValue("Unsaved");
});
