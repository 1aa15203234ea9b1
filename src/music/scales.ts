export const SEMITONES_PER_OCTAVE = 12;

export const SCALE_IDS = [
    "major",
    "minor",
    "dorian",
    "phrygian",
    "lydian",
    "mixolydian",
    "locrian",
    "harmonic_minor",
    "melodic_minor",
    "major_pentatonic",
    "minor_pentatonic",
    "hirajoshi",
    "whole_tone",
    "blues",
] as const;

export type ScaleId = (typeof SCALE_IDS)[number];

interface Scale {
    label: string;
    /** Ascending offsets from the root. */
    semitones: readonly number[];
}

export const SCALES: Record<ScaleId, Scale> = {
    major: { label: "Major", semitones: [0, 2, 4, 5, 7, 9, 11] },
    minor: { label: "Minor", semitones: [0, 2, 3, 5, 7, 8, 10] },
    dorian: { label: "Dorian", semitones: [0, 2, 3, 5, 7, 9, 10] },
    phrygian: { label: "Phrygian", semitones: [0, 1, 3, 5, 7, 8, 10] },
    lydian: { label: "Lydian", semitones: [0, 2, 4, 6, 7, 9, 11] },
    mixolydian: { label: "Mixolydian", semitones: [0, 2, 4, 5, 7, 9, 10] },
    locrian: { label: "Locrian", semitones: [0, 1, 3, 5, 6, 8, 10] },
    harmonic_minor: { label: "Harmonic minor", semitones: [0, 2, 3, 5, 7, 8, 11] },
    melodic_minor: { label: "Melodic minor", semitones: [0, 2, 3, 5, 7, 9, 11] },
    major_pentatonic: { label: "Major pentatonic", semitones: [0, 2, 4, 7, 9] },
    minor_pentatonic: { label: "Minor pentatonic", semitones: [0, 3, 5, 7, 10] },
    hirajoshi: { label: "Hirajoshi", semitones: [0, 2, 3, 7, 8] },
    whole_tone: { label: "Whole tone", semitones: [0, 2, 4, 6, 8, 10] },
    blues: { label: "Blues", semitones: [0, 3, 5, 6, 7, 10] },
};

export interface MusicalKey {
    /** Pitch class from 0 (C) to 11 (B). */
    root: number;
    scale: ScaleId;
}

export const PITCH_CLASSES: readonly number[] = Array.from({ length: SEMITONES_PER_OCTAVE }, (_, index) => index);

export function getPitchClass(midiNote: number): number {
    return ((midiNote % SEMITONES_PER_OCTAVE) + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE;
}

export function isInKey(midiNote: number, key: MusicalKey): boolean {
    return SCALES[key.scale].semitones.includes(getPitchClass(midiNote - key.root));
}
