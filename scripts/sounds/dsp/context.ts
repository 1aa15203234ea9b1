import type { Random } from "@/utils/random";

/** The inputs of one recording's synthesis. */
export interface RenderContext {
    random: Random;
    durationSec: number;
}

export interface NoteContext extends RenderContext {
    /** Completes an integer number of cycles in `durationSec`, so every harmonic loops. */
    frequencyHz: number;
}
