import { applyFilter } from "./filters";
import type { Signal } from "./signal";

/** Runs `process` over two passes of `loop` and keeps the second, so filter and reverb tails wrap to the start. */
export function processLoop(loop: Signal, process: (signal: Signal) => Signal): Signal {
    const repeated = new Float32Array(2 * loop.length);
    repeated.set(loop);
    repeated.set(loop, loop.length);
    return process(repeated).slice(loop.length);
}

function smoothPower(power: Signal): Signal {
    return processLoop(power, (signal) => applyFilter(signal, "lowpass", 1.5, 0.5));
}

/** Removes most slow level changes, which would reveal the loop's period. Changes of timbre remain. */
export function levelLoop(loop: Signal): Signal {
    // Filtering forward and then backward cancels the filter's delay.
    const power = smoothPower(smoothPower(loop.map((sample) => sample * sample)).reverse()).reverse();
    return loop.map((sample, frame) => sample * power[frame] ** -0.4);
}

/**
 * Makes a loop by fading the last `overlapFrameCount` frames into the first ones, which shortens `signal` by as many.
 * `correlation` is that of the two ends: 0 for noise and 1 for a steady tone in phase.
 */
export function crossfadeEnds(signal: Signal, overlapFrameCount: number, correlation: number): Signal {
    const loop = signal.slice(0, -overlapFrameCount);
    for (let frame = 0; frame < overlapFrameCount; frame++) {
        const angle = (Math.PI / 2) * (frame / overlapFrameCount);
        // An equal-power crossfade raises the level of correlated signals by up to 3 dB.
        const gain = 1 / Math.sqrt(1 + correlation * Math.sin(2 * angle));
        loop[frame] = gain * (Math.sin(angle) * signal[frame] + Math.cos(angle) * signal[loop.length + frame]);
    }
    return loop;
}
