import type { APIRequestContext } from "@playwright/test";
import {
    answerCheckout,
    createEmailAddress,
    fillContactForm,
    getTimeButtons,
    holdFirstSlot,
    listOpenSlots,
    pressButton,
    selectLateDate,
    submitBooking,
} from "./support/booking";
import { API_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { setNetworkCondition } from "./support/network";

async function isSlotOpen(request: APIRequestContext, slotId: string) {
    return (await listOpenSlots(request)).some(({ id }) => id === slotId);
}

test("acceptance check 8: a free consultation is confirmed, and a second one for that e-mail is refused", async ({
    page,
}) => {
    const email = createEmailAddress();
    await page.goto("/sessions");
    await pressButton(page, "Find a time");

    await submitBooking(page, "consult", email);
    await pressButton(page, "Open My Sessions");

    await expect(page.getByRole("button", { name: "Join" })).toBeVisible();
    await expect(page.getByText("Confirmed")).toBeVisible();
    await expect(page.getByRole("button", { name: "Copy meeting link" })).toContainText(/\w\.\w+\/\w/);
    await expect(page.getByRole("checkbox").first()).toBeVisible();

    await pressButton(page, "Book a session");
    await submitBooking(page, "consult", ` ${email.toUpperCase()} `);

    await expect(page.getByText("Already used")).toBeVisible();
});

test("acceptance check 9: a declined card opens the slot again and confirms no booking", async ({ page, request }) => {
    await page.goto("/book");
    const slot = await submitBooking(page, "session");

    await answerCheckout(page, "Decline");

    await expect(page.getByText("Payment declined")).toBeVisible();
    expect(await isSlotOpen(request, slot.id)).toBe(true);
    await page.goto("/sessions");
    await expect(page.getByText("No upcoming sessions")).toBeVisible();
});

test("a paid session that is cancelled in time is refunded", async ({ page }) => {
    await page.goto("/book");
    await page.getByRole("radio", { name: "Coaching session" }).click();
    await selectLateDate(page);
    await submitBooking(page, "session");
    await answerCheckout(page, "Approve");
    await pressButton(page, "Open My Sessions");

    await pressButton(page, "Cancel session");
    await pressButton(page, "Yes, cancel it");

    await page.getByRole("radio", { name: "Past" }).click();
    await expect(page.getByText("Refunded", { exact: true })).toBeVisible();
});

test("rescheduling frees the old slot and takes the new one", async ({ page, request }) => {
    await page.goto("/book");
    await selectLateDate(page);
    const oldSlot = await submitBooking(page, "consult");
    await pressButton(page, "Open My Sessions");
    const [newSlot] = (await listOpenSlots(request)).filter(({ kind }) => kind === "consult");

    await pressButton(page, "Reschedule");
    await getTimeButtons(page).first().click();
    await pressButton(page, "Move to this time");

    await expect(page.getByRole("heading", { name: "My Sessions" })).toBeVisible();
    expect(await isSlotOpen(request, oldSlot.id)).toBe(true);
    expect(await isSlotOpen(request, newSlot.id)).toBe(false);
});

test("a time leaves the calendar while a second device holds it", async ({ page, browser }) => {
    const secondPage = await browser.newPage();
    await secondPage.addInitScript((url) => sessionStorage.setItem("apiBaseUrl", url), API_URL);
    await Promise.all([page.goto("/book"), secondPage.goto("/book")]);
    await Promise.all([selectLateDate(page), selectLateDate(secondPage)]);
    const times = await getTimeButtons(page).allTextContents();

    await holdFirstSlot(secondPage, "consult");
    await expect(getTimeButtons(page)).toHaveText(times.slice(1));

    await pressButton(secondPage, "Back");
    await expect(getTimeButtons(page)).toHaveText(times);
    await secondPage.close();
});

test("a retry after a lost response shows the first booking", async ({ page }) => {
    await page.goto("/book");
    await page.route(`${API_URL}/bookings`, async (route) => {
        await route.fetch();
        await route.abort();
    });
    await submitBooking(page, "consult");
    await expect(page.getByText("Can’t reach Slowlight")).toBeVisible();

    await page.route(`${API_URL}/bookings`, (route) =>
        route.request().method() === "POST" ? route.continue() : route.abort(),
    );
    await pressButton(page, "Retry");

    await expect(page.getByText("You’re booked")).toBeVisible();
});

test("a checklist change made offline survives a reload and reaches the server", async ({ page }) => {
    await page.goto("/book");
    await submitBooking(page, "consult");
    await pressButton(page, "Open My Sessions");
    await setNetworkCondition(page, "offline");

    await page.getByRole("checkbox").first().click();
    await page.reload();
    await expect(page.getByRole("checkbox").first()).toBeChecked();
    const checklistResponse = page.waitForResponse(/checklist/);
    await setNetworkCondition(page, "online");

    expect((await (await checklistResponse).json()).checklist[0].done).toBe(true);
});

test("a mentorship draft survives a reload and is received", async ({ page }) => {
    await page.goto("/mentorship");
    await fillContactForm(page, createEmailAddress());
    await page.getByRole("radio", { name: "Intermediate" }).click();
    await page.getByRole("textbox", { name: "Link to your music" }).fill(" example.com/my-track ");

    await page.reload();
    await pressButton(page, "Send application");

    await expect(page.getByRole("heading", { name: "Received" })).toBeVisible();
});
