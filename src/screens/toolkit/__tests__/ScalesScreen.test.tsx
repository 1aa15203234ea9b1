import { fakeServices } from "@test/fakes/fakeServices";
import { advanceAudio } from "@test/playbackSystem";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import { heldNotes$, setTouchNote } from "@/systems/toolkit/scalesTool";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";

function pressControl(label) {
    fireEvent.press(screen.getByLabelText(label));
}

test("a screen reader hears each key's note and its role in the scale", async () => {
    await renderApp("/scales");

    expect(screen.getByLabelText("D 4, root")).toBeOnTheScreen();
    expect(screen.getByLabelText("B flat 5, in the scale")).toBeOnTheScreen();
    expect(screen.getByLabelText("B 5, outside the scale")).toBeOnTheScreen();
});

test.each([
    ["VoiceOver", "accessibilityTap"],
    ["TalkBack", "press"],
])("%s plays a key", async (_name, eventName) => {
    await renderApp("/scales");

    fireEvent(screen.getByLabelText("D 4, root"), eventName, { nativeEvent: {} });
    await act(() => advanceAudio(1));

    expect(fakeServices.audioDriver.isRunning).toBe(true);
});

test("the press that ends a touch does not play the key a second time", async () => {
    await renderApp("/scales");

    fireEvent.press(screen.getByLabelText("D 4, root"), { nativeEvent: { pageX: 90 } });
    await act(() => advanceAudio(1));

    expect(fakeServices.audioDriver.isRunning).toBe(false);
});

test("leaving the screen releases a held key", async () => {
    await renderApp("/scales");
    act(() => setTouchNote(0, 62));

    fireEvent.press(screen.getByRole("tab", { name: "Shop" }));

    expect(heldNotes$.get()).toEqual([]);
});

test("Octave down shifts the keyboard", async () => {
    await renderApp("/scales");

    pressControl("Octave down");

    expect(screen.getByLabelText("D 3, root")).toBeOnTheScreen();
});

test("the key sheet changes the scale", async () => {
    await renderApp("/scales");

    pressControl("Key and scale: D Minor");
    pressControl("Lydian");
    pressControl("Done");

    expect(await screen.findByLabelText("Notes of the scale: D, E, F sharp, G sharp, A, B, C sharp")).toBeOnTheScreen();
});

test("the instrument sheet changes the instrument", async () => {
    await renderApp("/scales");

    pressControl("Instrument: Felt piano");
    pressControl("Choir");

    expect(toolSettings$.instrument.get()).toEqual({ layer: "pad", id: "choir" });
});

test("the sevenths switch extends the chords", async () => {
    await renderApp("/scales");

    pressControl("Sevenths");

    expect(screen.getByLabelText("E half diminished chord")).toHaveTextContent(/Em7♭5/);
});

test("a pentatonic scale has no sevenths switch", async () => {
    await renderApp("/scales");

    act(() => toolSettings$.key.set({ root: 0, scale: "major_pentatonic" }));

    expect(screen.queryByLabelText("Sevenths")).toBeNull();
});

test("Next progression shows another progression", async () => {
    await renderApp("/scales");

    pressControl("Next progression");

    expect(screen.getByText("i – iv – VI – v · loops")).toBeOnTheScreen();
});

test("one tap takes the soundscape's key", async () => {
    await renderApp("/scales");
    act(() => void soundscape$.mix.assign({ root: 3, scale: "lydian" }));

    pressControl("Use its key");

    expect(screen.getByLabelText("Key and scale: E flat Lydian")).toBeOnTheScreen();
});

test("a running drone shows in the now-playing strip of another tab", async () => {
    await renderApp("/scales");

    pressControl("Drone");
    fireEvent.press(screen.getByRole("tab", { name: "Shop" }));

    expect(screen.getByLabelText("Now playing: Drone, D Minor")).toBeOnTheScreen();
});
