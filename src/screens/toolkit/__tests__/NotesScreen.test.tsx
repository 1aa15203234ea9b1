import { fakeServices } from "@test/fakes/fakeServices";
import { advanceAudio } from "@test/playbackSystem";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";

async function renderWithFrequency(text) {
    await renderApp("/notes");
    fireEvent.changeText(screen.getByLabelText("Frequency in Hz"), text);
}

function pressControls(...labels) {
    for (const label of labels) {
        fireEvent.press(screen.getByLabelText(label));
    }
}

test("a frequency with a unit shows its note and offset", async () => {
    await renderWithFrequency("1.2 kHz");

    expect(screen.getByLabelText("D 6, +37 cents")).toBeOnTheScreen();
});

test("the band card names the frequency's band", async () => {
    await renderWithFrequency("60");

    expect(screen.getByText("Sits in the lows")).toBeOnTheScreen();
});

test("a frequency out of range shows a message and keeps the last valid one", async () => {
    await renderWithFrequency("19");

    act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByText("Enter a frequency from 20 to 20000. Keeping 440 Hz.")).toBeOnTheScreen();
});

test("a typed frequency keeps its value when the reference changes", async () => {
    await renderWithFrequency("440");

    pressControls("432 Hz");

    expect(screen.getByLabelText("A 4, +32 cents")).toBeOnTheScreen();
});

test("a picked note keeps its name when the reference changes", async () => {
    await renderWithFrequency("440");

    pressControls("Pick a note", "432 Hz");

    expect(screen.getByLabelText("A 4, 0 cents")).toBeOnTheScreen();
});

test("a picked note shows its frequency", async () => {
    await renderWithFrequency("440");

    pressControls("Pick a note", "C", "Octave down");

    expect(screen.getByText("C3 is 130.81 Hz")).toBeOnTheScreen();
});

test("a note that is inaudible in the current octave is picked in the next one", async () => {
    await renderWithFrequency("27.5");

    pressControls("Pick a note", "C");

    expect(screen.getByLabelText("C 1, 0 cents")).toBeOnTheScreen();
});

test("Next note puts that note's frequency in the field", async () => {
    await renderWithFrequency("445");

    pressControls("Next note");

    expect(screen.getByLabelText("Frequency in Hz")).toHaveDisplayValue("466.16");
});

test("a harmonic's row selects that harmonic", async () => {
    await renderWithFrequency("110");

    pressControls("Harmonic 5, C sharp 5, 550 Hz");

    expect(screen.getByLabelText("C sharp 5, −14 cents")).toBeOnTheScreen();
});

test("a pitch without audible harmonics says so", async () => {
    await renderWithFrequency("12000");

    expect(screen.getByText("Every harmonic of this pitch is too high to hear.")).toBeOnTheScreen();
});

test("a playing tone shows on the lock screen", async () => {
    await renderWithFrequency("445");

    pressControls("Play tone");
    await act(() => advanceAudio(1));

    expect(fakeServices.audioSession.lockScreen).toMatchObject({ title: "Tone", subtitle: "445 Hz" });
});
