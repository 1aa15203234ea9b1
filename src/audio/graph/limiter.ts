import type { AudioNode, BaseAudioContext } from "react-native-audio-api";

/** A wave shaper's curve spans inputs from -1 to 1, so the caller divides the limiter's input by this factor. */
export const LIMITER_INPUT_RANGE = 2;
const LIMITER_KNEE = 0.55;
/** -2 dBFS, which leaves 1 dB for peaks between samples. */
const LIMITER_CEILING = 0.79;
/** Odd, so that silence maps to exactly 0. */
const LIMITER_POINT_COUNT = 4097;

/** Linear up to the knee, then saturating toward the ceiling. The native engine has no compressor. */
export function createLimiter(context: BaseAudioContext): AudioNode {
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
