import { CROSSFADE_SEC, type Line, type LineContext, type Range } from "@/audio/soundscape/composition/line";

const ENTRY_FADE_SEC = 1.6;
const RETRY_INTERVAL_SEC = 1;

/** At full activity, rests shrink to this share of restSec. */
const MIN_REST_RATIO = 0.15;

/** Durations are at full tape speed. */
export interface SustainedLineSpec {
    pan: number;
    strength: Range;
    fadeSec: Range;
    /** From a note's start to the start of its release. */
    holdSec: Range;
    /** From that release to the next note, at zero activity. Without it, notes crossfade continuously. */
    restSec?: Range;
    /** The line is silent below this activity. It also opens with a rest, so that a piece unfolds gradually. */
    minActivity?: number;
}

/** Returns null if the line must wait for a clash to pass. */
export type PitchSelector = (time: number) => { midiNote: number | null; latestReleaseTime?: number } | null;

/** A line of long looped notes. Each duration is drawn anew, so lines never fall into step. */
export function createSustainedLine(context: LineContext, spec: SustainedLineSpec, selectPitch: PitchSelector): Line {
    const { layer, ensemble, random } = context;
    const drawDurationSec = (range: Range): number => random.real(...range) / ensemble.tapeRate;

    function drawRestSec(): number {
        return spec.restSec ? (1 - (1 - MIN_REST_RATIO) * ensemble.activity) * drawDurationSec(spec.restSec) : 0;
    }

    let hasOpeningRest = spec.minActivity !== undefined;
    let attackSec = context.isCrossfade ? CROSSFADE_SEC : ENTRY_FADE_SEC;

    function restUntil(nextTime: number): ReturnType<Line> {
        attackSec = spec.fadeSec[0] / ensemble.tapeRate;
        return { note: null, nextTime };
    }

    return (time) => {
        if (hasOpeningRest) {
            hasOpeningRest = false;
            return restUntil(time + drawRestSec());
        }
        const pitch = ensemble.activity >= (spec.minActivity ?? 0) ? selectPitch(time) : null;
        if (!pitch) {
            return restUntil(time + RETRY_INTERVAL_SEC);
        }

        const { midiNote, latestReleaseTime = Infinity } = pitch;
        const releaseTime = Math.max(
            time + attackSec,
            Math.min(time + drawDurationSec(spec.holdSec), latestReleaseTime),
        );
        const releaseSec = drawDurationSec(spec.fadeSec);
        const endTime = releaseTime + releaseSec;
        const note = {
            layer,
            midiNote,
            startTime: time,
            strength: random.real(...spec.strength),
            pan: spec.pan,
            variant: random.real(0, 1),
            sustain: {
                attackSec,
                releaseSec,
                durationSec: endTime - time,
                finalStrength: random.real(...spec.strength),
                loopPosition: random.real(0, 1),
            },
        };
        if (midiNote !== null) {
            ensemble.heldNotes.add({ layer, midiNote, releaseTime, endTime });
        }

        // The next attack mirrors this release, which keeps the power of a crossfade constant.
        attackSec = releaseSec;
        return { note, nextTime: releaseTime + drawRestSec() };
    };
}
