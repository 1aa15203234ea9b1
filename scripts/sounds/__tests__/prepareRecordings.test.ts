import { getDurationSec, getFrameCount } from "../dsp/signal";
import { prepareRecordings } from "../import/prepareRecordings";
import { measureLevelRangeDb, measureSeamRatio, renderTone } from "./signals";

function createConstantSignal(durationSec) {
    return new Float32Array(getFrameCount(durationSec)).fill(0.5);
}

function getDurations(recordings) {
    return recordings.map((recording) => getDurationSec(recording.signal));
}

describe("a held note with an attack and a release", () => {
    const heldNote = renderTone(49, 4, (timeSec) => Math.min(1, timeSec / 0.3, (4 - timeSec) / 0.3));
    const [{ signal }] = prepareRecordings(heldNote, "pad", 49);

    test("becomes a loop without a discontinuity", () => {
        expect(measureSeamRatio(signal)).toBeLessThan(4);
    });

    test("has a discontinuity if the loop is one frame shorter", () => {
        expect(measureSeamRatio(signal.subarray(1))).toBeGreaterThan(15);
    });

    test("keeps its level through the crossfade", () => {
        expect(measureLevelRangeDb(signal)).toBeLessThan(0.5);
    });
});

test("two notes with a pause between them are rejected on a sustained layer", () => {
    const notes = renderTone(60, 5, (timeSec) => (Math.floor(timeSec) === 2 ? 0 : 1));
    expect(() => prepareRecordings(notes, "pad", 60)).toThrow("one note without a pause");
});

test("a note that decays at once is rejected on a sustained layer", () => {
    const pluck = renderTone(60, 3, (timeSec) => Math.exp(-2 * timeSec));
    expect(() => prepareRecordings(pluck, "pad", 60)).toThrow("must hold its level for 2.5 s");
});

test.each([
    ["in tune", 60],
    ["tuned to 432 Hz", 59.68],
    ["an octave above its name", 72],
    ["an octave below its name", 48],
])("a note %s is stored at its sounding pitch", (_, soundingMidiNote) => {
    expect(prepareRecordings(renderTone(soundingMidiNote, 2), "pluck", 60)[0].midiNote).toBeCloseTo(
        soundingMidiNote,
        1,
    );
});

test.each([61, 64, 67])("MIDI note %i named C4 is rejected", (soundingMidiNote) => {
    expect(() => prepareRecordings(renderTone(soundingMidiNote, 1), "pluck", 60)).toThrow("within 50 cents of C4");
});

test("leading silence is trimmed to the 2 ms of the fade-in", () => {
    const decoded = createConstantSignal(2).fill(0.001, 0, getFrameCount(1.5));
    expect(getDurations(prepareRecordings(decoded, "pulse", null))).toEqual([0.502]);
});

test("a one-shot is cut to 12 s", () => {
    expect(getDurations(prepareRecordings(createConstantSignal(15), "pulse", null))).toEqual([12]);
});

test.each([
    [12, [12]],
    [30, [15, 15]],
    [90, [20, 20, 20]],
])("a texture of %i s is split into %j", (durationSec, expectedDurations) => {
    expect(getDurations(prepareRecordings(createConstantSignal(durationSec), "field", null))).toEqual(
        expectedDurations,
    );
});

test("a silent part of a texture is dropped", () => {
    const decoded = createConstantSignal(60).fill(0, getFrameCount(19), getFrameCount(41));
    expect(prepareRecordings(decoded, "field", null)).toHaveLength(2);
});

test("a texture under 9.5 s is rejected", () => {
    expect(() => prepareRecordings(createConstantSignal(3), "dust", null)).toThrow("at least 9.5 s, measured 3.0 s");
});

test("a silent file is rejected", () => {
    expect(() => prepareRecordings(new Float32Array(1000), "pulse", null)).toThrow("silent");
});

test("a file with a NaN sample is rejected", () => {
    expect(() => prepareRecordings(Float32Array.of(0.5, Number.NaN), "pulse", null)).toThrow("NaN");
});
