import { SAMPLE_RATE } from "@/audio/sampleRate";
import type { NoteContext } from "./context";
import { addDampedSine } from "./modal";
import { createDrift } from "./modulation";
import { addSignal, applyGain, getFrameCount, type Signal, TWO_PI } from "./signal";

interface PadSynthOptions {
    /** Index 0 is the fundamental. */
    harmonicGains: number[];
    /** Standard deviation of the Gaussian band around each harmonic. */
    bandwidthCents: number;
    /** Depth, 0..1, of each overtone's own slow swell. */
    swellDepth: number;
}

function renderBand({ random, durationSec }: NoteContext, centerHz: number, widthHz: number, gain: number): Signal {
    const output = new Float32Array(getFrameCount(durationSec));
    const binHz = SAMPLE_RATE / output.length;
    const widthBins = Math.max(1, widthHz / binHz);
    const peakGain = gain / Math.sqrt(widthBins * Math.sqrt(Math.PI));
    addDampedSine(output, centerHz, Math.sqrt(1 - gain * gain), Infinity, random.real(0, TWO_PI));
    for (let bin = 1; bin <= 2.5 * widthBins; bin++) {
        const binGain = peakGain * Math.exp(-0.5 * (bin / widthBins) ** 2);
        addDampedSine(output, centerHz - bin * binHz, binGain, Infinity, random.real(0, TWO_PI));
        addDampedSine(output, centerHz + bin * binHz, binGain, Infinity, random.real(0, TWO_PI));
    }
    return output;
}

/**
 * Paul Nasca's PADsynth: each harmonic is a band of sines with random phases, at multiples of the loop frequency.
 * Here the low harmonics also keep a steady carrier, because a narrow band alone fades out at intervals.
 */
export function renderPadSynth(context: NoteContext, options: PadSynthOptions): Signal {
    const output = new Float32Array(getFrameCount(context.durationSec));
    for (const [index, gain] of options.harmonicGains.entries()) {
        if (gain === 0) {
            continue;
        }
        const centerHz = context.frequencyHz * (index + 1);
        const widthHz = centerHz * (2 ** (options.bandwidthCents / 1200) - 1);
        const band = renderBand(context, centerHz, widthHz, Math.min(0.9, 0.22 * (index + 1)));
        const getSwell = createDrift(context.random, context.durationSec, 0.55);
        const swellDepth = index === 0 ? 0 : options.swellDepth;
        const partial = applyGain(band, (timeSec) => 1 + swellDepth * getSwell(timeSec));
        addSignal(output, partial, 0, gain);
    }
    return output;
}
