import { measureRmsDb } from "@test/audio/signalAnalysis";
import { createTestMix } from "@test/audio/soundscapeMixes";
import { LAYER_IDS } from "@/audio/soundscape/mix";
import { BUILT_IN_PRESETS } from "@/audio/soundscape/presets";
import { type Measurement, printMeasurements } from "../benchmarks/measurements";
import { loadNativeAudio, loadNativeBank, renderNative } from "./nativeAudio";
import { parseNativeAudioDirectory } from "./parseNativeAudioDirectory";
import { loadWebAudioBank, renderWebAudio } from "./renderWebAudio";
import { createSoundscapeGraph } from "./soundscapeGraph";

const DURATION_SEC = 6;
const SEED = 1;
const MAX_DIFFERENCE_DB = 1;

/** A preset's level would hide a fault in one of its quiet layers, so each layer is also compared alone. */
const CASES = [
    ...BUILT_IN_PRESETS,
    ...LAYER_IDS.map((layer) => ({ name: `${layer} alone`, mix: createTestMix({ [layer]: 80, space: 70 }) })),
];

async function main(): Promise<void> {
    const nativeAudio = loadNativeAudio(parseNativeAudioDirectory());
    const nativeBank = await loadNativeBank(nativeAudio);
    const webBank = await loadWebAudioBank();
    const measurements: Measurement[] = [];

    for (const { name, mix } of CASES) {
        const native = await renderNative(nativeAudio, DURATION_SEC, createSoundscapeGraph(nativeBank, mix, SEED));
        const web = await renderWebAudio(DURATION_SEC, createSoundscapeGraph(webBank, mix, SEED));
        const differenceDb = Math.max(
            Math.abs(measureRmsDb(native.left) - measureRmsDb(web.left)),
            Math.abs(measureRmsDb(native.right) - measureRmsDb(web.right)),
        );
        measurements.push({ name, value: differenceDb, unit: "dB", target: { atMost: MAX_DIFFERENCE_DB } });
    }

    printMeasurements("Level of the native engine against Web Audio", measurements);
    // Two silent renders differ by NaN, which also fails this comparison.
    process.exitCode = measurements.every(({ value }) => value <= MAX_DIFFERENCE_DB) ? 0 : 1;
}

void main();
