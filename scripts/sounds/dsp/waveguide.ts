import { SAMPLE_RATE } from "@/audio/sampleRate";
import { type Signal, TWO_PI } from "./signal";

interface StringOptions {
    frequencyHz: number;
    /** Time for the lowest partials to fall by 60 dB. */
    decaySec: number;
    /** Time for the loss filter alone to lower a partial at TREBLE_HZ by 60 dB. */
    trebleDecaySec: number;
}

const TREBLE_HZ = 2000;

/** A one-pole low-pass with pole p loses p / (1 - p)² · ω² / 2 nepers per round trip; this solves for p. */
function getLossPole({ frequencyHz, trebleDecaySec }: StringOptions): number {
    const lossNepers = Math.log(1000) / (trebleDecaySec * frequencyHz);
    const curvature = (2 * lossNepers) / ((TWO_PI * TREBLE_HZ) / SAMPLE_RATE) ** 2;
    return (2 * curvature + 1 - Math.sqrt(4 * curvature + 1)) / (2 * curvature);
}

/** Drives a digital waveguide string: a delay line, a loss filter and an all-pass filter for the fractional delay. */
export function exciteString(excitation: Signal, options: StringOptions): Signal {
    const pole = getLossPole(options);
    const omega = (TWO_PI * options.frequencyHz) / SAMPLE_RATE;
    const lossDelayFrames = Math.atan2(pole * Math.sin(omega), 1 - pole * Math.cos(omega)) / omega;
    const delayFrames = SAMPLE_RATE / options.frequencyHz - lossDelayFrames;
    const integerDelayFrames = Math.floor(delayFrames - 0.5);
    const fractionalDelayFrames = delayFrames - integerDelayFrames;
    const allpassCoefficient = (1 - fractionalDelayFrames) / (1 + fractionalDelayFrames);
    const loopGain = 10 ** (-3 / (options.decaySec * options.frequencyHz));

    const output = new Float32Array(excitation.length);
    let lossOutput = 0;
    let allpassOutput = 0;
    for (let frame = 0; frame < output.length; frame++) {
        const delayed = frame < integerDelayFrames ? 0 : output[frame - integerDelayFrames];
        const previousLossOutput = lossOutput;
        lossOutput = (1 - pole) * delayed + pole * lossOutput;
        allpassOutput = allpassCoefficient * (lossOutput - allpassOutput) + previousLossOutput;
        output[frame] = excitation[frame] + loopGain * allpassOutput;
    }
    return output;
}
