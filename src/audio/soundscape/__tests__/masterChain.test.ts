import { renderSource } from "@test/audio/renderSource";
import { measurePeak, sliceSeconds } from "@test/audio/signalAnalysis";
import { createMasterChain } from "@/audio/soundscape/masterChain";
import { synthesizeBuffer } from "@/audio/synthesizeBuffer";

async function measureOutputPeak({ tone = 50, frequencyHz = 1000, amplitude = 0.1 }) {
    function createSource(audio, output) {
        const master = createMasterChain(audio, output);
        master.setValues({ tone, width: 60 }, 0);
        master.fadeIn(0);
        const source = audio.context.createBufferSource();
        source.buffer = synthesizeBuffer(
            audio.context,
            1,
            (time) => amplitude * Math.sin(2 * Math.PI * frequencyHz * time),
        );
        source.connect(master.input);
        source.start();
        return { tick() {} };
    }
    return measurePeak(sliceSeconds((await renderSource({ durationSec: 0.5, createSource })).left, 0.25));
}

test.each([50, 500, 5000])("tone 50 is flat at %d Hz", async (frequencyHz) => {
    expect(await measureOutputPeak({ frequencyHz })).toBeCloseTo(0.1, 3);
});

test.each([
    [100, 50, -4],
    [100, 5000, 10],
    [0, 50, 4],
    [0, 5000, -10],
])("tone %d changes %d Hz by %d dB", async (tone, frequencyHz, expectedDb) => {
    expect(20 * Math.log10((await measureOutputPeak({ tone, frequencyHz })) / 0.1)).toBeCloseTo(expectedDb, 0);
});

test("the limiter passes -6 dBFS unchanged", async () => {
    expect(await measureOutputPeak({ amplitude: 0.5 })).toBeCloseTo(0.5, 4);
});

test("the limiter holds +12 dBFS at -2 dBFS", async () => {
    expect(await measureOutputPeak({ amplitude: 4 })).toBeCloseTo(0.79, 3);
});
