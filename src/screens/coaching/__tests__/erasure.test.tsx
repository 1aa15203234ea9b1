import AsyncStorage from "@react-native-async-storage/async-storage";
import { advanceTime, bookingApi, launchApp, pressButton } from "@test/coachingApp";
import { createBooking } from "@test/fakes/bookingFixtures";
import { createRefusal } from "@test/fakes/fakeBookingApi";
import { fakeServices } from "@test/fakes/fakeServices";
import { screen } from "@testing-library/react-native";
import { contact$ } from "@/systems/coaching/contact";
import { applicationDraft$ } from "@/systems/coaching/mentorship/application";

async function answerErasurePrompt(answer) {
    await launchApp("/settings");
    await pressButton(/^Erase my data/);
    await pressButton(answer);
    await advanceTime(500);
}

test("erasure leaves no personal text in the device's storage", async () => {
    fakeServices.server.setHandler("DELETE /personal-data", () => undefined);
    bookingApi.bookings = [createBooking({ status: "completed" })];
    contact$.set({ name: "Mika Sato", email: "mika@example.com" });
    applicationDraft$.goals.set("Mika’s first EP");

    await answerErasurePrompt("Erase");

    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toMatch(/mika/i);
});

test("a refused erasure shows the reason", async () => {
    const refusal = createRefusal("session_open", "You have an upcoming session.");
    fakeServices.server.setHandler("DELETE /personal-data", () => refusal);

    await answerErasurePrompt("Erase");

    expect(screen.getByText("You have an upcoming session.")).toBeOnTheScreen();
});

test("cancelling the prompt erases nothing", async () => {
    await answerErasurePrompt("Cancel");

    expect(fakeServices.server.getRequests("DELETE /personal-data")).toEqual([]);
});
