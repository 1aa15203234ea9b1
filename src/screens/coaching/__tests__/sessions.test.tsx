import {
    advanceTime,
    bookingApi,
    killApp,
    launchApp,
    pressButton,
    pressControl,
    sendServerEvent,
} from "@test/coachingApp";
import { createBooking, createPayment } from "@test/fakes/bookingFixtures";
import { createRefusal } from "@test/fakes/fakeBookingApi";
import { dropConnection } from "@test/fakes/fakeHttpServer";
import { fakeServices } from "@test/fakes/fakeServices";
import { act, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Linking } from "react-native";
import { playbackStatus$, playSoundscape } from "@/systems/playback/transport";
import { timeZoneOverride$ } from "@/systems/time/timeSettings";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

async function showSession(overrides = {}) {
    bookingApi.bookings = [createBooking(overrides)];
    await launchApp("/sessions");
}

function answerWithChanges(routePattern, changes) {
    fakeServices.server.setHandler(routePattern, () => Object.assign(bookingApi.bookings[0], changes));
}

test("an empty list leads to booking", async () => {
    const app = await launchApp("/sessions");

    await pressButton("Find a time");

    expect(app.getPathname()).toBe("/book");
});

test("a first load that fails offers Retry", async () => {
    fakeServices.server.setHandler("GET /bookings", dropConnection);

    await launchApp("/sessions");

    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("2027-03-16T17:00Z shows as 13:00 in New York", async () => {
    timeZoneOverride$.set("America/New_York");

    await showSession({ startUtc: "2027-03-16T17:00:00Z" });

    expect(screen.getByText("Tue 13:00–13:15 · New York")).toBeOnTheScreen();
});

test("an old session shows its year", async () => {
    await showSession({ startUtc: "2026-01-15T17:30:00Z" });

    await pressControl("Past", "radio");

    expect(screen.getByText("Thu 18:30–18:45 · Berlin · 2026")).toBeOnTheScreen();
});

test("after an offline relaunch a session can be joined but not changed", async () => {
    await showSession();
    await killApp();
    fakeServices.network.setOnline(false);

    await launchApp("/sessions");

    expect(screen.getByRole("button", { name: "Join" })).toBeEnabled();
    expect(screen.getByRole("button", { name: "Cancel session" })).toBeDisabled();
});

test("Join opens the meeting link", async () => {
    await showSession();

    await pressButton("Join");

    expect(Linking.openURL).toHaveBeenLastCalledWith("https://meet.example.com/slowlight-k3v8");
});

test("a tap on the meeting link copies it", async () => {
    await showSession();

    await pressButton("Copy meeting link");

    expect(setStringAsync).toHaveBeenLastCalledWith("https://meet.example.com/slowlight-k3v8");
});

test("a failed copy of the meeting link shows an error", async () => {
    await showSession();
    jest.mocked(setStringAsync).mockResolvedValueOnce(false);

    await pressButton("Copy meeting link");

    expect(screen.getByText("Couldn’t reach the clipboard. Try again.")).toBeOnTheScreen();
});

test("Join stops the soundscape", async () => {
    await showSession();
    act(playSoundscape);

    await pressButton("Join");

    expect(playbackStatus$.get()).toBe("stopped");
});

test("Join works until the end time, and then the session is completed", async () => {
    await showSession({ startUtc: "2027-01-09T11:46:00Z" });
    await advanceTime(59_000);
    expect(screen.getByRole("button", { name: "Join" })).toBeEnabled();

    await advanceTime(1000);
    await pressControl("Past", "radio");

    expect(screen.getByText("Completed")).toBeOnTheScreen();
});

test("Add to calendar hands over the times and the meeting link", async () => {
    await showSession();

    await pressButton("Add to calendar");

    expect(fakeServices.addCalendarEvent).toHaveBeenCalledWith(
        expect.objectContaining({
            start: new Date("2027-01-14T17:30:00Z"),
            end: new Date("2027-01-14T17:45:00Z"),
            url: "https://meet.example.com/slowlight-k3v8",
        }),
    );
});

test("a phone without a calendar app is pointed to the e-mailed invite", async () => {
    fakeServices.addCalendarEvent.mockRejectedValue(new Error("No Activity found to handle Intent"));
    await showSession();

    await pressButton("Add to calendar");

    expect(screen.getByText(/Use the invite in your e-mail/)).toBeOnTheScreen();
});

test.each([
    ["24 h 1 min ahead can", "2027-01-10T12:01:00Z", false],
    ["exactly 24 h ahead cannot", "2027-01-10T12:00:00Z", true],
])("a session %s be changed", async (_description, startUtc, disabled) => {
    await showSession({ startUtc });

    expect(screen.getByRole("button", { name: "Cancel session", disabled })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Reschedule", disabled })).toBeOnTheScreen();
});

test("the change deadline follows the server's clock when the phone's is wrong", async () => {
    jest.setSystemTime(Date.parse("2027-01-14T12:00:00Z"));
    fakeServices.server.setClockOffset(-5 * 86_400_000);

    await showSession();

    expect(screen.getByRole("button", { name: "Cancel session" })).toBeEnabled();
});

test("an unpaid booking can be cancelled within 24 h of its start", async () => {
    await showSession({ startUtc: "2027-01-10T06:00:00Z", status: "pending_payment", payment: createPayment() });

    expect(screen.getByRole("button", { name: "Cancel session" })).toBeEnabled();
});

test("Keep session sends no cancellation", async () => {
    await showSession();

    await pressButton("Cancel session");
    await pressButton("Keep session");

    expect(fakeServices.server.getRequests("POST /bookings/{id}/cancel")).toEqual([]);
});

test("cancelling a paid session shows its refund", async () => {
    const payment = createPayment({ status: "refund_pending" });
    answerWithChanges("POST /bookings/{id}/cancel", { status: "cancelled", cancellationReason: "student", payment });
    await showSession({ kind: "session", payment: createPayment({ status: "succeeded" }) });

    await pressButton("Cancel session");
    await pressButton("Yes, cancel it");
    await advanceTime(500);

    expect(screen.getByText(/Your refund of US\$90 is on its way/)).toBeOnTheScreen();
});

test("a refused cancellation shows the server's reason", async () => {
    const refusal = createRefusal("cancellation_window_closed", "It starts too soon.");
    fakeServices.server.setHandler("POST /bookings/{id}/cancel", () => refusal);
    await showSession();

    await pressButton("Cancel session");
    await pressButton("Yes, cancel it");
    await advanceTime(500);

    expect(screen.getByText("Couldn’t cancel. It starts too soon.")).toBeOnTheScreen();
});

test("the editor's cancellation appears among the upcoming sessions", async () => {
    await showSession();

    Object.assign(bookingApi.bookings[0], { status: "cancelled", cancellationReason: "editor" });
    await sendServerEvent("bookings");

    expect(screen.getByText("Slowlight had to cancel this session.")).toBeOnTheScreen();
});

test("rescheduling returns to the list with the new time", async () => {
    const newTimes = { startUtc: "2027-01-12T16:30:00Z", endUtc: "2027-01-12T16:45:00Z" };
    answerWithChanges("POST /bookings/{id}/reschedule", newTimes);
    await showSession();

    await pressButton("Reschedule");
    await pressControl("17:30", "radio");
    await pressButton("Move to this time");

    expect(screen.getByRole("heading", { name: "My Sessions" })).toBeOnTheScreen();
    expect(screen.getByText("Tue 17:30–17:45 · Berlin")).toBeOnTheScreen();
});
