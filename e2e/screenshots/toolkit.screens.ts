import { expect, test } from "./fixtures";

test("Tempo & Delay", async ({ page, captureScreen }) => {
    await page.goto("/tempo");
    const bpmField = page.getByRole("textbox", { name: "Tempo in BPM" });
    await page.getByRole("button", { name: "Play metronome" }).click();
    await captureScreen("tempo");

    await page.getByRole("button", { name: "1/8 dotted" }).click();
    await captureScreen("tempo-copied");

    await page.getByRole("button", { name: "Beats per bar" }).click();
    await page.getByRole("radio", { name: "12" }).click();
    await captureScreen("tempo-beats-sheet");
    await page.getByRole("button", { name: "Done" }).click();

    await bpmField.fill("20,3");
    await bpmField.blur();
    await captureScreen("tempo-longest-values");

    await bpmField.fill("301");
    await expect(page.getByText("Enter a tempo from 20 to 300.")).toBeVisible();
    await captureScreen("tempo-error");

    await page.getByRole("radio", { name: "Hz" }).click();
    await page.getByRole("button", { name: "Set to 20.3" }).click();
    await page.getByRole("button", { name: "16 bars" }).scrollIntoViewIfNeeded();
    await captureScreen("tempo-reverb-and-lfo");
});

test("Scales & Chords", async ({ page, captureScreen }) => {
    await page.goto("/scales");
    await page.getByRole("button", { name: "Play progression" }).click();
    await page.getByRole("switch", { name: "Drone" }).click();
    await captureScreen("scales");

    await page.getByRole("button", { name: "Instrument" }).click();
    await captureScreen("scales-instrument-sheet");
    await page.getByRole("button", { name: "Done" }).click();

    await page.getByRole("button", { name: "Key and scale" }).click();
    await page.getByRole("radio", { name: "Harmonic minor" }).click();
    await page.getByRole("radio", { name: "E flat" }).click();
    await page.getByRole("button", { name: "Done" }).click();
    await page.getByRole("switch", { name: "Sevenths" }).click();
    await captureScreen("scales-sevenths");

    await page.getByRole("button", { name: "Key and scale" }).click();
    await page.getByRole("radio", { name: "Hirajoshi" }).click();
    await page.getByRole("button", { name: "Done" }).click();
    await page.getByRole("button", { name: "Next progression" }).click();
    await page.getByRole("button", { name: "Use its key" }).scrollIntoViewIfNeeded();
    await captureScreen("scales-longest-names");
});

test("Notes & Frequencies", async ({ page, captureScreen }) => {
    await page.goto("/notes");
    const frequencyField = page.getByRole("textbox", { name: "Frequency in Hz" });
    await frequencyField.fill("445");
    await frequencyField.blur();
    await captureScreen("notes");

    await frequencyField.fill("20 kHz");
    await frequencyField.fill("loud");
    await page.getByText("Enter the frequency as a number").scrollIntoViewIfNeeded();
    await captureScreen("notes-error");

    await frequencyField.fill("110");
    await page.getByRole("radio", { name: "Pick a note" }).click();
    await page.getByRole("button", { name: "Play tone" }).click();
    await captureScreen("notes-picker");

    await page.getByRole("button", { name: "Harmonic 9" }).scrollIntoViewIfNeeded();
    await captureScreen("notes-harmonics");
});
