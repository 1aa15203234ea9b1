import { createSoundscapeEngine, type SoundscapeEngine, type SoundscapeEngineOptions } from "@/audio/soundscape/engine";
import type { Mix } from "@/audio/soundscape/mix";
import type { StereoBlock } from "@/audio/wav/wavFormat";
import { STANDARD_REFERENCE_HZ } from "@/music/pitch";
import { loadTestBank } from "./loadTestBank";
import { renderSource } from "./renderSource";

/** Renders the engine with the bundled bank, started at time 0. actions is keyed by time in seconds. */
export async function renderSoundscape(
    mix: Mix,
    durationSec: number,
    actions: Record<number, (engine: SoundscapeEngine) => void> = {},
    options: Partial<SoundscapeEngineOptions> = {},
): Promise<StereoBlock> {
    const settings = { bank: await loadTestBank(), mix, seed: 1, referenceHz: STANDARD_REFERENCE_HZ, ...options };
    return renderSource({
        durationSec,
        actions,
        createSource(audio, output) {
            const engine = createSoundscapeEngine({ audio, output, ...settings });
            engine.start();
            return engine;
        },
    });
}
