import fc from "fast-check";
import {
    formatCents,
    getAudibleNoteHz,
    getPeriodMs,
    getPitchReading,
    getWavelengthCm,
    listHarmonics,
} from "@/music/frequency";
import { convertMidiNoteToHz, REFERENCE_HZ_OPTIONS } from "@/music/pitch";
import { formatNoteName } from "@/music/spelling";

const frequencyArbitrary = fc.double({ min: 20, max: 20_000, noNaN: true });

function assertForAllReferences(arbitrary, assertion) {
    fc.assert(fc.property(arbitrary, fc.constantFrom(...REFERENCE_HZ_OPTIONS), assertion), { seed: 1, numRuns: 1000 });
}

test.each([
    [445, 440, "A4 +20"],
    [432, 432, "A4 0"],
    [432, 440, "A4 −32"],
    [440, 442, "A4 −8"],
    [261.62, 440, "C4 0"],
    [20, 440, "D♯0 +49"],
    [20_000, 440, "D♯10 +8"],
])("%d Hz at reference %d is %s cents", (frequencyHz, referenceHz, expectedReading) => {
    const { midiNote, cents } = getPitchReading(frequencyHz, referenceHz);

    expect(`${formatNoteName(midiNote)} ${formatCents(cents)}`).toBe(expectedReading);
});

test("the offset never exceeds 50 cents", () => {
    assertForAllReferences(frequencyArbitrary, (frequencyHz, referenceHz) => {
        expect(Math.abs(getPitchReading(frequencyHz, referenceHz).cents)).toBeLessThanOrEqual(50);
    });
});

test("the note and its offset give the frequency back within half a cent", () => {
    assertForAllReferences(frequencyArbitrary, (frequencyHz, referenceHz) => {
        const { midiNote, cents } = getPitchReading(frequencyHz, referenceHz);
        const errorCents = 1200 * Math.log2(convertMidiNoteToHz(midiNote + cents / 100, referenceHz) / frequencyHz);

        expect(Math.abs(errorCents)).toBeLessThanOrEqual(0.5);
    });
});

test("a note's rounded frequency reads as that note with no offset", () => {
    assertForAllReferences(fc.integer({ min: 16, max: 135 }), (midiNote, referenceHz) => {
        expect(getPitchReading(getAudibleNoteHz(midiNote, referenceHz), referenceHz)).toEqual({ midiNote, cents: 0 });
    });
});

test("any note is limited to the audible range", () => {
    assertForAllReferences(fc.integer({ min: 0, max: 150 }), (midiNote, referenceHz) => {
        const frequencyHz = getAudibleNoteHz(midiNote, referenceHz);
        return frequencyHz >= 20 && frequencyHz <= 20_000;
    });
});

test("harmonics end at 20000 Hz", () => {
    expect(listHarmonics(5000).map(({ frequencyHz }) => frequencyHz)).toEqual([10_000, 15_000, 20_000]);
});

test("one cycle of 440 Hz lasts 2.273 ms", () => {
    expect(getPeriodMs(440)).toBe(2.273);
});

test("one cycle of 440 Hz is 78 cm long in air", () => {
    expect(getWavelengthCm(440)).toBe(78);
});
