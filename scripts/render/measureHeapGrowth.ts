import { DEFAULT_PRESET } from "@/audio/soundscape/presets";
import { printMeasurements } from "../benchmarks/measurements";
import { loadNativeAudio, loadNativeBank, type NativeAudio, type NativeRender, startNativeRender } from "./nativeAudio";
import { parseNativeAudioDirectory } from "./parseNativeAudioDirectory";
import { createSoundscapeGraph } from "./soundscapeGraph";

const HOUR_COUNT = 8;
const SECONDS_PER_HOUR = 3600;
const MAX_GROWTH_MB = 10;
const BYTES_PER_MB = 1e6;
/** -60 dBFS. */
const SILENCE_THRESHOLD = 0.001;

/** Each sounding voice holds a copy of its recording, so single readings vary by tens of MB and are averaged. */
const READINGS_PER_HOUR = 40;

/** Counts the native and the JavaScript heap. */
async function measureRetainedMb(nativeAudio: NativeAudio, render: NativeRender): Promise<number> {
    await nativeAudio.collectGarbage();
    // The engine frees collected nodes while it renders.
    render.advance(0.25);
    await nativeAudio.collectGarbage();
    return (nativeAudio.getHeapBytes() + process.memoryUsage().heapUsed) / BYTES_PER_MB;
}

async function main(): Promise<void> {
    const nativeAudio = loadNativeAudio(parseNativeAudioDirectory());
    const bank = await loadNativeBank(nativeAudio);
    const render = startNativeRender(nativeAudio, createSoundscapeGraph(bank, DEFAULT_PRESET.mix, 1));
    const hourlyMeansMb: number[] = [];

    for (let hour = 1; hour <= HOUR_COUNT; hour++) {
        let meanMb = 0;
        let silentTickCount = 0;
        for (let readingIndex = 0; readingIndex < READINGS_PER_HOUR; readingIndex++) {
            render.advance(SECONDS_PER_HOUR / READINGS_PER_HOUR, ({ left }) => {
                silentTickCount += left.some((sample) => sample > SILENCE_THRESHOLD) ? 0 : 1;
            });
            meanMb += (await measureRetainedMb(nativeAudio, render)) / READINGS_PER_HOUR;
        }
        hourlyMeansMb.push(meanMb);
        console.log(`hour ${hour}: ${meanMb.toFixed(1)} MB, ${silentTickCount} silent ticks`);
    }
    await render.close();

    const growthMb = hourlyMeansMb[HOUR_COUNT - 1] - hourlyMeansMb[0];
    printMeasurements(`Heap of ${DEFAULT_PRESET.name}`, [
        {
            name: `growth from hour 1 to hour ${HOUR_COUNT}`,
            value: growthMb,
            unit: "MB",
            target: { atMost: MAX_GROWTH_MB },
        },
    ]);
}

void main();
