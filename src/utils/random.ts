// random-js stays on version 1, because version 2 requires Node's crypto module, which a phone bundle cannot resolve.
import Random from "random-js";

export type { Random };

/** Equal seed lists give equal sequences. Add a seed, such as a layer index, to derive an independent stream. */
export function createSeededRandom(...seeds: number[]): Random {
    return new Random(Random.engines.mt19937().seedWithArray(seeds));
}
