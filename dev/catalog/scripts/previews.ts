import { loadWebAudioBank } from "../../../scripts/render/renderWebAudio";
import releases from "../data/releases.json";
import { createFadeFilter, renderSegments, runFfmpeg } from "./audio";
import { prepareMediaPath } from "./files";
import { createMix } from "./mixes";

const PREVIEW_DURATION_SEC = 30;

/** Half the server's bit rate, which keeps forty previews near 12 MB in the repository. */
const ENCODER_ARGS = ["-codec:a", "libmp3lame", "-abr", "1", "-b:a", "80k", "-ar", "32000"];

export async function writePreviews(): Promise<void> {
    const bank = await loadWebAudioBank();
    for (const { slug, tracks } of releases) {
        for (const [index, track] of tracks.entries()) {
            const segment = { mix: createMix(slug, track.controls), durationSec: PREVIEW_DURATION_SEC };
            const audio = await renderSegments(bank, [segment], index + 1);
            const outputPath = prepareMediaPath("previews", `${slug}-${index + 1}.mp3`);
            runFfmpeg(audio, ["-filter:a", createFadeFilter(PREVIEW_DURATION_SEC), ...ENCODER_ARGS, outputPath]);
        }
    }
}
