import type { Line, LineContext } from "@/audio/soundscape/composition/line";
import {
    createSustainedLine,
    type PitchSelector,
    type SustainedLineSpec,
} from "@/audio/soundscape/composition/sustainedLine";
import { convertRatioToSemitones } from "@/music/pitch";
import { listNearestNotes } from "@/music/quantize";
import { getPitchClass } from "@/music/scales";

/** A line stays within this many semitones of its center. */
const MAX_CENTER_DISTANCE = 6;

/** Lines leave a chord one by one, during its last seconds. */
const MAX_EARLY_RELEASE_SEC = 6;
/** A note that starts this close to a chord change belongs to the next chord. */
const ANTICIPATION_SEC = 9;

/** Costs of a candidate note, in units of one semitone of voice movement. */
const CENTER_DISTANCE_COST = 0.4;
const DOUBLING_COST = 3.5;
const PEDAL_DOUBLING_COST = 1;
const REPETITION_COST = 2;
const MAX_RANDOM_COST = 2;

interface ChordLineSpec extends SustainedLineSpec {
    /** The middle of the line's register at full tape speed, as a MIDI note. */
    centerNote: number;
}

const PAD_SHAPE = { strength: [0.5, 1], fadeSec: [4, 7] } as const;
const PAD_SPECS: readonly ChordLineSpec[] = [
    { ...PAD_SHAPE, centerNote: 60, pan: 0, holdSec: [30, 60] },
    { ...PAD_SHAPE, centerNote: 64, pan: -0.5, holdSec: [24, 48] },
    { ...PAD_SHAPE, centerNote: 69, pan: 0.5, holdSec: [18, 38] },
    { ...PAD_SHAPE, centerNote: 73, pan: -0.5, holdSec: [12, 26], restSec: [4, 20], minActivity: 0.35 },
    { ...PAD_SHAPE, centerNote: 67, pan: 0.5, holdSec: [14, 30], restSec: [10, 30], minActivity: 0.7 },
];

const GLOW_SHAPE = { strength: [0.55, 1], fadeSec: [5, 9] } as const;
const GLOW_SPECS: readonly ChordLineSpec[] = [
    { ...GLOW_SHAPE, centerNote: 79, pan: -0.5, holdSec: [11, 22], restSec: [0, 4] },
    { ...GLOW_SHAPE, centerNote: 83, pan: 0.75, holdSec: [8, 17], restSec: [8, 26], minActivity: 0.2 },
    { ...GLOW_SHAPE, centerNote: 86, pan: 0, holdSec: [7, 13], restSec: [18, 46], minActivity: 0.55 },
];

/** Leads one voice through the progression: to a near chord tone that the other voices lack and do not clash with. */
function createVoiceLeader({ layer, ensemble, random }: LineContext, centerNote: number): PitchSelector {
    const { progression, heldNotes } = ensemble;
    let previousNote: number | null = null;

    function isBlocked(midiNote: number, time: number): boolean {
        const unisons = heldNotes.listSounding(time).filter((held) => held.midiNote === midiNote);
        return [...unisons, ...heldNotes.listClashing(midiNote, time)].some((held) => held.releaseTime > time);
    }

    function getCost(midiNote: number, centerPitch: number, time: number): number {
        const doubledLayers = heldNotes
            .listSounding(time)
            .filter((held) => held.releaseTime > time && getPitchClass(held.midiNote - midiNote) === 0)
            .map((held) => held.layer);
        return (
            Math.abs(midiNote - (previousNote ?? midiNote)) +
            Math.abs(midiNote - centerPitch) * CENTER_DISTANCE_COST +
            doubledLayers.filter((doubledLayer) => doubledLayer === layer).length * DOUBLING_COST +
            (doubledLayers.includes("drone") ? PEDAL_DOUBLING_COST : 0) +
            (midiNote === previousNote ? REPETITION_COST : 0) +
            random.real(0, MAX_RANDOM_COST)
        );
    }

    return (time) => {
        const centerPitch = centerNote + convertRatioToSemitones(ensemble.tapeRate);
        const chordTime = time + ANTICIPATION_SEC / ensemble.tapeRate;
        const [best] = listNearestNotes(centerPitch)
            .filter((note) => Math.abs(note - centerPitch) <= MAX_CENTER_DISTANCE)
            .filter((note) => progression.isChordTone(note, chordTime))
            .filter((note) => !isBlocked(note, time))
            .map((note) => ({ note, cost: getCost(note, centerPitch, time) }))
            .sort((first, second) => first.cost - second.cost);

        // A semitone step waits until the note that it leaves has faded out.
        if (!best || heldNotes.listClashing(best.note, time).length > 0) {
            return null;
        }
        previousNote = best.note;
        const earlyReleaseSec = random.real(0, MAX_EARLY_RELEASE_SEC) / ensemble.tapeRate;
        const latestReleaseTime = progression.getChordToneEndTime(best.note, chordTime) - earlyReleaseSec;
        return { midiNote: best.note, latestReleaseTime };
    };
}

function createChordLines(context: LineContext, specs: readonly ChordLineSpec[]): Line[] {
    return specs.map((spec) => createSustainedLine(context, spec, createVoiceLeader(context, spec.centerNote)));
}

/** Three to five voices of slow harmony. */
export function createPadLines(context: LineContext): Line[] {
    return createChordLines(context, PAD_SPECS);
}

/** One to three swells above the pad. */
export function createGlowLines(context: LineContext): Line[] {
    return createChordLines(context, GLOW_SPECS);
}
