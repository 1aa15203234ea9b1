import {
    advanceTime,
    bookingApi,
    killApp,
    launchApp,
    pressControl,
    sendServerEvent,
    setOnline,
} from "@test/coachingApp";
import { createBooking } from "@test/fakes/bookingFixtures";
import { createRefusal } from "@test/fakes/fakeBookingApi";
import { dropConnection } from "@test/fakes/fakeHttpServer";
import { fakeServices } from "@test/fakes/fakeServices";
import { screen } from "@testing-library/react-native";

const ROUTE = "PUT /bookings/{id}/checklist/{index}";
const FIRST_ITEM = "Pick one track you are stuck on";
const LAST_ITEM = "Open the project in your DAW";

function getServerStates() {
    return bookingApi.bookings[0].checklist.map(({ done }) => done);
}

beforeEach(async () => {
    bookingApi.bookings = [createBooking()];
    await launchApp("/sessions");
});

test("a checked item reaches the server", async () => {
    await pressControl(LAST_ITEM, "checkbox");

    expect(getServerStates()).toEqual([false, false, false, true]);
});

test("items checked offline are sent after a relaunch", async () => {
    await setOnline(false);
    await pressControl(FIRST_ITEM, "checkbox");
    await pressControl(LAST_ITEM, "checkbox");

    await killApp();
    await launchApp("/sessions");

    expect(getServerStates()).toEqual([true, false, false, true]);
});

test("a list from the server does not undo an unsent change", async () => {
    fakeServices.server.setHandler(ROUTE, dropConnection);
    await pressControl(FIRST_ITEM, "checkbox");

    await sendServerEvent("bookings");

    expect(screen.getByRole("checkbox", { name: FIRST_ITEM })).toBeChecked();
});

test("a change during a slow request is sent after it", async () => {
    fakeServices.server.setHandler(ROUTE, () => new Promise((resolve) => setTimeout(resolve, 1000, createBooking())));

    await pressControl(FIRST_ITEM, "checkbox");
    await pressControl(FIRST_ITEM, "checkbox");
    await advanceTime(3000);

    expect(fakeServices.server.getRequests(ROUTE).map(({ body }) => body.done)).toEqual([true, false]);
});

test("a change that the server refuses is dropped", async () => {
    fakeServices.server.setHandler(ROUTE, () => createRefusal("not_found"));

    await pressControl(FIRST_ITEM, "checkbox");

    expect(screen.getByRole("checkbox", { name: FIRST_ITEM })).not.toBeChecked();
});
