import type { Page } from "@playwright/test";
import {
    chooseFile,
    fillFields,
    openAdminPage,
    openWeeklyTimes,
    publishMessage,
    publishRelease,
    saveCoachingSettings,
    saveForm,
    signIn,
    submitForm,
} from "../support/backOffice";
import { PRODUCTION_URL, productionServerFixture } from "../support/productionServer";
import { REFUSED_EMAIL_DOMAIN } from "../support/smtpServer";
import { applyForMentorship, bookFirstSlot } from "../support/students";
import { expect, test as screenTest } from "./fixtures";

const LONG_NAME = "Maximiliane Oyelaran-Whitcombe von Hohenschwangau";

/** capturePage also captures a long page whole, and fails if the page scrolls sideways. */
const test = screenTest.extend(productionServerFixture).extend<{ capturePage: (name: string) => Promise<void> }>({
    capturePage: async ({ page, captureScreen }, use, { project }) => {
        await use(async (name) => {
            await captureScreen(`back-office-${name}`);
            const overflow = await page.evaluate(() => {
                const { scrollWidth, scrollHeight } = document.documentElement;
                return { width: scrollWidth - innerWidth, height: scrollHeight - innerHeight };
            });
            expect.soft(overflow.width, name).toBe(0);
            const viewport = page.viewportSize();
            if (viewport && overflow.height > 0) {
                // A fullPage screenshot would leave the fixed navigation in the middle of the page.
                await page.setViewportSize({ ...viewport, height: viewport.height + overflow.height });
                await page.screenshot({ path: `screenshots/${project.name}/back-office-${name}-whole.png` });
                await page.setViewportSize(viewport);
            }
        });
    },
});

test.slow();

async function followLink(page: Page, name: string | RegExp): Promise<void> {
    const pageLoad = page.waitForEvent("load");
    await page.getByRole("link", { name }).first().click();
    await pageLoad;
}

test("back office: sign-in and an empty database", async ({ page, productionServer, capturePage }) => {
    await page.goto(`${PRODUCTION_URL}/admin`);
    await capturePage("sign-in");
    await fillFields(page, { "E-mail": productionServer.editor.email, Password: "mistyped" });
    await submitForm(page, "Sign in");
    await capturePage("sign-in-error");

    await signIn(page, productionServer.editor);
    await capturePage("dashboard-setup");
    const moreButton = page.getByRole("button", { name: "More" });
    if (await moreButton.isVisible()) {
        await moreButton.click();
        await capturePage("menu");
    }
    for (const adminPath of ["calendar", "calendar/days-off", "bookings", "applications"]) {
        await openAdminPage(page, `/${adminPath}`);
        await capturePage(`${adminPath.split("/").at(-1)}-empty`);
    }
    await openAdminPage(page, "/unknown");
    await capturePage("not-found");
});

test("back office: settings", async ({ page, context, productionServer, capturePage }) => {
    await signIn(page, productionServer.editor);
    for (const name of ["app", "password"]) {
        await openAdminPage(page, `/settings/${name}`);
        await capturePage(`settings-${name}`);
    }
    await openAdminPage(page, "/settings");
    await fillFields(page, { Price: "ninety", "Session link": "my room" });
    await submitForm(page, "Save changes");
    await capturePage("settings-errors");

    const secondPage = await context.newPage();
    await secondPage.goto(page.url());
    await saveCoachingSettings(secondPage);
    await secondPage.close();
    await fillFields(page, { Price: "90", "Session link": "call.example.com/studio" });
    await page.getByLabel("Time zone").selectOption("Europe/Lisbon");
    await submitForm(page, "Save changes");
    await expect(page.getByRole("alert")).toContainText("Someone else saved changes");
    await capturePage("settings-conflict");

    await context.clearCookies();
    await page.getByRole("button", { name: "Save changes" }).click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await capturePage("signed-out");
});

test("back office: calendar forms", async ({ page, productionServer, capturePage }) => {
    await signIn(page, productionServer.editor);
    await saveCoachingSettings(page);
    await openAdminPage(page, "/calendar/weekly");
    await capturePage("weekly-times");
    await openWeeklyTimes(page, { kind: "Session", weekdays: ["Mon"], startTimes: "10-13", weekCount: 4 });
    await followLink(page, "Next week");
    await followLink(page, /60 min Open/);
    await capturePage("slot-removal");
    await followLink(page, "Go back");
    await followLink(page, "Add a time on Monday");
    await capturePage("single-time");

    const monday = await page.getByLabel("Date").inputValue();
    await openAdminPage(page, "/calendar/days-off");
    await fillFields(page, { "First day": monday });
    await submitForm(page, "Add days off");
    await capturePage("days-off-question");
    await saveForm(page, "Remove and take these days off");
    await capturePage("days-off");
    await openAdminPage(page, `/calendar?date=${monday}`);
    await capturePage("calendar-day-off");
});

