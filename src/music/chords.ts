import { Interval } from "tonal";
import { getPitchClass, isInKey, type MusicalKey, SCALES, type ScaleId } from "@/music/scales";
import { formatSpokenName, getScaleIntervals, getScaleNoteNames } from "@/music/spelling";

const ROMAN_NUMERALS = ["I", "II", "III", "IV", "V", "VI", "VII"];
const MINOR_THIRD = 3;

/** Scale steps above a chord's root. */
const TRIAD_STEPS = [0, 2, 4];
const SEVENTH_CHORD_STEPS = [0, 2, 4, 6];

interface ChordQuality {
    semitones: readonly number[];
    suffix: string;
    numeralSuffix: string;
    spokenName: string;
}

/** In order of preference for a scale with fewer than seven notes. */
const CHORD_QUALITIES: readonly ChordQuality[] = [
    { semitones: [0, 4, 7], suffix: "", numeralSuffix: "", spokenName: "major" },
    { semitones: [0, 3, 7], suffix: "m", numeralSuffix: "", spokenName: "minor" },
    { semitones: [0, 2, 7], suffix: "sus2", numeralSuffix: "", spokenName: "sus 2" },
    { semitones: [0, 5, 7], suffix: "sus4", numeralSuffix: "", spokenName: "sus 4" },
    { semitones: [0, 3, 6], suffix: "°", numeralSuffix: "°", spokenName: "diminished" },
    { semitones: [0, 4, 8], suffix: "+", numeralSuffix: "+", spokenName: "augmented" },
    { semitones: [0, 3, 10], suffix: "m7(no5)", numeralSuffix: "", spokenName: "minor 7, no fifth" },
    { semitones: [0, 5, 10], suffix: "7sus4(no5)", numeralSuffix: "", spokenName: "7 sus 4, no fifth" },
    { semitones: [0, 4, 11], suffix: "maj7(no5)", numeralSuffix: "", spokenName: "major 7, no fifth" },
    { semitones: [0, 4, 7, 11], suffix: "maj7", numeralSuffix: "maj7", spokenName: "major 7" },
    { semitones: [0, 4, 7, 10], suffix: "7", numeralSuffix: "7", spokenName: "dominant 7" },
    { semitones: [0, 3, 7, 10], suffix: "m7", numeralSuffix: "7", spokenName: "minor 7" },
    { semitones: [0, 3, 7, 11], suffix: "m(maj7)", numeralSuffix: "(maj7)", spokenName: "minor major 7" },
    { semitones: [0, 3, 6, 10], suffix: "m7♭5", numeralSuffix: "ø7", spokenName: "half diminished" },
    { semitones: [0, 3, 6, 9], suffix: "°7", numeralSuffix: "°7", spokenName: "diminished 7" },
    { semitones: [0, 4, 8, 11], suffix: "maj7♯5", numeralSuffix: "+maj7", spokenName: "augmented major 7" },
];

export interface Chord {
    /** Such as "B♭m7". */
    name: string;
    /** Such as "ii°". Lower case marks a minor third. */
    numeral: string;
    spokenName: string;
    /** Root first. */
    pitchClasses: number[];
}

/** Only a seven-note scale stacks in thirds. */
export function supportsSevenths(scaleId: ScaleId): boolean {
    return SCALES[scaleId].semitones.length === ROMAN_NUMERALS.length;
}

function findStackedQuality(scaleId: ScaleId, degreeIndex: number, steps: readonly number[]): ChordQuality {
    const { semitones } = SCALES[scaleId];
    const stackedSemitones = steps.map((step) =>
        getPitchClass(semitones[(degreeIndex + step) % semitones.length] - semitones[degreeIndex]),
    );
    return CHORD_QUALITIES.filter((quality) => quality.semitones.join() === stackedSemitones.join())[0];
}

function findPreferredQuality(key: MusicalKey, chordRoot: number): ChordQuality {
    return CHORD_QUALITIES.filter(({ semitones }) => semitones.every((offset) => isInKey(chordRoot + offset, key)))[0];
}

function formatNumeral(scaleId: ScaleId, degreeIndex: number, quality: ChordQuality): string {
    const degreeNumbers = getScaleIntervals(scaleId).map(Interval.num);
    const numeral = ROMAN_NUMERALS[degreeNumbers[degreeIndex] - 1];
    // The blues scale has two fifths.
    const prefix = degreeNumbers[degreeIndex] === degreeNumbers[degreeIndex + 1] ? "♭" : "";
    return prefix + (quality.semitones.includes(MINOR_THIRD) ? numeral.toLowerCase() : numeral) + quality.numeralSuffix;
}

/** Lists the chord on each degree of key. hasSevenths has no effect on a scale with fewer than seven notes. */
export function listChords(key: MusicalKey, hasSevenths: boolean): Chord[] {
    return getScaleNoteNames(key).map((rootName, degreeIndex) => {
        const chordRoot = key.root + SCALES[key.scale].semitones[degreeIndex];
        const quality = supportsSevenths(key.scale)
            ? findStackedQuality(key.scale, degreeIndex, hasSevenths ? SEVENTH_CHORD_STEPS : TRIAD_STEPS)
            : findPreferredQuality(key, chordRoot);
        return {
            name: rootName + quality.suffix,
            numeral: formatNumeral(key.scale, degreeIndex, quality),
            spokenName: `${formatSpokenName(rootName)} ${quality.spokenName}`,
            pitchClasses: quality.semitones.map((offset) => getPitchClass(chordRoot + offset)),
        };
    });
}
