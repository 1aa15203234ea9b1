import { spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { SAMPLE_RATE } from "@/audio/sampleRate";
import type { Signal } from "../dsp/signal";

interface Loudness {
    integratedLufs: number;
    maxMomentaryLufs: number;
}

const MAX_DECODE_SEC = 180;
const RAW_FORMAT = ["-f", "f32le", "-ar", String(SAMPLE_RATE), "-ac", "1"];

function runFfmpeg(commandArguments: string[], input?: Signal): Buffer {
    const result = spawnSync("ffmpeg", ["-v", "error", ...commandArguments], { input, maxBuffer: Infinity });
    if (result.error) {
        throw new Error(`ffmpeg did not run; check that it is on PATH (${result.error.message})`);
    }
    if (result.status !== 0) {
        throw new Error(`ffmpeg failed: ${result.stderr.toString().trim().split("\n").at(-1)}`);
    }
    return result.stdout;
}

/** Decodes the first MAX_DECODE_SEC of a file, mixed down to mono and resampled to SAMPLE_RATE. */
export function decodeAudioFile(filePath: string): Signal {
    const bytes = runFfmpeg(["-i", path.resolve(filePath), "-t", String(MAX_DECODE_SEC), ...RAW_FORMAT, "-"]);
    return new Float32Array(new Uint8Array(bytes).buffer);
}

export function encodeFlac(signal: Signal): Buffer {
    // ffmpeg writes the frame count into the FLAC header only if the output is seekable, which a pipe is not.
    const directory = mkdtempSync(path.join(tmpdir(), "slowlight-flac-"));
    const filePath = path.join(directory, "recording.flac");
    try {
        runFfmpeg(
            [...RAW_FORMAT, "-i", "-", "-sample_fmt", "s16", "-compression_level", "8", "-bitexact", filePath],
            signal,
        );
        return readFileSync(filePath);
    } finally {
        rmSync(directory, { recursive: true });
    }
}

/** EBU R 128 loudness. The padding completes the 400 ms window of a shorter signal. */
export function measureLoudness(signal: Signal): Loudness {
    const filters = "apad=whole_dur=0.5,ebur128=metadata=1,ametadata=print:file=-";
    const log = runFfmpeg([...RAW_FORMAT, "-i", "-", "-af", filters, "-f", "null", "-"], signal).toString();
    const parseValues = (pattern: RegExp): number[] => Array.from(log.matchAll(pattern), (match) => Number(match[1]));
    const integratedValues = parseValues(/r128\.I=(\S+)/g);
    return {
        integratedLufs: integratedValues[integratedValues.length - 1],
        maxMomentaryLufs: Math.max(...parseValues(/r128\.M=(\S+)/g)),
    };
}
