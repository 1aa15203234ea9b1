import { renderSoundscape } from "@test/audio/renderSoundscape";
import { measurePeak, measureToneDb, sliceSeconds } from "@test/audio/signalAnalysis";
import { createTestMix, UNPITCHED_LEVELS } from "@test/audio/soundscapeMixes";
import { convertMidiNoteToHz } from "@/music/pitch";

const D_DORIAN = { root: 2, scale: "dorian" };
const C2_HZ = 65.41;
const D2_HZ = 73.42;

/** Plays C minor, and D Dorian from 3 s. */
function renderKeyChange(values) {
    return renderSoundscape(createTestMix(values), 8, {
        3: (engine) => engine.setMix(createTestMix(values, D_DORIAN)),
    });
}

const subtract = (first, second) => first.map((sample, index) => sample - second[index]);
const measureContrastDb = (samples, firstHz, secondHz) =>
    measureToneDb(samples, firstHz) - measureToneDb(samples, secondHz);

test("acceptance check 5: from C minor to D Dorian, pitched layers shift and field recordings are unchanged", async () => {
    const pitchedLevels = { sub: 60, drone: 60, pad: 60 };
    const { left } = await renderKeyChange({ ...pitchedLevels, field: 50 });
    const pitchedOnly = await renderKeyChange(pitchedLevels);
    const fieldWithoutChange = await renderSoundscape(createTestMix({ field: 50 }), 8);

    expect(measureContrastDb(sliceSeconds(left, 2, 3), C2_HZ, D2_HZ)).toBeGreaterThan(15);
    expect(measureContrastDb(sliceSeconds(left, 7, 8), D2_HZ, C2_HZ)).toBeGreaterThan(15);
    expect(measurePeak(fieldWithoutChange.left)).toBeGreaterThan(0.01);
    expect(measurePeak(subtract(subtract(left, pitchedOnly.left), fieldWithoutChange.left))).toBeLessThan(1e-5);
});

test("unpitched layers continue sample for sample through a key change", async () => {
    const changed = await renderKeyChange(UNPITCHED_LEVELS);
    const unchanged = await renderSoundscape(createTestMix(UNPITCHED_LEVELS), 8);

    expect(measurePeak(subtract(changed.left, unchanged.left))).toBeLessThan(1e-6);
});

test("both keys sound halfway through the crossfade", async () => {
    const { left } = await renderKeyChange({ sub: 60 });

    expect(Math.abs(measureContrastDb(sliceSeconds(left, 4, 5), C2_HZ, D2_HZ))).toBeLessThan(4);
});

describe("tuning", () => {
    const mix = createTestMix({ sub: 60 }, { root: 7 });
    const measureTuningDb = (samples) =>
        measureContrastDb(samples, convertMidiNoteToHz(43, 432), convertMidiNoteToHz(43, 440));

    test("the reference frequency tunes new notes", async () => {
        const { left } = await renderSoundscape(mix, 4, {}, { referenceHz: 432 });

        expect(measureTuningDb(sliceSeconds(left, 2))).toBeGreaterThan(20);
    });

    test("a change of the reference frequency retunes sounding notes", async () => {
        const { left } = await renderSoundscape(mix, 5, { 1: (engine) => engine.setReferenceHz(432) });

        expect(measureTuningDb(sliceSeconds(left, 3))).toBeGreaterThan(20);
    });
});
