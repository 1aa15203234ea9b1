import type { Line, LineContext } from "@/audio/soundscape/composition/line";

const STEP_BEATS = 0.5;

/** One bar of eighth notes. */
const STEP_STRENGTHS = [1, 0.28, 0.62, 0.34, 0.8, 0.28, 0.62, 0.38];

/** Every beat plays. An offbeat plays with the probability by which activity exceeds this. */
const OFFBEAT_MIN_ACTIVITY = 0.4;
const MAX_OFFBEAT_PAN = 0.6;

/** Their recordings already subdivide the beat. */
const TWO_STROKE_INSTRUMENT_IDS = ["heartbeat"];

export function createPulseLines({ layer, instrumentId, ensemble, random }: LineContext): Line[] {
    const { beatClock } = ensemble;
    const hasOffbeats = !TWO_STROKE_INSTRUMENT_IDS.includes(instrumentId);

    const line: Line = (time) => {
        const stepIndex = beatClock.getStepIndex(time, STEP_BEATS);
        const nextTime = beatClock.getStepTime(stepIndex + 1, STEP_BEATS);
        const isOffbeat = stepIndex % 2 === 1;
        if (isOffbeat && !(hasOffbeats && random.bool(ensemble.activity - OFFBEAT_MIN_ACTIVITY))) {
            return { note: null, nextTime };
        }
        const note = {
            layer,
            startTime: time,
            midiNote: null,
            strength: STEP_STRENGTHS[stepIndex % STEP_STRENGTHS.length] * random.real(0.85, 1),
            pan: isOffbeat ? random.real(-MAX_OFFBEAT_PAN, MAX_OFFBEAT_PAN) : 0,
            variant: random.real(0, 1),
            sustain: null,
        };
        return { note, nextTime };
    };
    return [line];
}
