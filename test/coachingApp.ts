import { startFakeBookingApi } from "@test/fakes/fakeBookingApi";
import { fakeServices } from "@test/fakes/fakeServices";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";
import type { ServerEvent } from "@/api/generated";
import { loadPersistedState } from "@/systems/storage/persistedState";

/** The fake server's state in the running test, which starts on Saturday 9 January 2027 at 13:00 in Berlin. */
export let bookingApi: ReturnType<typeof startFakeBookingApi>;

beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse("2027-01-09T12:00:00Z") });
    bookingApi = startFakeBookingApi();
});

/** Also lets pending requests finish. */
export async function advanceTime(durationMs = 0) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(url: string) {
    const app = await renderApp(url);
    await advanceTime();
    return app;
}

/** Offline while it ends, so that it sends nothing on the way out, like an app that the system kills. */
export async function killApp() {
    await setOnline(false);
    screen.unmount();
    await loadPersistedState();
    fakeServices.network.setOnline(true);
}

export async function pressControl(name: string | RegExp, role: "button" | "radio" | "checkbox") {
    fireEvent.press(screen.getByRole(role, { name }));
    await advanceTime();
}

export async function pressButton(name: string | RegExp) {
    await pressControl(name, "button");
}

export function fillFields(textByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textByLabel)) {
        fireEvent.changeText(screen.getByLabelText(label), text);
    }
}

export async function sendServerEvent(event: ServerEvent) {
    fakeServices.eventStream.sendEvent(event);
    await advanceTime();
}

export async function setOnline(isOnline: boolean) {
    act(() => fakeServices.network.setOnline(isOnline));
    await advanceTime();
}

/** From the calendar, holds time and fills in a valid form. */
export async function fillBookingForm(time = "17:00") {
    await pressControl(time, "radio");
    await pressButton("Continue");
    fillFields({ Name: "Mika Sato", "E-mail": "mika@example.com", Goals: "Cleaner pads" });
}
