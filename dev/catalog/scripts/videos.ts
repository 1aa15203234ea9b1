import path from "node:path";
import type { Page } from "@playwright/test";
import type { DecodedBank } from "@/audio/graph/decodedBank";
import { LAYER_IDS } from "@/audio/soundscape/mix";
import { LAYER_COLORS } from "@/theme/colors";
import { loadWebAudioBank } from "../../../scripts/render/renderWebAudio";
import vaultItems from "../data/vault.json";
import videos from "../data/videos.json";
import { createFadeFilter, renderSegments, runFfmpeg } from "./audio";
import { createCoverHtml, withPage, writeJpeg } from "./browser";
import { prepareMediaPath, withTemporaryDirectory } from "./files";
import { type ControlOverrides, createSoloMix } from "./mixes";

const FRAME_SIZE = { width: 960, height: 540 };
const FRAME_RATE = 12;
const WAVEFORM_FILTER = `showwaves=s=1000x160:r=${FRAME_RATE}:mode=line:draw=full:colors=white@0.6,scale=500:80`;
const VIDEO_ENCODER_ARGS = ["-codec:v", "libx264", "-crf", "29", "-g", "360", "-pix_fmt", "yuv420p"];
const AUDIO_ENCODER_ARGS = ["-codec:a", "aac", "-b:a", "64k", "-ar", "32000"];

interface Scene {
    heading: string;
    caption: string;
    durationSec: number;
    controls: ControlOverrides;
}

interface VideoScript {
    title: string;
    cover: string;
    preset: string;
    scenes: Scene[];
}

function createSceneHtml({ title, cover, scenes }: VideoScript, sceneIndex: number): string {
    const { heading, caption, controls } = scenes[sceneIndex];
    const faders = LAYER_IDS.map((layer) => {
        const level = controls[layer] ?? 0;
        const style = `--color: ${LAYER_COLORS[layer]}; --level: ${level}%`;
        return `<li class="${level === 0 ? "muted" : ""}" style="${style}"><span>${layer}</span><span>${level}</span></li>`;
    });
    return `<div class="scene">
        ${createCoverHtml(cover)}
        <section><small>${title} · ${sceneIndex + 1} of ${scenes.length}</small><h1>${heading}</h1><p>${caption}</p></section>
        <ul>${faders.join("")}</ul>
    </div>`;
}

/** Input 0 is the audio, and each further input is the still frame of one scene. The audio's waveform is overlaid. */
function createFilterGraph(scenes: Scene[]): string {
    const totalDurationSec = scenes.reduce((sum, scene) => sum + scene.durationSec, 0);
    return [
        ...scenes.map(
            ({ durationSec }, index) =>
                `[${index + 1}]format=yuv420p,loop=${durationSec * FRAME_RATE - 1}:1,setpts=N/${FRAME_RATE}/TB[scene${index}]`,
        ),
        `${scenes.map((_, index) => `[scene${index}]`).join("")}concat=n=${scenes.length}[scenes]`,
        // A scene with few layers is much quieter than a whole preset.
        `[0]volume=5dB,alimiter=limit=0.85:level=0,${createFadeFilter(totalDurationSec)},asplit[audio][scope]`,
        `[scope]pan=mono|c0=c0,lowpass=300,lowpass=300,volume=3.5,${WAVEFORM_FILTER}[waveform]`,
        "[scenes][waveform]overlay=56:404:shortest=1[video]",
    ].join(";");
}

async function writeVideo(page: Page, bank: DecodedBank, script: VideoScript, outputPath: string): Promise<void> {
    const segments = script.scenes.map(({ controls, durationSec }) => ({
        mix: createSoloMix(script.preset, { ...controls, density: 66 }),
        durationSec,
    }));
    await withTemporaryDirectory(async (directory) => {
        const framePaths = script.scenes.map((_, index) => path.join(directory, `${index}.jpg`));
        for (const [index, framePath] of framePaths.entries()) {
            await writeJpeg(page, createSceneHtml(script, index), FRAME_SIZE, framePath);
        }
        runFfmpeg(await renderSegments(bank, segments, 1), [
            ...framePaths.flatMap((framePath) => ["-framerate", String(FRAME_RATE), "-i", framePath]),
            ...["-filter_complex", createFilterGraph(script.scenes), "-map", "[video]", "-map", "[audio]"],
            ...[...VIDEO_ENCODER_ARGS, ...AUDIO_ENCODER_ARGS, "-movflags", "+faststart", outputPath],
        ]);
    });
}

export async function writeVideos(): Promise<void> {
    const bank = await loadWebAudioBank();
    await withPage(async (page) => {
        for (const video of videos) {
            await writeVideo(page, bank, video, prepareMediaPath("videos", `${video.slug}.mp4`));
        }
        for (const tutorial of vaultItems.filter((item) => item.scenes !== undefined)) {
            await writeVideo(page, bank, tutorial, prepareMediaPath("vault", tutorial.fileName));
        }
    });
}
