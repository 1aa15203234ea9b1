import {
    advanceTime,
    bookingApi,
    fillBookingForm,
    fillFields,
    killApp,
    launchApp,
    pressButton,
    pressControl,
    sendServerEvent,
} from "@test/coachingApp";
import { createRefusal } from "@test/fakes/fakeBookingApi";
import { createErrorResponse, dropConnection, withholdResponse } from "@test/fakes/fakeHttpServer";
import { fakeServices } from "@test/fakes/fakeServices";
import { screen } from "@testing-library/react-native";

const SUBMIT_LABEL = "Book free consultation";

function getSentKeys() {
    return fakeServices.server.getRequests("POST /bookings").map(({ headers }) => headers["Idempotency-Key"]);
}

/** The server books the slot, but the app hears nothing of it until the returned promise settles. */
async function submitWithLostResponse() {
    fakeServices.server.setHandler("GET /bookings", dropConnection);
    fakeServices.server.setHandler("POST /bookings", (request) => bookingApi.bookSlot(request) && withholdResponse());
    await pressButton(SUBMIT_LABEL);
    await advanceTime(15_000);
    fakeServices.server.setHandler("GET /bookings", () => bookingApi.bookings);
    fakeServices.server.setHandler("POST /bookings", bookingApi.bookSlot);
}

beforeEach(async () => {
    await launchApp("/book");
    await fillBookingForm();
});

test("the booking carries the cleaned form and the student's time zone", async () => {
    fillFields({ Name: " Mika Sato ", "E-mail": " Mika@Example. com " });

    await pressButton(SUBMIT_LABEL);

    expect(fakeServices.server.getRequests("POST /bookings")[0].body).toEqual({
        slotId: "tuesday-1700",
        name: "Mika Sato",
        email: "mika@example.com",
        goals: "Cleaner pads",
        timeZone: "Europe/Berlin",
    });
});

test("the confirmation leads to the session in My Sessions", async () => {
    await pressButton(SUBMIT_LABEL);

    await pressButton("Open My Sessions");

    expect(screen.getByRole("button", { name: "Join" })).toBeOnTheScreen();
});

test("an invalid field shows its error and nothing is sent", async () => {
    fillFields({ "E-mail": "mika@example" });

    await pressButton(SUBMIT_LABEL);

    expect(screen.getByText("Enter an e-mail address like name@example.com.")).toBeOnTheScreen();
    expect(getSentKeys()).toEqual([]);
});

test("a field that only the server refuses shows the server's message", async () => {
    const body = { code: "invalid_input", field: "name", message: "Remove the invisible null character." };
    fakeServices.server.setHandler("POST /bookings", () => createErrorResponse(422, body));

    await pressButton(SUBMIT_LABEL);

    expect(screen.getByText(body.message)).toBeOnTheScreen();
});

test('"Already used" offers the paid session instead', async () => {
    fakeServices.server.setHandler("POST /bookings", () => createRefusal("consultation_already_used"));
    await pressButton(SUBMIT_LABEL);
    expect(screen.getByText("Already used")).toBeOnTheScreen();

    await pressButton("Book a coaching session");

    expect(screen.getByRole("radio", { name: "19:00" })).toBeOnTheScreen();
});

test("a lost slot keeps the form's text", async () => {
    bookingApi.slots.shift();
    await pressButton(SUBMIT_LABEL);

    await pressControl("17:30", "radio");
    await pressButton("Continue");

    expect(screen.getByLabelText("Goals")).toHaveDisplayValue("Cleaner pads");
});

test("a hold that the server reports as expired is renewed on the form", async () => {
    bookingApi.hold = null;
    await pressButton(SUBMIT_LABEL);

    await pressButton("Hold it again");
    await pressButton(SUBMIT_LABEL);

    expect(screen.getByText("You’re booked")).toBeOnTheScreen();
});

test("a second press while submitting sends nothing", async () => {
    fakeServices.server.setHandler("POST /bookings", withholdResponse);

    await pressButton(SUBMIT_LABEL);
    await pressButton(SUBMIT_LABEL);

    expect(getSentKeys()).toHaveLength(1);
});

test("Retry after a lost response returns the first booking", async () => {
    await submitWithLostResponse();

    await pressButton("Retry");

    expect(screen.getByText("You’re booked")).toBeOnTheScreen();
    expect(bookingApi.bookings).toHaveLength(1);
});

test("booking another time after a lost response shows the first booking instead of making a second", async () => {
    await submitWithLostResponse();

    await pressButton("Back");
    await fillBookingForm("17:30");
    await pressButton(SUBMIT_LABEL);

    expect(screen.getByText("Tue 17:00–17:15 · Berlin")).toBeOnTheScreen();
    expect(bookingApi.bookings).toHaveLength(1);
});

test("a lost response is not mistaken for an expired hold", async () => {
    await submitWithLostResponse();

    expect(screen.queryByText("Your hold expired")).not.toBeOnTheScreen();
});

test("a booking that the event stream confirmed reports no failure when its request times out", async () => {
    fakeServices.server.setHandler("POST /bookings", (request) => bookingApi.bookSlot(request) && withholdResponse());
    await pressButton(SUBMIT_LABEL);
    await sendServerEvent("bookings");
    await pressButton("Open My Sessions");

    await advanceTime(15_000);

    expect(screen.queryByText(/Couldn’t confirm your booking/)).not.toBeOnTheScreen();
});

test("the idempotency key survives a relaunch", async () => {
    fakeServices.server.setHandler("POST /bookings", dropConnection);
    await pressButton(SUBMIT_LABEL);
    await killApp();

    await launchApp("/book");
    await pressButton("Continue");
    await pressButton(SUBMIT_LABEL);

    const [firstKey] = getSentKeys();
    expect(getSentKeys()).toEqual([firstKey, firstKey]);
});

test("the next booking has a new idempotency key", async () => {
    await pressButton(SUBMIT_LABEL);
    await pressButton("Open My Sessions");

    await pressButton("Book a session");
    await fillBookingForm("19:00");
    await pressButton("Continue to payment");

    expect(new Set(getSentKeys()).size).toBe(2);
});
