import type { DecodedBank } from "@/audio/graph/decodedBank";
import { createSoundscapeEngine } from "@/audio/soundscape/engine";
import type { Mix } from "@/audio/soundscape/mix";
import { STANDARD_REFERENCE_HZ } from "@/music/pitch";
import type { GraphBuilder } from "./renderer";

/** The app's engine, playing mix from time 0. */
export function createSoundscapeGraph(bank: DecodedBank, mix: Mix, seed: number): GraphBuilder {
    return (audio) => {
        const output = audio.context.destination;
        const engine = createSoundscapeEngine({ audio, bank, output, seed, mix, referenceHz: STANDARD_REFERENCE_HZ });
        engine.start();
        return engine.tick;
    };
}
