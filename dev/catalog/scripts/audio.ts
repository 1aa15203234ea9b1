import { execFileSync } from "node:child_process";
import type { DecodedBank } from "@/audio/graph/decodedBank";
import { SAMPLE_RATE } from "@/audio/sampleRate";
import { createSoundscapeEngine } from "@/audio/soundscape/engine";
import type { Mix } from "@/audio/soundscape/mix";
import { createWavHeader, encodePcm24, type StereoBlock } from "@/audio/wav/wavFormat";
import { STANDARD_REFERENCE_HZ } from "@/music/pitch";
import { renderWebAudio } from "../../../scripts/render/renderWebAudio";

/** Rendered and discarded, so that the audio starts after the engine's fade-in. */
const PREROLL_SEC = 10;

export interface Segment {
    mix: Mix;
    durationSec: number;
}

/** Renders one continuous performance in which each segment's mix replaces the one before. */
export async function renderSegments(bank: DecodedBank, segments: Segment[], seed: number): Promise<StereoBlock> {
    let endSec = PREROLL_SEC;
    const pendingChanges = segments.map(({ mix, durationSec }) => {
        endSec += durationSec;
        return { mix, startSec: endSec - durationSec };
    });
    const { left, right } = await renderWebAudio(endSec, (audio) => {
        const { context } = audio;
        const options = { audio, bank, seed, output: context.destination, referenceHz: STANDARD_REFERENCE_HZ };
        const engine = createSoundscapeEngine({ ...options, mix: segments[0].mix });
        engine.start();
        return () => {
            const [nextChange] = pendingChanges;
            if (nextChange && nextChange.startSec <= context.currentTime) {
                engine.setMix(nextChange.mix);
                pendingChanges.shift();
            }
            engine.tick();
        };
    });
    return { left: left.subarray(PREROLL_SEC * SAMPLE_RATE), right: right.subarray(PREROLL_SEC * SAMPLE_RATE) };
}

/** Runs ffmpeg with audio as its first input. */
export function runFfmpeg(audio: StereoBlock, args: string[]): void {
    const input = Buffer.concat([createWavHeader(audio.left.length), encodePcm24(audio)]);
    execFileSync("ffmpeg", ["-y", "-loglevel", "error", "-i", "pipe:", ...args], { input });
}

/** The fades that the server gives a preview. */
export function createFadeFilter(durationSec: number): string {
    return `afade=t=in:d=1,afade=t=out:d=3:st=${durationSec - 3}`;
}
