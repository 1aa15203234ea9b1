import {
    advanceTime,
    bookingApi,
    fillFields,
    launchApp,
    pressButton,
    pressControl,
    sendServerEvent,
    setOnline,
} from "@test/coachingApp";
import { createBooking } from "@test/fakes/bookingFixtures";
import { createSlot } from "@test/fakes/fakeBookingApi";
import { dropConnection, withholdResponse } from "@test/fakes/fakeHttpServer";
import { fakeServices } from "@test/fakes/fakeServices";
import { screen } from "@testing-library/react-native";

test("the price shows before any slot is held", async () => {
    await launchApp("/book");

    expect(screen.getByRole("radio", { name: "Coaching session, 60 min · US$90" })).toBeOnTheScreen();
});

test("the first open date is selected", async () => {
    await launchApp("/book");

    expect(screen.getByRole("radio", { name: "Tuesday 12 January" })).toBeChecked();
});

test.each([
    ["completed", /^Coaching session/],
    ["cancelled", /^Consultation/],
])("after a %s consultation, %s is preselected", async (status, expectedName) => {
    bookingApi.bookings = [createBooking({ status })];

    await launchApp("/book");

    expect(screen.getByRole("radio", { name: expectedName })).toBeChecked();
});

test("a device in New York sees its own date and clock format", async () => {
    const settings = { timeZone: "America/New_York", languageTag: "en-US", uses24HourClock: false, firstWeekday: 0 };
    fakeServices.getTimeSettings.mockReturnValue(settings);
    bookingApi.slots = [createSlot("march", "2027-03-16T17:00:00Z")];

    await launchApp("/book");

    expect(screen.getByRole("radio", { name: "Tuesday, March 16" })).toBeChecked();
    expect(screen.getByRole("radio", { name: /^1:00\sPM$/ })).toBeOnTheScreen();
});

test("choosing Auckland moves a slot to its local date", async () => {
    bookingApi.slots = [createSlot("march", "2027-03-09T17:00:00Z")];
    await launchApp("/book");
    await pressControl("Tuesday 9 March", "radio");

    await pressButton(/^Time zone/);
    fillFields({ "Search time zones": "auck" });
    await pressControl(/^Auckland/, "radio");
    await advanceTime(500);

    expect(screen.getByRole("radio", { name: "Wednesday 10 March" })).toBeChecked();
    expect(screen.getByRole("radio", { name: "06:00" })).toBeOnTheScreen();
});

test("Next month skips months without an open time", async () => {
    bookingApi.slots.push(createSlot("march", "2027-03-30T16:00:00Z"));
    await launchApp("/book");

    await pressButton("Next month");

    expect(screen.getByRole("radio", { name: "Tuesday 30 March" })).toBeChecked();
});

test("a slot that another device takes disappears", async () => {
    await launchApp("/book");

    bookingApi.slots.shift();
    await sendServerEvent("slots");

    expect(screen.queryByRole("radio", { name: "17:00" })).not.toBeOnTheScreen();
});

test("an empty calendar says that there are no open times", async () => {
    bookingApi.slots = [];

    await launchApp("/book");

    expect(screen.getByText("No open times")).toBeOnTheScreen();
});

test.each([
    ["payment_instructions_missing", /isn’t taking payments/],
    ["meeting_link_missing", /hasn’t set up video calls/],
])("with %s, booking is off and says why", async (unavailableReason, expectedText) => {
    bookingApi.terms.offers[1].unavailableReason = unavailableReason;
    await launchApp("/book");

    await pressControl(/^Coaching session/, "radio");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a slow server shows a spinner, then Retry after 15 s", async () => {
    fakeServices.server.setHandler("GET /slots", withholdResponse);
    await launchApp("/book");

    await advanceTime(14_900);
    expect(screen.getByRole("progressbar", { name: "Loading open times" })).toBeOnTheScreen();
    await advanceTime(100);

    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("an unreachable server is named, and Retry loads the calendar", async () => {
    fakeServices.server.setHandler("GET /slots", dropConnection);
    await launchApp("/book");
    expect(screen.getByText("Can’t reach Slowlight")).toBeOnTheScreen();

    fakeServices.server.setHandler("GET /slots", () => bookingApi.slots);
    await pressButton("Retry");

    expect(screen.getByRole("radio", { name: "17:00" })).toBeEnabled();
});

test("the calendar loads by itself when the network returns", async () => {
    fakeServices.network.setOnline(false);
    await launchApp("/book");
    expect(screen.getByText(/Booking needs a connection/)).toBeOnTheScreen();

    await setOnline(true);

    expect(screen.getByRole("radio", { name: "17:00" })).toBeEnabled();
});

test("going offline disables the times and says why", async () => {
    await launchApp("/book");

    await setOnline(false);

    expect(screen.getByRole("radio", { name: "17:00" })).toBeDisabled();
    expect(screen.getByText("Booking needs a connection.")).toBeOnTheScreen();
});
