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
import { createSlot } from "@test/fakes/fakeBookingApi";
import { createErrorResponse } from "@test/fakes/fakeHttpServer";
import { fakeServices } from "@test/fakes/fakeServices";
import { screen } from "@testing-library/react-native";

async function holdTime(time = "17:00") {
    await launchApp("/book");
    await pressControl(time, "radio");
}

test("a held time counts down from ten minutes", async () => {
    await holdTime();

    await advanceTime(18_000);

    expect(screen.getByText("12 Jan, 17:00 is held for you for 9:42")).toBeOnTheScreen();
});

test("changing the phone's clock does not move the countdown", async () => {
    await holdTime();

    jest.setSystemTime(Date.now() + 3_600_000);
    await advanceTime(1000);

    expect(screen.getByText(/for 9:59$/)).toBeOnTheScreen();
});

test("the server's remaining time corrects a countdown that paused in sleep", async () => {
    await holdTime();

    bookingApi.hold.expiresAtMs -= 480_000;
    await sendServerEvent("resync");

    expect(screen.getByText(/for 2:00$/)).toBeOnTheScreen();
});

test("an expired hold can be taken again", async () => {
    bookingApi.terms.holdSeconds = 5;
    await holdTime();
    await advanceTime(5000);
    expect(screen.getByText("Your hold expired")).toBeOnTheScreen();

    await pressButton("Hold it again");

    expect(screen.getByRole("button", { name: "Continue" })).toBeEnabled();
});

test("a hold from before a relaunch is still selected", async () => {
    await holdTime("17:30");
    await killApp();

    await launchApp("/book");

    expect(screen.getByRole("radio", { name: "17:30" })).toBeChecked();
});

test("leaving the screen releases the hold", async () => {
    await holdTime();

    await pressButton("Back");

    expect(bookingApi.hold).toBeNull();
});

test("a hold that is granted after leaving is released", async () => {
    const grantLateHold = () => new Promise((resolve) => setTimeout(resolve, 2000, bookingApi.slots[0]));
    fakeServices.server.setHandler("POST /slots/{id}/hold", grantLateHold);
    await holdTime();

    await pressButton("Back");
    await advanceTime(2000);

    expect(fakeServices.server.getRequests("DELETE /slots/tuesday-1700/hold")).toHaveLength(1);
});

test("switching the type of session releases the hold", async () => {
    await holdTime();

    await pressControl(/^Coaching session/, "radio");

    expect(bookingApi.hold).toBeNull();
});

test("Back from the form returns to the calendar and keeps the hold", async () => {
    await launchApp("/book");
    await fillBookingForm();

    await pressButton("Back");

    expect(screen.getByRole("radio", { name: "17:00" })).toBeChecked();
});

test("a time that was just taken is explained, and the list reloads", async () => {
    await launchApp("/book");
    bookingApi.slots.shift();

    await pressControl("17:00", "radio");

    expect(screen.getByText("That time is gone")).toBeOnTheScreen();
    expect(screen.queryByRole("radio", { name: "17:00" })).not.toBeOnTheScreen();
});

test("a rate limit is explained with its delay", async () => {
    const body = { code: "rate_limited", message: "Too many requests.", retryAfterSeconds: 1800 };
    fakeServices.server.setHandler("POST /slots/{id}/hold", () => createErrorResponse(429, body));

    await holdTime();

    expect(screen.getByText(/Try again in 30 minutes/)).toBeOnTheScreen();
});

test.each([
    ["exactly 24 h away warns", "2027-01-10T12:00:00Z", "13:00", 1],
    ["24 h 1 min away does not warn", "2027-01-10T12:01:00Z", "13:01", 0],
])("a slot %s that it cannot be cancelled", async (_description, startUtc, time, expectedCount) => {
    bookingApi.slots = [createSlot("sunday", startUtc)];

    await holdTime(time);

    expect(screen.queryAllByText(/can’t be moved or cancelled/)).toHaveLength(expectedCount);
});
