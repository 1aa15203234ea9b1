import { renderToolkit } from "@test/audio/renderToolkit";
import { countClicks, measurePeak, measureRmsDb, measureToneDb, sliceSeconds } from "@test/audio/signalAnalysis";
import { getLayerInstruments } from "@/audio/bank/manifest";
import { KEYBOARD_LAYER_IDS } from "@/audio/toolkit/keyboard";

const HARP = { instrument: { layer: "pluck", id: "harp" }, referenceHz: 440 };
const STRINGS = { instrument: { layer: "pad", id: "strings" }, referenceHz: 440 };
const INSTRUMENTS = KEYBOARD_LAYER_IDS.flatMap(getLayerInstruments);

function holdNotes(midiNotes, timbre) {
    return ({ keyboard }) => keyboard.setHeldNotes(midiNotes, timbre);
}

test.each([432, 440, 442])("A4 sounds at the reference of %d Hz", async (referenceHz) => {
    const samples = await renderToolkit(2, { 0: holdNotes([69], { ...HARP, referenceHz }) });
    const levelsDb = [432, 440, 442].map((frequencyHz) => measureToneDb(samples, frequencyHz));

    expect(measureToneDb(samples, referenceHz)).toBe(Math.max(...levelsDb));
});

test("a plucked note is audible within 10 ms of the touch", async () => {
    const samples = await renderToolkit(1.25, { 1: holdNotes([69], HARP) });

    expect(measureRmsDb(sliceSeconds(samples, 1, 1.01))).toBeGreaterThan(-30);
});

test.each(INSTRUMENTS)("a slide on the $label is audible and has no clicks", async (instrument) => {
    const timbre = { instrument, referenceHz: 440 };

    const samples = await renderToolkit(2, {
        0.25: holdNotes([60], timbre),
        0.5: holdNotes([62], timbre),
        0.75: holdNotes([], timbre),
    });

    expect(measureRmsDb(sliceSeconds(samples, 0.25, 0.75))).toBeGreaterThan(-30);
    expect(countClicks(samples)).toBe(0);
});

test("a touch that ends at once still sounds", async () => {
    const samples = await renderToolkit(0.5, {
        0: ({ keyboard }) => {
            keyboard.setHeldNotes([60], STRINGS);
            keyboard.setHeldNotes([], STRINGS);
        },
    });

    expect(measureRmsDb(samples)).toBeGreaterThan(-35);
});

test("a held pad note outlasts its recording", async () => {
    const samples = await renderToolkit(14, { 0: holdNotes([61], STRINGS) });

    expect(measureRmsDb(sliceSeconds(samples, 13))).toBeGreaterThan(-30);
});

test("lifting one of two fingers releases only its note", async () => {
    const samples = await renderToolkit(5, { 0: holdNotes([60, 69], STRINGS), 0.5: holdNotes([69], STRINGS) });
    const tail = sliceSeconds(samples, 4);

    expect(measureToneDb(tail, 440) - measureToneDb(tail, 261.63)).toBeGreaterThan(30);
});

test("ten notes at once stay below full scale", async () => {
    const samples = await renderToolkit(1, { 0: holdNotes([48, 52, 55, 59, 60, 64, 67, 71, 72, 76], HARP) });

    expect(measurePeak(samples)).toBeLessThan(0.8);
});

test("a chord sounds each of its notes", async () => {
    const samples = await renderToolkit(1, { 0: ({ keyboard }) => keyboard.playChord([60, 64, 67], HARP) });
    const levelsDb = [261.63, 329.63, 392].map((frequencyHz) => measureToneDb(samples, frequencyHz));

    expect(Math.min(...levelsDb)).toBeGreaterThan(-35);
});

test("a chord on a sustained instrument ends by itself", async () => {
    const samples = await renderToolkit(6, { 0: ({ keyboard }) => keyboard.playChord([60, 64, 67], STRINGS) });

    expect(measureRmsDb(sliceSeconds(samples, 5.5))).toBeLessThan(-80);
});
