import type { AudioNode, BaseAudioContext, GainNode } from "react-native-audio-api";
import { type AudioEnvironment, createExplicitGain } from "@/audio/graph/audioEnvironment";
import { createParamRamp, createRampedGain, SCHEDULING_LEAD_SEC } from "@/audio/graph/paramRamp";
import { type ControlValues, MAX_CONTROL_VALUE } from "@/audio/soundscape/mix";

/** The gains apply at tone 100, and negated at tone 0. */
const TILT_SHELVES = [
    { type: "lowshelf", frequencyHz: 220, gainDb: -4 },
    { type: "highshelf", frequencyHz: 1400, gainDb: 10 },
] as const;

/** A wave shaper's curve spans inputs from -1 to 1, so the signal is scaled down by this factor first. */
const LIMITER_INPUT_RANGE = 2;
const LIMITER_KNEE = 0.55;
/** -2 dBFS, which leaves 1 dB for peaks between samples. */
const LIMITER_CEILING = 0.79;
/** Odd, so that silence maps to exactly 0. */
const LIMITER_POINT_COUNT = 4097;

const FADE_SEGMENT_COUNT = 12;

export interface MasterChain {
    input: GainNode;
    setValues(values: Pick<ControlValues, "tone" | "width">, rampSec: number): void;
    fadeIn(durationSec: number): void;
    fadeOut(durationSec: number): void;
    disconnect(): void;
}

/** Linear up to the knee, then saturating toward the ceiling. The native engine has no compressor. */
function createLimiter(context: BaseAudioContext): AudioNode {
    const saturationRange = LIMITER_CEILING - LIMITER_KNEE;
    const limiter = context.createWaveShaper();
    limiter.curve = new Float32Array(LIMITER_POINT_COUNT).map((_, index) => {
        const input = LIMITER_INPUT_RANGE * ((2 * index) / (LIMITER_POINT_COUNT - 1) - 1);
        const excess = Math.abs(input) - LIMITER_KNEE;
        const saturated = LIMITER_KNEE + saturationRange * Math.tanh(excess / saturationRange);
        return excess <= 0 ? input : Math.sign(input) * saturated;
    });
    return limiter;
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

        disconnect: () => fadeGain.node.disconnect(),
    };
}
