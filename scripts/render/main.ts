import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { createWavHeader, encodePcm24, type StereoBlock } from "@/audio/wav/wavFormat";
import { loadNativeAudio, loadNativeBank, renderNative } from "./nativeAudio";
import { parseRenderOptions, type RenderOptions } from "./renderOptions";
import { loadWebAudioBank, renderWebAudio } from "./renderWebAudio";
import { createSoundscapeGraph } from "./soundscapeGraph";

async function renderMix({ mix, seed, durationSec, nativeAudioDirectory }: RenderOptions): Promise<StereoBlock> {
    if (nativeAudioDirectory === undefined) {
        return renderWebAudio(durationSec, createSoundscapeGraph(await loadWebAudioBank(), mix, seed));
    }
    const nativeAudio = loadNativeAudio(nativeAudioDirectory);
    return renderNative(nativeAudio, durationSec, createSoundscapeGraph(await loadNativeBank(nativeAudio), mix, seed));
}

async function main(): Promise<void> {
    const options = parseRenderOptions(process.argv.slice(2));
    await mkdir(path.dirname(options.outputPath), { recursive: true });
    const samples = await renderMix(options);
    await writeFile(options.outputPath, [createWavHeader(samples.left.length), encodePcm24(samples)]);
    console.log(`Rendered ${options.durationSec} s to ${options.outputPath}`);
}

main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
