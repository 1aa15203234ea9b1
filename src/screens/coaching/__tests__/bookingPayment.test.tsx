import {
    advanceTime,
    bookingApi,
    fillBookingForm,
    killApp,
    launchApp,
    pressButton,
    pressControl,
    sendServerEvent,
} from "@test/coachingApp";
import { createBooking, createPayment } from "@test/fakes/bookingFixtures";
import { withholdResponse } from "@test/fakes/fakeHttpServer";
import { fakeServices } from "@test/fakes/fakeServices";
import { screen } from "@testing-library/react-native";
import { dismissBrowser, openBrowserAsync } from "expo-web-browser";
import { bookingGoals$ } from "@/systems/coaching/booking/submitBooking";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn(), dismissBrowser: jest.fn() }));

const APPROVED = { status: "confirmed", payment: createPayment({ status: "succeeded" }) };
const DECLINED = {
    status: "cancelled",
    cancellationReason: "payment_declined",
    payment: createPayment({ status: "declined" }),
};

async function changeBooking(changes) {
    Object.assign(bookingApi.bookings[0], changes);
    await sendServerEvent("bookings");
}

beforeEach(async () => {
    dismissBrowser.mockClear();
    await launchApp("/book");
    await pressControl(/^Coaching session/, "radio");
    await fillBookingForm("19:00");
    await pressButton("Continue to payment");
});

test("Pay opens the server's checkout URL", async () => {
    await pressButton("Pay US$90");

    expect(openBrowserAsync).toHaveBeenLastCalledWith("https://pay.example.com/7K2M9Q", expect.anything());
});

test("closing the checkout confirms nothing", async () => {
    await pressButton("Pay US$90");

    expect(screen.getByText("Awaiting payment")).toBeOnTheScreen();
});

test("the server's approval shows the confirmation", async () => {
    await changeBooking(APPROVED);

    expect(screen.getByText("You’re booked")).toBeOnTheScreen();
});

test("the server's approval closes a checkout that is still open", async () => {
    let closeBrowser: () => void;
    openBrowserAsync.mockReturnValueOnce(
        new Promise((resolve) => {
            closeBrowser = resolve;
        }),
    );
    await pressButton("Pay US$90");

    await changeBooking(APPROVED);
    closeBrowser();
    await advanceTime();

    expect(dismissBrowser).toHaveBeenCalledTimes(1);
});

test("an approval arrives without the event stream", async () => {
    Object.assign(bookingApi.bookings[0], APPROVED);

    await advanceTime(20_000);

    expect(screen.getByText("You’re booked")).toBeOnTheScreen();
});

test("a timeout leaves the payment unknown, not declined", async () => {
    fakeServices.server.setHandler("GET /bookings", withholdResponse);

    await pressButton("Pay US$90");
    await advanceTime(15_000);

    expect(screen.getByText("Awaiting payment")).toBeOnTheScreen();
});

test("after a decline, Try again books the same time with the same goals", async () => {
    await changeBooking(DECLINED);
    expect(screen.getByText("Payment declined")).toBeOnTheScreen();

    await pressButton("Try again");
    await pressButton("Continue");
    await pressButton("Continue to payment");

    expect(screen.getByText("Awaiting payment")).toBeOnTheScreen();
    expect(bookingApi.bookings[1]).toMatchObject({ slotId: "wednesday-1900", goals: "Cleaner pads" });
});

test("an approval clears the goals for the next booking", async () => {
    await changeBooking(APPROVED);

    expect(bookingGoals$.peek()).toBe("");
});

test("a decline keeps goals that an earlier confirmed session also has", async () => {
    bookingApi.bookings.push(createBooking({ goals: "Mixing" }));
    await sendServerEvent("bookings");
    bookingGoals$.set("Mixing");

    await changeBooking({ ...DECLINED, goals: "Mixing" });

    expect(bookingGoals$.peek()).toBe("Mixing");
});

test("an approval after the deadline is shown with its refund", async () => {
    const payment = createPayment({ status: "refund_pending" });

    await changeBooking({ status: "cancelled", cancellationReason: "payment_timeout", payment });

    expect(screen.getByText(/didn’t arrive in time\. Your refund of US\$90 is on its way/)).toBeOnTheScreen();
});

test("Pay waits while the gateway has not created the checkout", async () => {
    await changeBooking({ payment: createPayment({ checkoutUrl: null }) });

    expect(screen.getByRole("button", { name: "Preparing your payment" })).toBeDisabled();
});

test("a manual payment shows its reference and deadline", async () => {
    await changeBooking({ payment: createPayment({ method: "manual", deadlineAt: "2027-01-11T12:00:00Z" }) });

    expect(screen.getByText("SL-7K2M9Q")).toBeOnTheScreen();
    expect(screen.getByText("Monday, 13:00")).toBeOnTheScreen();
});

test("an unpaid booking can be resumed after a relaunch", async () => {
    await killApp();
    await launchApp("/book");

    await pressButton("View");

    expect(screen.getByRole("button", { name: "Pay US$90" })).toBeEnabled();
});
