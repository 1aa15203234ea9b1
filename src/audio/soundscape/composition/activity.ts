import { MAX_CONTROL_VALUE } from "@/audio/soundscape/mix";
import { clamp } from "@/utils/math";
import type { Random } from "@/utils/random";

/** The periods are coprime, so their sum repeats only after 19 hours. */
const SWELLS = [
    { periodSec: 167, depth: 0.08 },
    { periodSec: 419, depth: 0.11 },
];

/** Returns a function that maps density to activity from 0 to 1, adding swells that last minutes. */
export function createActivityCurve(random: Random): (density: number, time: number) => number {
    const phases = SWELLS.map(() => random.real(0, 2 * Math.PI));
    return (density, time) => {
        const swell = SWELLS.reduce(
            (sum, { periodSec, depth }, index) =>
                sum + depth * Math.sin(phases[index] + (2 * Math.PI * time) / periodSec),
            0,
        );
        return clamp(density / MAX_CONTROL_VALUE + swell, 0, 1);
    };
}
