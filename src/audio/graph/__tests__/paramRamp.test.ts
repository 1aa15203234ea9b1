import { renderSource } from "@test/audio/renderSource";
import { countClicks, sliceSeconds } from "@test/audio/signalAnalysis";
import { createRampedGain, SCHEDULING_LEAD_SEC } from "@/audio/graph/paramRamp";

/** Renders the ramp's value as audio. */
async function renderRamp(durationSec, actions) {
    function createSource(audio, output) {
        const gain = createRampedGain(audio, 0);
        const constantSource = audio.context.createConstantSource();
        constantSource.connect(gain.node).connect(output);
        constantSource.start();
        return { ...gain, tick() {} };
    }
    return (await renderSource({ durationSec, createSource, actions })).left;
}

const readValue = (samples, time) => sliceSeconds(samples, time + SCHEDULING_LEAD_SEC)[0];

test("a ramp is linear and then holds its target", async () => {
    const samples = await renderRamp(2, { 0: (ramp) => ramp.rampTo(0.8, 1) });

    expect(readValue(samples, 0.5)).toBeCloseTo(0.4, 2);
    expect(readValue(samples, 1.9)).toBeCloseTo(0.8, 5);
});

test("an interrupted ramp continues from its current value", async () => {
    const samples = await renderRamp(3, { 0: (ramp) => ramp.rampTo(1, 2), 1: (ramp) => ramp.rampTo(0, 1) });

    expect(readValue(samples, 1.5)).toBeCloseTo(0.25, 2);
    expect(countClicks(samples)).toBe(0);
});

test("a duration of 0 is lengthened until it does not click", async () => {
    expect(countClicks(await renderRamp(1, { 0.5: (ramp) => ramp.rampTo(1, 0) }))).toBe(0);
});

test("of 200 writes at one time, the last takes effect", async () => {
    function writeRepeatedly(ramp) {
        for (let writeCount = 1; writeCount <= 200; writeCount++) {
            ramp.rampTo(writeCount / 400, 0.2);
        }
    }

    expect(readValue(await renderRamp(1, { 0.25: writeRepeatedly }), 0.35)).toBeCloseTo(0.25, 2);
});
