import { createBooking, createPayment } from "@test/fakes/bookingFixtures";
import { addDays } from "date-fns";
import type { Booking } from "@/api/generated";
import { getTimeButtons, pressButton, selectLateDate, submitBooking } from "../support/booking";
import { API_URL } from "../support/environment";
import { setNetworkCondition } from "../support/network";
import { expect, test } from "./fixtures";

function getStartTime(dayOffset: number) {
    return addDays(new Date().setUTCHours(17, 0, 0, 0), dayOffset).toISOString();
}

function createPaidBooking(dayOffset: number, overrides: Partial<Booking>) {
    return createBooking({ kind: "session", status: "cancelled", startUtc: getStartTime(dayOffset), ...overrides });
}

test("My Sessions with a confirmed session", async ({ page, captureScreen }) => {
    await page.goto("/(learn)/sessions");
    await expect(page.getByText("No upcoming sessions")).toBeVisible();
    await captureScreen("sessions-empty");

    await pressButton(page, "Find a time");
    await selectLateDate(page);
    await submitBooking(page, "consult");
    await pressButton(page, "Open My Sessions");
    await page.getByRole("checkbox").first().click();
    await captureScreen("sessions");

    await setNetworkCondition(page, "offline");
    await captureScreen("sessions-offline");
    await setNetworkCondition(page, "online");

    await pressButton(page, "Reschedule");
    await getTimeButtons(page).last().click();
    await expect(page.getByRole("timer")).toBeVisible();
    await captureScreen("sessions-reschedule");
    await pressButton(page, "Back");

    await pressButton(page, "Cancel session");
    await captureScreen("sessions-cancel");

    await page.goto("/settings");
    await pressButton(page, /^Erase my data/);
    await captureScreen("sessions-erase");
    await pressButton(page, "Erase");
    await page.getByText("You have an upcoming session").scrollIntoViewIfNeeded();
    await captureScreen("sessions-erase-refused");
});

test("My Sessions with payments and refunds", async ({ page, captureScreen }) => {
    const manualPayment = createPayment({ method: "manual", deadlineAt: getStartTime(2) });
    const bookings = [
        createPaidBooking(5, { status: "pending_payment", payment: manualPayment }),
        createPaidBooking(9, { cancellationReason: "editor", payment: createPayment({ status: "refund_pending" }) }),
        createPaidBooking(-6, { status: "completed", payment: createPayment({ status: "succeeded" }) }),
        createPaidBooking(-13, { cancellationReason: "student", payment: createPayment({ status: "refunded" }) }),
        createPaidBooking(-15, {
            cancellationReason: "payment_declined",
            payment: createPayment({ status: "declined" }),
        }),
        createBooking({ status: "completed", startUtc: getStartTime(-24) }),
    ];
    await setNetworkCondition(page, "slow");
    await page.goto("/(learn)/sessions");
    await expect(page.getByRole("progressbar", { name: "Loading your sessions" })).toBeVisible();
    await captureScreen("sessions-loading");

    await setNetworkCondition(page, "offline");
    await captureScreen("sessions-offline-empty");

    await page.route(`${API_URL}/bookings`, (route) => route.fulfill({ json: bookings }));
    await setNetworkCondition(page, "online");
    await expect(page.getByText("Refund pending")).toBeVisible();
    await captureScreen("sessions-payments");

    await page.getByRole("radio", { name: "Past" }).click();
    await captureScreen("sessions-past");

    await page.getByRole("tab", { name: "Home" }).click();
    await expect(page.getByRole("button", { name: /awaiting payment/ })).toBeVisible();
    await captureScreen("sessions-on-home");
});
