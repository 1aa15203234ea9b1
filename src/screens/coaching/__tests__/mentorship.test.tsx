import {
    bookingApi,
    fillFields,
    killApp,
    launchApp,
    pressButton,
    pressControl,
    sendServerEvent,
    setOnline,
} from "@test/coachingApp";
import { dropConnection } from "@test/fakes/fakeHttpServer";
import { fakeServices } from "@test/fakes/fakeServices";
import { screen } from "@testing-library/react-native";

async function submitWithLostResponse() {
    fakeServices.server.setHandler("GET /applications", dropConnection);
    fakeServices.server.setHandler(
        "POST /applications",
        (request) => bookingApi.storeApplication(request) && dropConnection(),
    );
    await pressButton("Send application");
    fakeServices.server.setHandler("GET /applications", () => bookingApi.applications);
    fakeServices.server.setHandler("POST /applications", bookingApi.storeApplication);
}

beforeEach(async () => {
    await launchApp("/mentorship");
    fillFields({ Name: "Mika Sato", "E-mail": "mika@example.com", Goals: "Finish an EP" });
    await pressControl("Intermediate", "radio");
});

test('a valid application shows "Received"', async () => {
    await pressButton("Send application");

    expect(screen.getByRole("heading", { name: "Received" })).toBeOnTheScreen();
});

test("the application carries the form, with https:// added to the link", async () => {
    fillFields({ "Link to your music": " example.com/my-track " });

    await pressButton("Send application");

    expect(fakeServices.server.getRequests("POST /applications")[0].body).toEqual({
        name: "Mika Sato",
        email: "mika@example.com",
        level: "intermediate",
        goals: "Finish an EP",
        sampleUrl: "https://example.com/my-track",
    });
});

test("an error shows on submitting and clears as the field is corrected", async () => {
    fillFields({ Goals: " " });
    await pressButton("Send application");
    expect(screen.getByText("Write a few words about your goals.")).toBeOnTheScreen();

    fillFields({ Goals: "Finish an EP" });

    expect(screen.queryByText("Write a few words about your goals.")).not.toBeOnTheScreen();
});

test("the draft survives a relaunch", async () => {
    await killApp();

    await launchApp("/mentorship");

    expect(screen.getByLabelText("Goals")).toHaveDisplayValue("Finish an EP");
    expect(screen.getByRole("radio", { name: "Intermediate" })).toBeChecked();
});

test("offline, sending is disabled with the reason", async () => {
    await setOnline(false);

    expect(screen.getByRole("button", { name: "Send application" })).toBeDisabled();
    expect(screen.getByText(/Send it when you’re back online/)).toBeOnTheScreen();
});

test("Retry after a lost response creates no second application", async () => {
    await submitWithLostResponse();

    await pressButton("Retry");

    expect(screen.getByRole("heading", { name: "Received" })).toBeOnTheScreen();
    expect(bookingApi.applications).toHaveLength(1);
});

test("goals that were edited after a lost response stay in the draft", async () => {
    await submitWithLostResponse();
    fillFields({ Goals: "Finish an album" });
    await pressButton("Retry");

    await pressButton("Write another application");

    expect(screen.getByLabelText("Goals")).toHaveDisplayValue("Finish an album");
});

test("a sent draft is cleared", async () => {
    await pressButton("Send application");

    await pressButton("Write another application");

    expect(screen.getByLabelText("Goals")).toHaveDisplayValue("");
});

test('the editor\'s review turns "Received" into "Reviewed"', async () => {
    await pressButton("Send application");

    bookingApi.applications[0].status = "reviewed";
    await sendServerEvent("bookings");

    expect(screen.getByRole("heading", { name: "Reviewed" })).toBeOnTheScreen();
});

test("Continue your draft opens the draft, not the receipt of a reviewed application", async () => {
    await pressButton("Send application");
    bookingApi.applications[0].status = "reviewed";
    await sendServerEvent("bookings");
    await pressButton("Write another application");
    fillFields({ Goals: "Finish an album" });
    await pressButton("Back");

    await pressButton("Mentorship, Continue your draft");

    expect(screen.getByLabelText("Goals")).toHaveDisplayValue("Finish an album");
});
