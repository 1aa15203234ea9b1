import type { AudioNode, GainNode } from "react-native-audio-api";
import { type AudioEnvironment, createExplicitGain } from "@/audio/graph/audioEnvironment";
import { createLimiter, LIMITER_INPUT_RANGE } from "@/audio/graph/limiter";
import { createParamRamp, createRampedGain, SCHEDULING_LEAD_SEC } from "@/audio/graph/paramRamp";
import { type ControlValues, MAX_CONTROL_VALUE } from "@/audio/soundscape/mix";

/** The gains apply at tone 100, and negated at tone 0. */
const TILT_SHELVES = [
    { type: "lowshelf", frequencyHz: 220, gainDb: -4 },
    { type: "highshelf", frequencyHz: 1400, gainDb: 10 },
] as const;

const FADE_SEGMENT_COUNT = 12;

interface MasterChain {
    input: GainNode;
    setValues(values: Pick<ControlValues, "tone" | "width">, rampSec: number): void;
    fadeIn(durationSec: number): void;
    fadeOut(durationSec: number): void;
}

/** Width, tone, limiter and output fade, in that order. It starts faded out. */
export function createMasterChain(audio: AudioEnvironment, output: AudioNode): MasterChain {
    const { context } = audio;
    const input = createExplicitGain(audio);
    const stereoGain = createRampedGain(audio, 1);
    const midGain = createRampedGain(audio, 0, 1);
    const widthSum = createExplicitGain(audio, 1 / LIMITER_INPUT_RANGE);
    input.connect(stereoGain.node).connect(widthSum);
    input.connect(midGain.node).connect(widthSum);

    let lastNode: AudioNode = widthSum;
    const shelves = TILT_SHELVES.map(({ type, frequencyHz, gainDb }) => {
        const filter = context.createBiquadFilter();
        filter.type = type;
        filter.frequency.value = frequencyHz;
        lastNode = lastNode.connect(filter);
        return { gainDb, ramp: createParamRamp(context, filter.gain, 0) };
    });

    const fadeGain = createRampedGain(audio, 0);
    lastNode.connect(createLimiter(context)).connect(fadeGain.node).connect(output);

    return {
        input,

        setValues({ tone, width }, rampSec) {
            stereoGain.rampTo(width / MAX_CONTROL_VALUE, rampSec);
            midGain.rampTo(1 - width / MAX_CONTROL_VALUE, rampSec);
            for (const { gainDb, ramp } of shelves) {
                ramp.rampTo(gainDb * ((2 * tone) / MAX_CONTROL_VALUE - 1), rampSec);
            }
        },

        fadeIn: (durationSec) => fadeGain.rampTo(1, durationSec),

        // A linear fade is heard as a sudden drop at its end, so this one is quadratic.
        fadeOut(durationSec) {
            const startTime = context.currentTime + SCHEDULING_LEAD_SEC;
            const startGain = fadeGain.getValueAt(startTime);
            const breakpoints = Array.from({ length: FADE_SEGMENT_COUNT }, (_, index) => {
                const progress = (index + 1) / FADE_SEGMENT_COUNT;
                return { time: startTime + progress * durationSec, value: startGain * (1 - progress) ** 2 };
            });
            fadeGain.replaceFrom(startTime, breakpoints);
        },
    };
}
