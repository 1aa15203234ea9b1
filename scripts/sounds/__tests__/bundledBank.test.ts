import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { OfflineAudioContext } from "node-web-audio-api";
import { INSTRUMENTS } from "@/audio/bank/manifest";
import { SAMPLE_RATE } from "@/audio/sampleRate";
import { isPitchedLayer, LAYER_IDS } from "@/audio/soundscape/mix";
import { RECORDING_KINDS } from "../bank/layers";
import { BANK_DIRECTORY } from "../bank/storage";
import { measurePitch } from "../dsp/pitch";
import { getFrameCount, measureEnvelope, measurePeak, measureRms } from "../dsp/signal";
import { measureLevelRangeDb, measureSeamRatio } from "./signals";

const recordings = INSTRUMENTS.flatMap(({ layer, recordings }) =>
    recordings.map((recording) => ({ ...recording, layer, filePath: path.join(BANK_DIRECTORY, recording.fileName) })),
);
const fileNames = recordings.map((recording) => recording.fileName).sort();

test.each(LAYER_IDS)("the %s layer has recordings", (layer) => {
    expect(recordings.map((recording) => recording.layer)).toContain(layer);
});

test("the directory holds exactly the FLAC files of the manifest", () => {
    expect(
        readdirSync(BANK_DIRECTORY)
            .filter((name) => name.endsWith(".flac"))
            .sort(),
    ).toEqual(fileNames);
});

test("the asset index requires exactly the files of the manifest", () => {
    const source = readFileSync(path.join(BANK_DIRECTORY, "index.ts"), "utf8");
    const requiredNames = Array.from(source.matchAll(/"(.+)": require\("\.\/\1"\)/g), (match) => match[1]);
    expect(requiredNames.sort()).toEqual(fileNames);
});

test("the bank is at most 30 MB bundled", () => {
    expect(recordings.reduce((sum, { filePath }) => sum + statSync(filePath).size, 0)).toBeLessThanOrEqual(30e6);
});

test("the bank is at most 120 MB decoded", () => {
    expect(recordings.reduce((sum, { frameCount }) => sum + 4 * frameCount, 0)).toBeLessThanOrEqual(120e6);
});

describe.each(recordings)("$fileName", ({ filePath, frameCount, layer, midiNote }) => {
    let buffer: AudioBuffer;
    let signal: Float32Array;

    beforeAll(async () => {
        const context = new OfflineAudioContext(1, 1, SAMPLE_RATE);
        buffer = await context.decodeAudioData(new Uint8Array(readFileSync(filePath)).buffer);
        signal = buffer.getChannelData(0).slice();
    });

    // Decoding resamples to SAMPLE_RATE, so a file at another rate has another length.
    test("decodes to mono 48 kHz audio of the manifest's length", () => {
        expect([buffer.numberOfChannels, buffer.length]).toEqual([1, frameCount]);
    });

    test("peaks at -3 dBFS", () => {
        expect(20 * Math.log10(measurePeak(signal))).toBeCloseTo(-3, 1);
    });

    test("has no DC offset", () => {
        expect(signal.reduce((sum, sample) => sum + sample) / signal.length).toBeCloseTo(0, 2);
    });

    if (isPitchedLayer(layer)) {
        test("is within 3 cents of the manifest's pitch", () => {
            expect(100 * Math.abs(measurePitch(signal, midiNote) - midiNote)).toBeLessThan(3);
        });
    }

    if (RECORDING_KINDS[layer] !== "oneShot") {
        test("loops without a discontinuity", () => {
            expect(measureSeamRatio(signal)).toBeLessThan(4);
        });
    }

    if (RECORDING_KINDS[layer] === "sustained") {
        test("holds its level within 5 dB", () => {
            expect(measureLevelRangeDb(signal)).toBeLessThan(5);
        });
    }

    if (RECORDING_KINDS[layer] === "oneShot") {
        test("starts and ends at exact silence", () => {
            expect([signal[0], signal.at(-1)]).toEqual([0, 0]);
        });

        test("sounds within 5 ms", () => {
            expect(measurePeak(signal.subarray(0, getFrameCount(0.005)))).toBeGreaterThan(0.005);
        });
    }

    if (RECORDING_KINDS[layer] === "texture") {
        test("has no 400 ms that is 8 dB above its average level", () => {
            expect(20 * Math.log10(Math.max(...measureEnvelope(signal, 0.4)) / measureRms(signal))).toBeLessThan(8);
        });
    }
});
