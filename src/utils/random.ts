import { MersenneTwister19937, Random } from "random-js";

export type { Random };

/** Equal seed lists give equal sequences. Add a seed, such as a layer index, to derive an independent stream. */
export function createSeededRandom(...seeds: number[]): Random {
    return new Random(MersenneTwister19937.seedWithArray(seeds));
}
