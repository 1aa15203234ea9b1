import { execFileSync } from "node:child_process";
import { rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { SAMPLE_RATE } from "@/audio/sampleRate";
import { PITCHED_LAYER_IDS } from "@/audio/soundscape/mix";
import { formatKeyName } from "@/music/spelling";
import { loadWebAudioBank } from "../../../scripts/render/renderWebAudio";
import { crossfadeEnds } from "../../../scripts/sounds/dsp/loop";
import { applyGain, measurePeak, type Signal } from "../../../scripts/sounds/dsp/signal";
import vaultItems from "../data/vault.json";
import { renderSegments, runFfmpeg } from "./audio";
import { prepareMediaPath, withTemporaryDirectory } from "./files";
import { createSoloMix } from "./mixes";

const LOOP_DURATION_SEC = 4;
const CROSSFADE_SEC = 1;
const PEAK_AMPLITUDE = 0.5;

function createLoop(signal: Signal): Signal {
    const loop = crossfadeEnds(signal, CROSSFADE_SEC * SAMPLE_RATE, 0);
    return applyGain(loop, PEAK_AMPLITUDE / measurePeak(loop));
}

export async function writeSamplePacks(): Promise<void> {
    const bank = await loadWebAudioBank();
    for (const pack of vaultItems.filter((item) => item.loops !== undefined)) {
        await withTemporaryDirectory(async (directory) => {
            for (const [index, { name, preset, controls }] of pack.loops.entries()) {
                const mix = createSoloMix(preset, { ...controls, width: 0 });
                const { left } = await renderSegments(
                    bank,
                    [{ mix, durationSec: LOOP_DURATION_SEC + CROSSFADE_SEC }],
                    index,
                );
                const loop = createLoop(left);
                const isPitched = PITCHED_LAYER_IDS.some((layer) => layer in controls);
                const fileName = isPitched ? `${name} (${formatKeyName(mix)}).wav` : `${name}.wav`;
                runFfmpeg({ left: loop, right: loop }, ["-ac", "1", path.join(directory, fileName)]);
            }
            await writeFile(path.join(directory, "Read me.txt"), `${[pack.title, ...pack.description].join("\n\n")}\n`);

            const outputPath = prepareMediaPath("vault", pack.fileName);
            // zip adds to an existing archive.
            await rm(outputPath, { force: true });
            execFileSync("zip", ["-9", "--junk-paths", "--recurse-paths", outputPath, directory]);
        });
    }
}
