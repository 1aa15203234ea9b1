import type { ScaleId } from "@/music/scales";

/** Pitch classes as semitones above the key's root. */
export type Chord = readonly number[];

interface ChordPalette {
    tonic: Chord;
    /** Chords that work over a tonic pedal, by Roman numeral. Most hold the note that identifies the scale. */
    departures: Record<string, Chord>;
}

export const CHORD_PALETTES: Record<ScaleId, ChordPalette> = {
    major: {
        tonic: [0, 4, 7, 2],
        departures: {
            IVmaj7: [5, 9, 0, 4],
            iii7: [4, 7, 11, 2],
            vi7: [9, 0, 4, 7],
            ii7: [2, 5, 9, 0],
            Vadd9: [7, 11, 2, 9],
        },
    },
    minor: {
        tonic: [0, 3, 7, 10],
        departures: { VImaj7: [8, 0, 3, 7], iv7: [5, 8, 0, 3], VIIadd9: [10, 2, 5, 0], IIImaj7: [3, 7, 10, 2] },
    },
    dorian: {
        tonic: [0, 3, 7, 10],
        departures: { IVadd9: [5, 9, 0, 7], ii7: [2, 5, 9, 0], IIImaj7: [3, 7, 10, 2], VIImaj7: [10, 2, 5, 9] },
    },
    phrygian: {
        tonic: [0, 3, 7, 10],
        departures: { IImaj7: [1, 5, 8, 0], vii7: [10, 1, 5, 8], VImaj7: [8, 0, 3, 7] },
    },
    lydian: {
        tonic: [0, 4, 7, 11],
        departures: { IIadd9: [2, 6, 9, 4], Vmaj7: [7, 11, 2, 6], iiiadd9: [4, 7, 11, 6], vi7: [9, 0, 4, 7] },
    },
    mixolydian: {
        tonic: [0, 4, 7, 2],
        departures: { VIIadd9: [10, 2, 5, 0], v7: [7, 10, 2, 5], IVadd9: [5, 9, 0, 7] },
    },
    locrian: {
        tonic: [0, 3, 10, 5],
        departures: { iii7: [3, 6, 10, 1], Vadd9: [6, 10, 1, 8], VIadd9: [8, 0, 3, 10] },
    },
    harmonic_minor: {
        tonic: [0, 3, 7, 2],
        departures: { VImaj7: [8, 0, 3, 7], ivadd9: [5, 8, 0, 7], V: [7, 11, 2], "i(maj7)": [0, 3, 7, 11] },
    },
    melodic_minor: {
        tonic: [0, 3, 7, 2],
        departures: { IVadd9: [5, 9, 0, 7], Vadd9: [7, 11, 2, 9], ii7: [2, 5, 9, 0], "i(maj7)": [0, 3, 7, 11] },
    },
    major_pentatonic: {
        tonic: [0, 4, 7, 2],
        departures: { vi7: [9, 0, 4, 7], IIsus2: [2, 4, 9], Vsus2: [7, 9, 2] },
    },
    minor_pentatonic: {
        tonic: [0, 3, 7, 10],
        departures: { IIIadd9: [3, 7, 10, 5], IV7sus4: [5, 10, 0, 3], VIIsus2: [10, 0, 5] },
    },
    hirajoshi: {
        tonic: [0, 3, 7, 2],
        departures: { VImaj7: [8, 0, 3, 7], Vsus4: [7, 0, 2], VI: [8, 0, 3] },
    },
    whole_tone: {
        tonic: [0, 4, 2],
        departures: { "I+": [0, 4, 8], "IIadd9(no5)": [2, 6, 4], "VIadd9(no5)": [8, 0, 10], "VII+": [10, 2, 6] },
    },
    blues: {
        tonic: [0, 3, 7, 10],
        departures: { IV7sus4: [5, 10, 0, 3], IIIadd9: [3, 7, 10, 5], iii: [3, 6, 10] },
    },
};
