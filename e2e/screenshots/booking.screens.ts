import type { Page } from "@playwright/test";
import type { Offers } from "@/api/generated";
import {
    answerCheckout,
    createEmailAddress,
    fillContactForm,
    getTimeButtons,
    holdFirstSlot,
    listOpenSlots,
    pressButton,
    submitBooking,
} from "../support/booking";
import { API_URL } from "../support/environment";
import { setNetworkCondition } from "../support/network";
import { expect, test } from "./fixtures";

/** The screen requests its data again when the network returns. */
async function reconnectNetwork(page: Page) {
    await setNetworkCondition(page, "offline");
    await setNetworkCondition(page, "online");
}

test("booking a consultation", async ({ page, captureScreen }) => {
    const email = createEmailAddress();
    await page.goto("/(learn)/book");
    await expect(getTimeButtons(page).first()).toBeVisible();
    await captureScreen("booking-calendar");

    await pressButton(page, /^Time zone/);
    await captureScreen("booking-time-zone");
    await pressButton(page, "Done");

    await holdFirstSlot(page, "consult");
    await captureScreen("booking-held");

    await pressButton(page, "Continue");
    await pressButton(page, "Book free consultation");
    await captureScreen("booking-details-errors");
    await fillContactForm(page, email);
    await captureScreen("booking-details");

    await pressButton(page, "Book free consultation");
    await expect(page.getByText("You’re booked")).toBeVisible();
    await captureScreen("booking-confirmed");

    await pressButton(page, "Open My Sessions");
    await pressButton(page, "Book a session");
    await submitBooking(page, "consult", email);
    await page.getByText("Already used").scrollIntoViewIfNeeded();
    await captureScreen("booking-already-used");
    await pressButton(page, "Book a coaching session");
});

test("booking a paid session", async ({ page, captureScreen }) => {
    await page.goto("/(learn)/book");
    await submitBooking(page, "session");
    await expect(page.getByRole("button", { name: /^Pay / })).toBeVisible();
    await captureScreen("booking-awaiting-payment");

    await answerCheckout(page, "Decline");
    await expect(page.getByText("Payment declined")).toBeVisible();
    await captureScreen("booking-declined");
});

test("booking without a connection", async ({ page, captureScreen }) => {
    await setNetworkCondition(page, "offline");
    await page.goto("/(learn)/book");
    await expect(page.getByText("Booking needs a connection")).toBeVisible();
    await captureScreen("booking-offline");

    await setNetworkCondition(page, "unreachable");
    await expect(page.getByRole("heading", { name: "Can’t reach Slowlight" })).toBeVisible();
    await captureScreen("booking-unreachable");

    await setNetworkCondition(page, "slow");
    await pressButton(page, "Retry");
    await captureScreen("booking-loading");
    await expect(page.getByRole("heading", { name: "This is taking too long" })).toBeVisible();
    await captureScreen("booking-timeout");

    await reconnectNetwork(page);
    await expect(getTimeButtons(page).first()).toBeVisible();
    await setNetworkCondition(page, "offline");
    await captureScreen("booking-calendar-offline");
});

test("booking when times run out", async ({ page, request, captureScreen }) => {
    const [firstSlot, ...laterSlots] = (await listOpenSlots(request)).filter(({ kind }) => kind === "consult");
    const startUtc = new Date(new Date().setMinutes(15 * 60, 0, 0)).toISOString();
    const soonSlot = { ...firstSlot, startUtc };
    const setResponse = (path: string, json: unknown, status = 200) =>
        page.route(API_URL + path, (route) => route.fulfill({ json, status }));

    await setResponse("/slots", [{ ...soonSlot, status: "held", holdRemainingSeconds: 582 }, ...laterSlots]);
    await page.goto("/(learn)/book");
    await expect(page.getByText("Starts within 24 hours")).toBeVisible();
    await captureScreen("booking-short-notice");

    await setResponse("/slots", [soonSlot, ...laterSlots]);
    await reconnectNetwork(page);
    await expect(page.getByText("Your hold expired")).toBeVisible();
    await captureScreen("booking-hold-expired");

    await setResponse("/slots", laterSlots);
    await setResponse("/slots/*/hold", { code: "slot_unavailable", message: "That time is no longer available." }, 409);
    await pressButton(page, "Hold it again");
    await expect(page.getByText("That time is gone")).toBeVisible();
    await captureScreen("booking-slot-gone");

    await page.getByRole("radio", { name: "Coaching session" }).click();
    await expect(page.getByText("No open times")).toBeVisible();
    await captureScreen("booking-no-open-times");

    const terms: Offers = await (await request.get(`${API_URL}/offers`)).json();
    const offers = terms.offers.map((offer) =>
        offer.price ? { ...offer, unavailableReason: "payment_instructions_missing" } : offer,
    );
    await setResponse("/offers", { ...terms, offers });
    await reconnectNetwork(page);
    await expect(page.getByText("Booking is closed")).toBeVisible();
    await captureScreen("booking-closed");
});
