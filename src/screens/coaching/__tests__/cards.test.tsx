import { bookingApi, fillFields, launchApp, pressButton } from "@test/coachingApp";
import { createBooking } from "@test/fakes/bookingFixtures";
import { screen } from "@testing-library/react-native";

test("the coaching card names the next open time", async () => {
    await launchApp("/learn");

    expect(screen.getByText("Next open time: Tuesday, 17:00")).toBeOnTheScreen();
});

test("the coaching card stops offering a consultation that was used", async () => {
    bookingApi.bookings = [createBooking()];

    await launchApp("/learn");

    expect(screen.getByText("An hour on your own music")).toBeOnTheScreen();
});

test("the mentorship card reopens a draft after leaving the form", async () => {
    await launchApp("/mentorship");
    fillFields({ Goals: "Finish an EP" });
    await pressButton("Back");

    await pressButton("Mentorship, Continue your draft");

    expect(screen.getByLabelText("Goals")).toHaveDisplayValue("Finish an EP");
});

test.each([
    ["2027-01-14T17:30:00Z", "Thursday, 18:30 · in 5 days"],
    ["2027-01-10T08:00:00Z", "Sunday, 09:00 · tomorrow"],
    ["2027-01-09T12:20:00Z", "Saturday, 13:20 · in 20 min"],
    ["2027-01-09T11:55:00Z", "Saturday, 12:55 · now"],
])("Home describes a session at %s as %s", async (startUtc, expectedText) => {
    bookingApi.bookings = [createBooking({ startUtc })];

    await launchApp("/");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
