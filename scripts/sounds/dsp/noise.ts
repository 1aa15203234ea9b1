import type { Random } from "@/utils/random";
import { limitBand } from "./filters";
import { type Curve, renderSignal, type Signal } from "./signal";

/** Pink noise from `lowHz` to `highHz`. The coefficients are Paul Kellet's three-pole fit to -3 dB per octave. */
export function renderNoise(
    random: Random,
    durationSec: number,
    lowHz: number | Curve,
    highHz: number | Curve,
): Signal {
    let low = 0;
    let middle = 0;
    let high = 0;
    const pinkNoise = renderSignal(durationSec, () => {
        const white = random.int32() / 2 ** 31;
        low = 0.99765 * low + 0.099046 * white;
        middle = 0.963 * middle + 0.2965164 * white;
        high = 0.57 * high + 1.0526913 * white;
        return low + middle + high + 0.1848 * white;
    });
    return limitBand(pinkNoise, lowHz, highHz);
}
