import type { Ensemble, Line, LineContext, Range } from "@/audio/soundscape/composition/line";
import { composeAnswer, type Phrase, type PhraseNote } from "@/audio/soundscape/composition/motifs";
import { convertRatioToSemitones } from "@/music/pitch";
import { listNearestNotes, quantizeToPitchClass, quantizeToScale } from "@/music/quantize";
import { clamp } from "@/utils/math";

const MAX_ONSET_DELAY_SEC = 0.045;
const PASSING_NOTE_STRENGTH = 0.75;
const MAX_PHRASE_PAN = 0.6;

/** An occasional long rest groups the phrases into sections. */
const LONG_REST_PROBABILITY = 0.2;
const LONG_REST_RATIO = 3;
const MAX_REST_SEC = 25;

/** Without a sustained layer a rest is silence, so it is shorter. */
const UNACCOMPANIED_REST_RATIO = 0.3;

/** A melody in a new key waits until the previous key has mostly faded. */
const CROSSFADE_STEP_COUNT = 3;

/** Keeps the other layer from starting a phrase exactly between two notes of this one. */
const TURN_MARGIN_SEC = 1;

/** The bells enter with one stroke on the fifth, so that they are heard at once without covering the pluck. */
const BELL_ENTRY: Phrase = [{ semitones: -5, stepCount: 4 }];

interface MelodySpec {
    /** Phrases are transposed to the root that is nearest to this MIDI note. */
    centerNote: number;
    noteRange: Range;
    /** The smallest interval between successive notes, which ring together. */
    minIntervalSemitones: number;
    /** Melody steps before the first note. */
    entryStepCount: number;
    /** The typical rest between phrases at zero and at full activity, at full tape speed. */
    restSec: { sparse: number; dense: number };
}

const PLUCK_SPEC: MelodySpec = {
    centerNote: 66,
    noteRange: [48, 84],
    minIntervalSemitones: 1,
    entryStepCount: 1,
    restSec: { sparse: 13, dense: 0.8 },
};

const BELLS_SPEC: MelodySpec = {
    centerNote: 78,
    noteRange: [60, 91],
    minIntervalSemitones: 2,
    entryStepCount: 0,
    restSec: { sparse: 19, dense: 6 },
};

/** Transposes by the root and the tape rate, then quantizes: a passing note to the scale, any other to the chord. */
function resolvePitch(
    ensemble: Ensemble,
    spec: MelodySpec,
    note: PhraseNote,
    previousNote: number,
    time: number,
): number {
    const { progression, heldNotes, tapeRate } = ensemble;
    const key = progression.getKey();
    const rootNote = quantizeToPitchClass(spec.centerNote, key.root);
    const pitch = clamp(rootNote + note.semitones + convertRatioToSemitones(tapeRate), ...spec.noteRange);
    const scaleNote = quantizeToScale(pitch, key);
    const chordTones = listNearestNotes(pitch).filter((midiNote) => progression.isChordTone(midiNote, time));
    const candidates = isPassingNote(note) ? [scaleNote, ...chordTones] : chordTones;
    const consonantNote = candidates.find(
        (midiNote) =>
            Math.abs(midiNote - previousNote) >= spec.minIntervalSemitones &&
            heldNotes.listClashing(midiNote, time).length === 0,
    );
    return consonantNote ?? scaleNote;
}

function isPassingNote(note: PhraseNote): boolean {
    return note.stepCount === 1;
}

function getRestSec(ensemble: Ensemble, { restSec }: MelodySpec, restRatio: number, time: number): number {
    const { activity, tapeRate, heldNotes } = ensemble;
    const typicalSec = restSec.sparse * (restSec.dense / restSec.sparse) ** activity;
    const soloRatio = heldNotes.listSounding(time).length === 0 ? UNACCOMPANIED_REST_RATIO : 1;
    return (soloRatio * Math.min(restRatio * typicalSec, MAX_REST_SEC)) / tapeRate;
}

function createMelodyLine(context: LineContext, spec: MelodySpec, entry: Phrase, composeNext: () => Phrase): Line {
    const { layer, ensemble, random } = context;
    const { beatClock } = ensemble;

    function beginPhrase(phrase: Phrase): { notes: PhraseNote[]; strength: number; pan: number; restRatio: number } {
        return {
            notes: [...phrase],
            strength: random.real(0.65, 1),
            pan: random.real(-MAX_PHRASE_PAN, MAX_PHRASE_PAN),
            restRatio: random.real(0.5, 1.5) * (random.bool(LONG_REST_PROBABILITY) ? LONG_REST_RATIO : 1),
        };
    }

    function getTimeAfterSteps(time: number, stepCount: number): number {
        const stepBeats = beatClock.getMelodyStepBeats();
        return beatClock.getStepTime(beatClock.getStepIndex(time, stepBeats) + stepCount, stepBeats);
    }

    let phrase = beginPhrase(entry);
    let previousNote = 0;
    let restStartTime = 0;
    let delayStepCount = spec.entryStepCount + (context.isCrossfade ? CROSSFADE_STEP_COUNT : 0);

    return (time) => {
        if (delayStepCount > 0) {
            delayStepCount--;
            return { note: null, nextTime: getTimeAfterSteps(time, 1) };
        }

        // The rest is re-evaluated on every step, so that raising density ends it early.
        const restEndTime = restStartTime + getRestSec(ensemble, spec, phrase.restRatio, time);
        if (phrase.notes.length === 0 && time >= Math.max(restEndTime, ensemble.phraseEndTime)) {
            phrase = beginPhrase(composeNext());
        }
        const phraseNote = phrase.notes.shift();
        if (!phraseNote) {
            return { note: null, nextTime: getTimeAfterSteps(time, 1) };
        }

        const midiNote = resolvePitch(ensemble, spec, phraseNote, previousNote, time);
        const note = {
            layer,
            midiNote,
            startTime: time + random.real(0, MAX_ONSET_DELAY_SEC),
            strength: phrase.strength * random.real(0.8, 1) * (isPassingNote(phraseNote) ? PASSING_NOTE_STRENGTH : 1),
            pan: phrase.pan,
            variant: 0,
            sustain: null,
        };
        const nextTime = getTimeAfterSteps(time, phraseNote.stepCount);
        previousNote = midiNote;
        restStartTime = nextTime;
        ensemble.phraseEndTime = phrase.notes.length > 0 ? nextTime + TURN_MARGIN_SEC : (time + nextTime) / 2;
        return { note, nextTime };
    };
}

/** States the motifs. */
export function createPluckLines(context: LineContext): Line[] {
    const { ensemble } = context;
    function composeCall(): Phrase {
        ensemble.unansweredPhrase = ensemble.composePhrase();
        return ensemble.unansweredPhrase;
    }
    return [createMelodyLine(context, PLUCK_SPEC, composeCall(), composeCall)];
}

/** Answers the pluck with one to four notes, or plays fragments of the motifs while the pluck is silent. */
export function createBellsLines(context: LineContext): Line[] {
    const { ensemble, random } = context;
    function composeResponse(): Phrase {
        const call = ensemble.unansweredPhrase ?? ensemble.composePhrase();
        ensemble.unansweredPhrase = null;
        return composeAnswer(call, random.integer(1, 2) + Math.round(2 * ensemble.activity), random);
    }
    return [createMelodyLine(context, BELLS_SPEC, BELL_ENTRY, composeResponse)];
}
