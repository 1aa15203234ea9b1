import { SAMPLE_RATE } from "@/audio/sampleRate";
import type { NoteContext, RenderContext } from "./context";
import { sampleLogUniform } from "./modulation";
import { applyFades, getFrameCount, type Signal, TWO_PI } from "./signal";
import { getLowpassGain } from "./spectrum";

/** One vibration mode of a struck object. */
export interface Mode {
    /** Frequency relative to the fundamental. */
    ratio: number;
    gain: number;
    /** Time to fall by 60 dB, relative to the recording's duration. */
    decayRatio: number;
    /** Splits the mode into a doublet that beats at about this rate, as in a slightly asymmetric bell. */
    beatHz?: number;
}

/** Adds in place a sine that falls by 60 dB in `decaySec`. */
export function addDampedSine(output: Signal, frequencyHz: number, gain: number, decaySec: number, phase = 0): void {
    const phaseStep = (TWO_PI * frequencyHz) / SAMPLE_RATE;
    const radius = 10 ** (-3 / (decaySec * SAMPLE_RATE));
    const coefficient = 2 * radius * Math.cos(phaseStep);
    const frameCount = Math.min(output.length, getFrameCount(2 * decaySec));
    let current = gain * Math.sin(phase);
    let previous = (gain * Math.sin(phase - phaseStep)) / radius;
    for (let frame = 0; frame < frameCount; frame++) {
        output[frame] += current;
        const next = coefficient * current - radius * radius * previous;
        previous = current;
        current = next;
    }
}

/** Strikes `modes` with a mallet whose softness removes the energy above `malletCutoffHz`. */
export function renderModes(context: NoteContext, modes: Mode[], malletCutoffHz: number): Signal {
    const output = new Float32Array(getFrameCount(context.durationSec));
    for (const { ratio, gain, decayRatio, beatHz = 0 } of modes) {
        const modeHz = context.frequencyHz * ratio;
        const modeGain = gain * getLowpassGain(modeHz, malletCutoffHz);
        const decaySec = decayRatio * context.durationSec;
        const splitHz = beatHz * context.random.real(0.8, 1.25);
        // Unequal gains keep the beat shallow. The offsets keep the doublet's power centered on modeHz.
        addDampedSine(output, modeHz - 0.1 * splitHz, 0.75 * modeGain, decaySec);
        addDampedSine(output, modeHz + 0.9 * splitHz, 0.25 * modeGain, decaySec);
    }
    return output;
}

/** The unpitched impulse response of a wooden body: many heavily damped modes from `lowHz` to `highHz`. */
export function renderImpact(context: RenderContext, lowHz: number, highHz: number, decaySec: number): Signal {
    const output = new Float32Array(getFrameCount(context.durationSec));
    for (let index = 0; index < 48; index++) {
        const modeHz = sampleLogUniform(context.random, lowHz, highHz);
        addDampedSine(output, modeHz, 1, decaySec * Math.sqrt(lowHz / modeHz), context.random.real(0, TWO_PI));
    }
    return applyFades(output, 0.003, 0.003);
}
