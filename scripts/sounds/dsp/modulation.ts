import type { Random } from "@/utils/random";
import type { Curve } from "./signal";

function interpolateSmoothly(start: number, end: number, fraction: number): number {
    return start + (end - start) * fraction * fraction * (3 - 2 * fraction);
}

/**
 * Smooth random motion within about -1..1 that reaches a new value `rateHz` times a second.
 * It repeats every `periodSec` and has zero mean, so a loop stays periodic when it modulates gain or frequency.
 */
export function createDrift(random: Random, periodSec: number, rateHz: number): Curve {
    const knotCount = Math.max(3, Math.round(periodSec * rateHz));
    const knots = Array.from({ length: knotCount }, () => random.real(-1, 1));
    const mean = knots.reduce((sum, knot) => sum + knot) / knotCount;
    const offset = random.real(0, 1);
    return (timeSec) => {
        const position = (timeSec / periodSec) * knotCount + offset;
        const index = Math.floor(position);
        return interpolateSmoothly(knots[index % knotCount], knots[(index + 1) % knotCount], position - index) - mean;
    };
}

/** Rises smoothly from 0 at `startSec` to 1 at `peakSec` and returns to 0 at `endSec`. */
export function createSwell(startSec: number, peakSec: number, endSec: number): Curve {
    return (timeSec) => {
        const rise = (timeSec - startSec) / (peakSec - startSec);
        const fall = (endSec - timeSec) / (endSec - peakSec);
        return interpolateSmoothly(0, 1, Math.max(0, Math.min(rise, fall)));
    };
}

/** Every octave between `minimum` and `maximum` is equally likely. */
export function sampleLogUniform(random: Random, minimum: number, maximum: number): number {
    return minimum * (maximum / minimum) ** random.real(0, 1);
}
