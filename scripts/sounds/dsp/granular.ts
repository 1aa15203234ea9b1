import type { Random } from "@/utils/random";
import { addSignal, applyFades, getDurationSec, renderSignal, type Signal } from "./signal";

interface CloudOptions {
    /** An integer, so that the grains stay on the harmonics of the source and need no interpolation. */
    playbackRate: number;
    grainSec: number;
    grainRateHz: number;
}

/** A loop of windowed grains read from random offsets of the `source` loop. */
export function renderGrainCloud(random: Random, source: Signal, options: CloudOptions): Signal {
    const output = new Float32Array(source.length);
    const grainCount = Math.round(options.grainRateHz * getDurationSec(source));
    for (let index = 0; index < grainCount; index++) {
        const sourceFrame = random.integer(0, source.length - 1);
        const grainSec = options.grainSec * random.real(0.6, 1.4);
        const excerpt = renderSignal(
            grainSec,
            (_, frame) => source[(sourceFrame + frame * options.playbackRate) % source.length],
        );
        const grain = applyFades(excerpt, 0.35 * grainSec, 0.65 * grainSec);
        const startFrame = Math.floor(((index + random.real(0, 1)) / grainCount) * output.length);
        const gain = random.real(0.3, 1);
        addSignal(output, grain, startFrame, gain);
        // The part past the end wraps to the start.
        addSignal(output, grain.subarray(output.length - startFrame), 0, gain);
    }
    return output;
}