test("back office: bookings and applications", async ({ page, request, productionServer, capturePage }) => {
    await signIn(page, productionServer.editor);
    await saveCoachingSettings(page);
    await openAdminPage(page, "/settings/app");
    await fillFields(page, { "First project": "Slowlight" });
    await saveForm(page, "Save changes");
    await publishRelease(page, { title: "Treeline", trackTitle: "Ridge" });
    await publishMessage(page, { topic: "releases", title: "Treeline is out", body: "Recorded above the forest." });
    const weekCount = 3;
    await openWeeklyTimes(page, { kind: "Session", weekdays: ["Mon", "Wed", "Sat"], startTimes: "14, 18", weekCount });
    await openWeeklyTimes(page, {
        kind: "Consultation",
        weekdays: ["Tue", "Thu"],
        startTimes: "16, 17, 17:30",
        weekCount,
    });
    await bookFirstSlot(request, "consult", { name: "Noor Haddad", email: `noor@${REFUSED_EMAIL_DOMAIN}` });
    await bookFirstSlot(request, "consult", { name: LONG_NAME, email: "maximiliane@example.com" });
    await bookFirstSlot(request, "session", { name: "Ines Duarte", email: "ines@example.com" });
    const paid = await bookFirstSlot(request, "session", { name: "Mika Sato", email: "mika@example.com" });
    const refunded = await bookFirstSlot(request, "session", { name: LONG_NAME, email: "maximiliane@example.com" });
    await applyForMentorship(request, { name: LONG_NAME, email: "maximiliane@example.com" });
    await applyForMentorship(request, { name: "Tomas Lind", email: "tomas@example.com" });

    await openAdminPage(page, `/bookings/${paid.bookingId}`);
    await capturePage("booking-unpaid");
    await saveForm(page, "Mark paid");
    await capturePage("booking-confirmed");
    await openAdminPage(page, `/bookings/${refunded.bookingId}`);
    await saveForm(page, "Mark paid");
    await followLink(page, "Cancel and refund");
    await capturePage("booking-cancellation");
    await saveForm(page, "Cancel session");
    await capturePage("booking-refund-due");

    // A failed e-mail is not listed while its next attempt runs.
    await expect(async () => {
        await openAdminPage(page, "");
        expect(await page.getByRole("button", { name: "Retry" }).count()).toBe(1);
    }).toPass();
    await capturePage("dashboard");
    for (const [name, adminPath] of Object.entries({
        calendar: `/calendar?date=${paid.slot.startUtc.split("T")[0]}`,
        bookings: "/bookings?filter=all",
        "bookings-no-match": "/bookings?search=zither",
        applications: "/applications",
    })) {
        await openAdminPage(page, adminPath);
        await capturePage(name);
    }
    await followLink(page, "Tomas Lind");
    await capturePage("application");
});

test("back office: the sample catalog", async ({ page, capturePage }) => {
    await signIn(page);
    for (const section of ["releases", "messages", "vault", "videos", "products", "story"]) {
        await openAdminPage(page, `/content/${section}`);
        await capturePage(section);
        await page.getByRole("listitem").first().click();
        await expect(page.getByRole("link", { name: "Delete" })).toBeVisible();
        await capturePage(`${section}-form`);
    }
    await followLink(page, "Delete");
    await capturePage("deletion");
});

test("back office: a new release and its uploads", async ({ page, productionServer, capturePage }) => {
    await signIn(page, productionServer.editor);
    await openAdminPage(page, "/content/releases");
    await capturePage("releases-empty");
    await followLink(page, "New release");
    await submitForm(page, "Save");
    await capturePage("release-errors");

    await page.route("**/admin/uploads/track*", () => undefined);
    await chooseFile(page, "Cover", "sounds/field_wind_1.flac");
    await chooseFile(page, "Tracks", "sounds/field_wind_1.flac");
    await page.getByRole("button", { name: "Try again" }).scrollIntoViewIfNeeded();
    await capturePage("release-uploads");
});
