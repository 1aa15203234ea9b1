import { Interval, Note, ScaleType } from "tonal";
import { getPitchClass, type MusicalKey, SCALES, type ScaleId, SEMITONES_PER_OCTAVE } from "@/music/scales";

/** The spelling of each root that wins when both spellings need equally many accidentals. */
const DEFAULT_TONICS = ["C", "C#", "D", "Eb", "E", "F", "F#", "G", "G#", "A", "Bb", "B"];

/** These scales fit no key signature, so they are written with the simplest name of each note. */
const SIMPLIFIED_SCALE_IDS: readonly ScaleId[] = ["whole_tone", "blues"];

interface SpelledNote {
    /** Letter and accidental, such as "B♭". */
    name: string;
    /** Scientific octave: C4 is middle C. */
    octave: number;
}

/** Lists the intervals above the root in tonal's notation, such as "3m" for a minor third. */
export function getScaleIntervals(scaleId: ScaleId): string[] {
    return ScaleType.get(scaleId.replace("_", " ")).intervals;
}

function spellScale(tonic: string, scaleId: ScaleId): string[] {
    const notes = getScaleIntervals(scaleId).map(Note.transposeFrom(tonic));
    return SIMPLIFIED_SCALE_IDS.includes(scaleId) ? notes.map(Note.simplify) : notes;
}

/** A double accidental counts four times, so that no key is written with one. */
function getAccidentalCost(notes: readonly string[]): number {
    return notes.reduce((cost, note) => cost + Note.get(note).alt ** 2, 0);
}

function spellKey({ root, scale }: MusicalKey): string[] {
    const defaultNotes = spellScale(DEFAULT_TONICS[root], scale);
    const enharmonicNotes = spellScale(Note.enharmonic(DEFAULT_TONICS[root]), scale);
    return getAccidentalCost(enharmonicNotes) < getAccidentalCost(defaultNotes) ? enharmonicNotes : defaultNotes;
}

function formatAccidental(note: string): string {
    return note.replace("#", "♯").replace("b", "♭");
}

/** Names the notes of key from its root upward, on the tonic that needs the fewest accidentals. */
export function getScaleNoteNames(key: MusicalKey): string[] {
    return spellKey(key).map(formatAccidental);
}

/** Names each degree relative to the major scale, such as "♭3". */
export function getDegreeNames(scaleId: ScaleId): string[] {
    // The natural notes above C are the degrees of the major scale.
    return getScaleIntervals(scaleId).map((interval) =>
        formatAccidental(Note.accidentals(Note.transpose("C", interval)) + Interval.num(interval)),
    );
}

export function getRootName(key: MusicalKey): string {
    return getScaleNoteNames(key)[0];
}

export function formatKeyName(key: MusicalKey): string {
    return `${getRootName(key)} ${SCALES[key.scale].label}`;
}

/** Spells midiNote as key does. Without a key, or outside it, black keys are sharps. */
export function spellNote(midiNote: number, key?: MusicalKey): SpelledNote {
    const keyNotes = key ? spellKey(key) : [];
    const keyNote = keyNotes.find((note) => Note.chroma(note) === getPitchClass(midiNote));
    const { pc, alt } = Note.get(keyNote ?? Note.fromMidiSharps(midiNote));
    // The octave number belongs to the letter: C♭5 is the same pitch as B4.
    return { name: formatAccidental(pc), octave: Math.floor((midiNote - alt) / SEMITONES_PER_OCTAVE) - 1 };
}

export function getMidiNote(pitchClass: number, octave: number): number {
    return (octave + 1) * SEMITONES_PER_OCTAVE + pitchClass;
}

export function formatNoteName(midiNote: number, key?: MusicalKey): string {
    const { name, octave } = spellNote(midiNote, key);
    return `${name}${octave}`;
}

/** Replaces accidental signs with words, because screen readers skip or misread the signs. */
export function formatSpokenName(name: string): string {
    return name.replace(/♯ ?/g, " sharp ").replace(/♭ ?/g, " flat ").trim();
}
