import { SAMPLE_RATE } from "@/audio/sampleRate";
import { convertDecibelsToGain } from "@/utils/math";

/** Mono samples at SAMPLE_RATE. */
export type Signal = Float32Array;

/** A parameter that varies over time. */
export type Curve = (timeSec: number) => number;

/** A part of a mix and its RMS level there. */
export type Stem = [signal: Signal, levelDb: number];

export const TWO_PI = 2 * Math.PI;

export function getFrameCount(durationSec: number): number {
    return Math.round(durationSec * SAMPLE_RATE);
}

export function getDurationSec(signal: Signal): number {
    return signal.length / SAMPLE_RATE;
}

export function evaluateParameter(parameter: number | Curve, timeSec: number): number {
    return typeof parameter === "number" ? parameter : parameter(timeSec);
}

export function renderSignal(durationSec: number, getSample: (timeSec: number, frame: number) => number): Signal {
    const output = new Float32Array(getFrameCount(durationSec));
    for (let frame = 0; frame < output.length; frame++) {
        output[frame] = getSample(frame / SAMPLE_RATE, frame);
    }
    return output;
}

export function renderSine(durationSec: number, getFrequencyHz: Curve): Signal {
    let phase = 0;
    return renderSignal(durationSec, (timeSec) => {
        phase += (TWO_PI * getFrequencyHz(timeSec)) / SAMPLE_RATE;
        return Math.sin(phase);
    });
}

export function applyGain(signal: Signal, gain: number | Curve): Signal {
    return renderSignal(getDurationSec(signal), (timeSec, frame) => signal[frame] * evaluateParameter(gain, timeSec));
}

/** Raised-cosine fades. The first and last samples become exactly 0. */
export function applyFades(signal: Signal, fadeInSec: number, fadeOutSec: number): Signal {
    const output = signal.slice();
    for (const fadeFrameCount of [getFrameCount(fadeInSec), getFrameCount(fadeOutSec)]) {
        for (let frame = 0; frame < fadeFrameCount; frame++) {
            output[frame] *= 0.5 - 0.5 * Math.cos((Math.PI * frame) / fadeFrameCount);
        }
        output.reverse();
    }
    return output;
}

/** Adds `source` to `target` in place, dropping the frames past the end of `target`. */
export function addSignal(target: Signal, source: Signal, startFrame: number, gain: number): void {
    const frameCount = Math.min(source.length, target.length - startFrame);
    for (let frame = 0; frame < frameCount; frame++) {
        target[startFrame + frame] += gain * source[frame];
    }
}

export function measurePeak(signal: Signal): number {
    return signal.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function measureRms(signal: Signal): number {
    return Math.sqrt(signal.reduce((energy, sample) => energy + sample * sample, 0) / signal.length);
}

/** RMS of each complete block of `blockSec`. */
export function measureEnvelope(signal: Signal, blockSec: number): number[] {
    const blockSize = getFrameCount(blockSec);
    return Array.from({ length: Math.floor(signal.length / blockSize) }, (_, index) =>
        measureRms(signal.subarray(index * blockSize, (index + 1) * blockSize)),
    );
}

/** Sums stems of equal length, each scaled to its RMS level, so a balance holds whatever a stem's own gain is. */
export function mixStems(...stems: Stem[]): Signal {
    const output = new Float32Array(stems[0][0].length);
    for (const [signal, levelDb] of stems) {
        addSignal(output, signal, 0, convertDecibelsToGain(levelDb) / measureRms(signal));
    }
    return output;
}

/** Soft-clips so that no sample exceeds the input's RMS level by more than `ceilingDb`. */
export function softClip(signal: Signal, ceilingDb: number): Signal {
    const ceiling = measureRms(signal) * convertDecibelsToGain(ceilingDb);
    return signal.map((sample) => ceiling * Math.tanh(sample / ceiling));
}
