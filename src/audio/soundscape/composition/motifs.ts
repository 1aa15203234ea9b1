import type { Random } from "@/utils/random";

export interface PhraseNote {
    /** Above the key's root, before quantization. */
    semitones: number;
    /** Melody steps until the next note. */
    stepCount: number;
}

export type Phrase = readonly PhraseNote[];

/** Step counts. Each rhythm comes to rest on a long note. */
const RHYTHMS: readonly (readonly number[])[] = [
    [1, 1, 4],
    [3, 1, 4],
    [2, 1, 1, 4],
    [1, 1, 2, 4],
    [1, 2, 3, 4],
    [3, 3, 2, 4],
    [1, 1, 1, 3, 4],
    [2, 1, 3, 2, 4],
    [1, 1, 4, 1, 1, 4],
    [2, 1, 1, 3, 1, 4],
];

/** 3.5 quantizes to whichever third the scale has. */
const OPENING_SEMITONES = [-5, 0, 3.5, 7];
const MIN_SEMITONES = -6;
const MAX_SEMITONES = 10;
const INTERVALS = [2, 2, 2, 2, 3.5, 3.5, 5, 7];
const MIN_LEAP_SEMITONES = 5;
const TURN_PROBABILITY = 0.3;

/** Indices into the two current motifs. After this form, the second becomes the first and a new one joins. */
const FORM = [0, 0, 1, 0, 0, 1, 1, 0, 1, 0];

/** Mostly steps; a leap is followed by a move in the opposite direction. */
function composeMotif(random: Random): Phrase {
    let semitones = random.pick(OPENING_SEMITONES);
    let direction = random.pick([-1, 1]);
    return random.pick(RHYTHMS).map((stepCount) => {
        const note = { semitones, stepCount };
        const interval = random.pick(INTERVALS);
        const target = semitones + direction * interval;
        if (target < MIN_SEMITONES || target > MAX_SEMITONES) {
            direction = -direction;
        }
        semitones += direction * interval;
        if (interval >= MIN_LEAP_SEMITONES || random.bool(TURN_PROBABILITY)) {
            direction = -direction;
        }
        return note;
    });
}

function keepPhrase(phrase: Phrase): Phrase {
    return phrase;
}

function transposePhrase(phrase: Phrase, random: Random): Phrase {
    const offset = random.pick([-5, -3.5, -2, 2, 3.5, 5]);
    return phrase.map((note) => ({ ...note, semitones: note.semitones + offset }));
}

function reversePitches(phrase: Phrase): Phrase {
    return phrase.map((note, index) => ({ ...note, semitones: phrase[phrase.length - 1 - index].semitones }));
}

function extendEnding(phrase: Phrase, random: Random): Phrase {
    const lastNote = phrase[phrase.length - 1];
    const addedNote = { ...lastNote, semitones: lastNote.semitones + random.pick([-3.5, -2, 2]) };
    return [...phrase.slice(0, -1), { ...lastNote, stepCount: 2 }, addedNote];
}

function lengthenOneNote(phrase: Phrase, random: Random): Phrase {
    const lengthenedNote = random.pick(phrase.slice(0, -1));
    return phrase.map((note) => (note === lengthenedNote ? { ...note, stepCount: note.stepCount + 2 } : note));
}

function prependBassNote(phrase: Phrase): Phrase {
    return [{ semitones: -12, stepCount: 2 }, ...phrase];
}

const VARIATIONS = [keepPhrase, transposePhrase, reversePitches, extendEnding, lengthenOneNote, prependBassNote];

/** Returns a function that composes the next phrase: a variation of one of two motifs, which are slowly replaced. */
export function createPhraseSource(random: Random): () => Phrase {
    let motifs = [composeMotif(random), composeMotif(random)];
    let formIndex = 0;
    return () => {
        if (formIndex === FORM.length) {
            motifs = [motifs[1], composeMotif(random)];
            formIndex = 0;
        }
        const varyPhrase = formIndex === 0 ? keepPhrase : random.pick(VARIATIONS);
        return varyPhrase(motifs[FORM[formIndex++]], random);
    };
}

/** Echoes the last notes of a phrase at half its speed, forward or backward. */
export function composeAnswer(phrase: Phrase, noteCount: number, random: Random): Phrase {
    const ending = phrase.slice(-noteCount);
    const slowEnding = ending.map((note) => ({ ...note, stepCount: Math.min(2 * note.stepCount, 4) }));
    return random.bool() ? slowEnding : reversePitches(slowEnding);
}
