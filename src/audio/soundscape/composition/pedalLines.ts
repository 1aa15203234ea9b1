import type { Ensemble, Line, LineContext } from "@/audio/soundscape/composition/line";
import { createSustainedLine, type SustainedLineSpec } from "@/audio/soundscape/composition/sustainedLine";
import { convertRatioToSemitones } from "@/music/pitch";
import { quantizeToPitchClass } from "@/music/quantize";
import { isInKey, SEMITONES_PER_OCTAVE } from "@/music/scales";

const PERFECT_FIFTH = 7;

interface Register {
    /** At full tape speed, the root is taken in the octave nearest to this MIDI note. */
    centerNote: number;
    lowestNote: number;
}

const SUB_REGISTER: Register = { centerNote: 39, lowestNote: 24 };
const DRONE_REGISTER: Register = { centerNote: 50, lowestNote: 36 };

const SUB_SPEC: SustainedLineSpec = { pan: 0, strength: [0.8, 1], fadeSec: [6, 9], holdSec: [55, 90] };
const DRONE_ROOT_SPEC: SustainedLineSpec = { pan: 0, strength: [0.65, 1], fadeSec: [8, 12], holdSec: [35, 70] };

const DRONE_UPPER_SPECS: readonly (SustainedLineSpec & { semitones: number })[] = [
    {
        semitones: PERFECT_FIFTH,
        pan: 0.5,
        strength: [0.5, 0.75],
        fadeSec: [8, 14],
        holdSec: [25, 55],
        restSec: [4, 26],
    },
    {
        semitones: SEMITONES_PER_OCTAVE,
        pan: -0.75,
        strength: [0.3, 0.5],
        fadeSec: [8, 14],
        holdSec: [14, 30],
        restSec: [30, 70],
        minActivity: 0.55,
    },
];

function getRootNote({ progression, tapeRate }: Ensemble, { centerNote, lowestNote }: Register): number {
    const midiNote = quantizeToPitchClass(centerNote + convertRatioToSemitones(tapeRate), progression.getKey().root);
    return midiNote < lowestNote ? midiNote + SEMITONES_PER_OCTAVE : midiNote;
}

function createRootLine(context: LineContext, spec: SustainedLineSpec, register: Register): Line {
    return createSustainedLine(context, spec, () => ({ midiNote: getRootNote(context.ensemble, register) }));
}

export function createSubLines(context: LineContext): Line[] {
    return [createRootLine(context, SUB_SPEC, SUB_REGISTER)];
}

/** A continuous root, over which the fifth, if the scale has one, and the octave come and go. */
export function createDroneLines(context: LineContext): Line[] {
    const { ensemble } = context;
    const key = ensemble.progression.getKey();
    const upperLines = DRONE_UPPER_SPECS.filter(({ semitones }) => isInKey(key.root + semitones, key)).map((spec) =>
        createSustainedLine(context, spec, (time) => {
            const midiNote = getRootNote(ensemble, DRONE_REGISTER) + spec.semitones;
            return ensemble.heldNotes.listClashing(midiNote, time).length === 0 ? { midiNote } : null;
        }),
    );
    return [createRootLine(context, DRONE_ROOT_SPEC, DRONE_REGISTER), ...upperLines];
}
