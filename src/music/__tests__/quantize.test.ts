import fc from "fast-check";
import { listNearestNotes, quantizeToScale } from "@/music/quantize";
import { isInKey, SCALE_IDS } from "@/music/scales";

const MIDI_NOTES = Array.from({ length: 128 }, (_, index) => index);

function assertForAllPitchesAndKeys(assertion) {
    const pitchArbitrary = fc.integer({ min: 12 * 16, max: 115 * 16 }).map((sixteenths) => sixteenths / 16);
    const keyArbitrary = fc.record({ root: fc.integer({ min: 0, max: 11 }), scale: fc.constantFrom(...SCALE_IDS) });
    fc.assert(fc.property(pitchArbitrary, keyArbitrary, assertion), { seed: 1, numRuns: 500 });
}

test.each([
    [61, 60],
    [66, 65],
    [64.5, 64],
])("pitch %d is halfway between two notes of C major and goes down to %d", (pitch, expectedNote) => {
    expect(quantizeToScale(pitch, { root: 0, scale: "major" })).toBe(expectedNote);
});

test("the result is in the key", () => {
    assertForAllPitchesAndKeys((pitch, key) => {
        expect(isInKey(quantizeToScale(pitch, key), key)).toBe(true);
    });
});

test("no note of the key is nearer than the result", () => {
    assertForAllPitchesAndKeys((pitch, key) => {
        const distances = MIDI_NOTES.filter((note) => isInKey(note, key)).map((note) => Math.abs(note - pitch));
        expect(Math.abs(quantizeToScale(pitch, key) - pitch)).toBe(Math.min(...distances));
    });
});

test("transposing the pitch and the root together transposes the result", () => {
    assertForAllPitchesAndKeys((pitch, key) => {
        expect(quantizeToScale(pitch + key.root, key)).toBe(quantizeToScale(pitch, { ...key, root: 0 }) + key.root);
    });
});

test("nearest notes are ordered by distance", () => {
    expect(listNearestNotes(60.2).slice(0, 5)).toEqual([60, 61, 59, 62, 58]);
});
