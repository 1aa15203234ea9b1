import { fakeServices } from "@test/fakes/fakeServices";
import { layoutLists } from "@test/layoutLists";
import { advanceAudio, recordTake } from "@test/playbackSystem";
import { PHONE_WINDOW, renderApp, TABLET_WINDOW } from "@test/renderApp";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import { startRecording } from "@/systems/takes/recording";

const TAKE_NAME = "Corona in D Dorian";

function pressButton(name) {
    const button = screen.getByRole("button", { name });
    return act(async () => fireEvent.press(button));
}

async function renderWithTake(window = PHONE_WINDOW) {
    soundscape$.name.set("Corona");
    soundscape$.mix.assign({ root: 2, scale: "dorian" });
    await renderApp("/takes", window);
    await act(() => recordTake(10.25));
    await layoutLists();
}

test("the empty list leads to the soundscape", async () => {
    await renderApp("/takes");

    await pressButton("Open the soundscape");

    expect(screen).toHavePathname("/soundscape");
});

test("the list shows a take's length and the storage used", async () => {
    await renderWithTake();

    expect(screen.getByText(/^Today, .+ · 0:10$/)).toBeOnTheScreen();
    expect(screen.getByText("24-bit · 48 kHz WAV · 2.9 MB on this phone")).toBeOnTheScreen();
});

test("a playing take shows its position and the time left", async () => {
    await renderWithTake();

    await pressButton(`Play ${TAKE_NAME}`);
    act(() => fakeServices.mediaPlayer.emit({ type: "progress", positionSec: 4.5, durationSec: 10.24 }));

    expect(screen.getByLabelText(`Position in ${TAKE_NAME}`)).toHaveAccessibilityValue({ text: "0:04 of 0:10" });
    expect(screen.getByText("−0:06", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("a screen reader seeks by a twentieth of the take", async () => {
    await renderWithTake();
    const scrubber = screen.getByLabelText(`Position in ${TAKE_NAME}`);

    await act(async () => fireEvent(scrubber, "accessibilityAction", { nativeEvent: { actionName: "increment" } }));

    expect(fakeServices.mediaPlayer.positionSec).toBeCloseTo(0.512);
});

test("a take is renamed from its menu", async () => {
    await renderWithTake();

    await pressButton(`More actions for ${TAKE_NAME}`);
    await pressButton("Rename");
    fireEvent.changeText(screen.getByLabelText("Name"), " Intro bed ");
    await pressButton("Save name");

    expect(await screen.findByText("Intro bed")).toBeOnTheScreen();
});

test("a recording in progress can be saved from the list", async () => {
    await renderWithTake();
    act(startRecording);
    await act(() => advanceAudio(2));

    await pressButton("Save take");

    expect(await screen.findByText(`${TAKE_NAME} 2`)).toBeOnTheScreen();
});

test("a tablet shows the latest take in a large player", async () => {
    await renderWithTake(TABLET_WINDOW);

    expect(screen.getByRole("heading", { name: TAKE_NAME })).toBeOnTheScreen();
});
