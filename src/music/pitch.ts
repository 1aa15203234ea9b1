import { SEMITONES_PER_OCTAVE } from "@/music/scales";

export const REFERENCE_HZ_OPTIONS = [432, 440, 442] as const;

/** Frequency of A4. */
export type ReferenceHz = (typeof REFERENCE_HZ_OPTIONS)[number];

export const STANDARD_REFERENCE_HZ: ReferenceHz = 440;

const A4_MIDI_NOTE = 69;

function convertSemitonesToRatio(semitones: number): number {
    return 2 ** (semitones / SEMITONES_PER_OCTAVE);
}

export function convertRatioToSemitones(frequencyRatio: number): number {
    return SEMITONES_PER_OCTAVE * Math.log2(frequencyRatio);
}

export function convertMidiNoteToHz(midiNote: number, referenceHz: ReferenceHz): number {
    return referenceHz * convertSemitonesToRatio(midiNote - A4_MIDI_NOTE);
}

/** The result is fractional: 0.01 is one cent. */
export function convertHzToMidiNote(frequencyHz: number, referenceHz: ReferenceHz): number {
    return A4_MIDI_NOTE + convertRatioToSemitones(frequencyHz / referenceHz);
}
