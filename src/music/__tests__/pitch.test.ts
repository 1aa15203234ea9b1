import fc from "fast-check";
import { convertHzToMidiNote, convertMidiNoteToHz, REFERENCE_HZ_OPTIONS } from "@/music/pitch";

const pitchArbitrary = fc.double({ min: 0, max: 135, noNaN: true });
const referenceArbitrary = fc.constantFrom(...REFERENCE_HZ_OPTIONS);

test.each([
    [69, 440, 440],
    [69, 432, 432],
    [69, 442, 442],
    [60, 440, 261.63],
    [21, 440, 27.5],
])("MIDI note %d at reference %d is %d Hz", (midiNote, referenceHz, expectedHz) => {
    expect(convertMidiNoteToHz(midiNote, referenceHz)).toBeCloseTo(expectedHz, 2);
});

test("converting a pitch to Hz and back returns the pitch", () => {
    fc.assert(
        fc.property(pitchArbitrary, referenceArbitrary, (pitch, referenceHz) => {
            expect(convertHzToMidiNote(convertMidiNoteToHz(pitch, referenceHz), referenceHz)).toBeCloseTo(pitch, 9);
        }),
        { seed: 1 },
    );
});

test("twelve semitones double the frequency", () => {
    fc.assert(
        fc.property(pitchArbitrary, referenceArbitrary, (pitch, referenceHz) => {
            const ratio = convertMidiNoteToHz(pitch + 12, referenceHz) / convertMidiNoteToHz(pitch, referenceHz);
            expect(ratio).toBeCloseTo(2, 9);
        }),
        { seed: 1 },
    );
});
