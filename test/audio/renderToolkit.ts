import { createToolkitEngine, type ToolkitEngine, type ToolkitSounds } from "@/audio/toolkit/toolkitEngine";
import { loadTestBank } from "./loadTestBank";
import { renderSource } from "./renderSource";

type TestToolkit = ToolkitEngine & ToolkitSounds;

/** Renders the connected toolkit engine with the bundled bank, and returns the left channel. */
export async function renderToolkit(
    durationSec: number,
    actions: Record<number, (toolkit: TestToolkit) => void>,
): Promise<Float32Array> {
    const bank = await loadTestBank();
    const { left } = await renderSource<TestToolkit>({
        durationSec,
        actions,
        createSource(audio, output) {
            const engine = createToolkitEngine({ audio, bank, output });
            engine.connect();
            return { ...engine, ...engine.sounds };
        },
    });
    return left;
}
