import { PHONE_WINDOW, renderApp, TABLET_WINDOW } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import * as Haptics from "expo-haptics";
import { soundscape$ } from "@/systems/soundscape/soundscape";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-haptics");

const getButton = (name) => screen.getByRole("button", { name });
const getBpmField = () => screen.getByLabelText("Tempo in BPM");
const getQuarterCell = () => screen.getByLabelText(/^1\/4 straight/);

function typeBpm(...texts) {
    for (const text of texts) {
        fireEvent.changeText(getBpmField(), text);
    }
}

function touchTapPad(timestamp) {
    fireEvent(screen.getByLabelText("Tap tempo"), "pressIn", { nativeEvent: { pageX: 300, timestamp } });
}

function pressCell(label) {
    return act(async () => fireEvent.press(screen.getByLabelText(label)));
}

test("taps set the tempo from their touch-down timestamps", async () => {
    await renderApp("/tempo");

    touchTapPad(1000);
    touchTapPad(1750);

    expect(getBpmField()).toHaveDisplayValue("80");
});

test("a tap gives haptic feedback", async () => {
    await renderApp("/tempo");
    jest.mocked(Haptics.impactAsync).mockClear();

    touchTapPad(0);

    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

test("92,5 gives a quarter note of 648.65 ms", async () => {
    await renderApp("/tempo");

    typeBpm("92,5");

    expect(getQuarterCell()).toHaveTextContent(/648.65 ms/);
});

test.each(["0", "19", "301", "", "abc"])("%j shows a message and keeps the last valid tempo", async (text) => {
    await renderApp("/tempo");

    typeBpm("100", text);
    act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByText(/^Enter .* Keeping 100 BPM.$/)).toBeOnTheScreen();
    expect(getQuarterCell()).toHaveTextContent(/600 ms/);
});

test("typing 301 digit by digit does not leave the tempo at 30", async () => {
    await renderApp("/tempo");

    typeBpm("3", "30", "301");

    expect(getQuarterCell()).toHaveTextContent(/500 ms/);
});

test("an unfinished number shows no message while typing continues", async () => {
    await renderApp("/tempo");

    typeBpm("1", "14");

    expect(screen.queryByText(/^Enter a tempo/)).toBeNull();
});

test("Faster replaces typed text with the next whole tempo", async () => {
    await renderApp("/tempo");
    typeBpm("92,5");

    fireEvent.press(getButton("Faster"));

    expect(getBpmField()).toHaveDisplayValue("93");
});

test("a cell copies its bare number", async () => {
    await renderApp("/tempo");

    await pressCell("1/8 triplet, 166.67 ms");

    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith("166.67");
});

test("with Hz selected, a cell copies its rate", async () => {
    await renderApp("/tempo");
    fireEvent.press(screen.getByRole("radio", { name: "Hz" }));

    await pressCell("1/8 dotted, 2.67 Hz");

    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith("2.67");
});

test("with Hz selected, a reverb time still copies milliseconds", async () => {
    await renderApp("/tempo");
    fireEvent.press(screen.getByRole("radio", { name: "Hz" }));

    await pressCell("Room decay, 984.38 ms");

    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith("984.38");
});

test("a failed copy shows an error", async () => {
    await renderApp("/tempo");
    jest.mocked(Clipboard.setStringAsync).mockRejectedValueOnce(new Error("Clipboard unavailable"));

    await pressCell("1/4 straight, 500 ms");

    expect(screen.getByText("Couldn’t reach the clipboard. Try again.")).toBeOnTheScreen();
});

test("the beats per bar set the length of a slow LFO", async () => {
    await renderApp("/tempo");

    fireEvent.press(getButton("Beats per bar: 4"));
    fireEvent.press(screen.getByRole("radio", { name: "3" }));
    fireEvent.press(getButton("Done"));

    expect(await screen.findByLabelText("2 bars, 3000 ms")).toBeOnTheScreen();
});

test("one tap matches the soundscape's pulse, as heard at half tape speed", async () => {
    await renderApp("/tempo");
    act(() => soundscape$.mix.controls.tapeSpeed.value.set(0));

    fireEvent.press(getButton("Set to 120"));

    expect(soundscape$.mix.pulseBpm.get()).toBe(240);
});

test.each([
    ["a tablet", TABLET_WINDOW],
    ["large text", { ...PHONE_WINDOW, fontScale: 2 }],
])("the layout for %s has all 18 delay times", async (_name, window) => {
    await renderApp("/tempo", window);

    expect(screen.getAllByLabelText(/^1\/\d+ /)).toHaveLength(18);
});
