import { renderSoundscape } from "@test/audio/renderSoundscape";
import { measurePeak, measureRmsDb, sliceSeconds } from "@test/audio/signalAnalysis";
import { createTestMix } from "@test/audio/soundscapeMixes";
import { BUILT_IN_PRESETS, DEFAULT_PRESET } from "@/audio/soundscape/presets";

const STEADY_MIX = createTestMix({ sub: 80 });

const start = (engine) => engine.start();
const stop = (engine) => engine.stop();
const measureLevelDb = (samples, time) => measureRmsDb(sliceSeconds(samples, time - 0.1, time + 0.1));

test.each(BUILT_IN_PRESETS)("$name is audible one second after start", async ({ mix }) => {
    expect(measureLevelDb((await renderSoundscape(mix, 1)).left, 0.9)).toBeGreaterThan(-35);
});

test("stop silences the reverb too, within a second", async () => {
    const { left } = await renderSoundscape(DEFAULT_PRESET.mix, 4, { 2: stop });

    expect(measurePeak(sliceSeconds(left, 2.7))).toBe(0);
});

test("the engine is active until its stop fade is over", async () => {
    const states = [];
    const recordState = (engine) => states.push(engine.isActive());

    await renderSoundscape(DEFAULT_PRESET.mix, 4, { 1: recordState, 2: stop, 2.5: recordState, 3.5: recordState });

    expect(states).toEqual([true, true, false]);
});

test("start during the stop fade plays on", async () => {
    const { left } = await renderSoundscape(STEADY_MIX, 5, { 2: stop, 2.25: start });

    expect(Math.abs(measureLevelDb(left, 4.5) - measureLevelDb(left, 1.9))).toBeLessThan(3);
});

test("start while playing adds no notes", async () => {
    const onNote = jest.fn();

    await renderSoundscape(STEADY_MIX, 2, { 1: start }, { onNote });

    expect(onNote.mock.calls).toEqual([[expect.objectContaining({ layer: "sub", startTime: 0.1 })]]);
});

test("no voice remains after 20 quick restarts", async () => {
    const restarts = Array.from({ length: 41 }, (_, index) => [0.25 * (index + 1), index % 2 === 0 ? stop : start]);
    const states = [];

    await renderSoundscape(DEFAULT_PRESET.mix, 12, {
        ...Object.fromEntries(restarts),
        11.75: (engine) => states.push(engine.isActive()),
    });

    expect(states).toEqual([false]);
});

describe("output fade", () => {
    const fadeOut = (engine) => engine.fadeOut(4);

    async function measureAttenuationDb(actions, time) {
        const unfaded = await renderSoundscape(STEADY_MIX, time + 0.25);
        const faded = await renderSoundscape(STEADY_MIX, time + 0.25, actions);
        return measureLevelDb(unfaded.left, time) - measureLevelDb(faded.left, time);
    }

    test("is 12 dB down halfway", async () => {
        expect(await measureAttenuationDb({ 2: fadeOut }, 4)).toBeCloseTo(12, 0);
    });

    test("ends in silence", async () => {
        expect(await measureAttenuationDb({ 2: fadeOut }, 6.25)).toBe(Infinity);
    });

    test("restores the level when it is cancelled", async () => {
        expect(await measureAttenuationDb({ 2: fadeOut, 4: (engine) => engine.cancelFadeOut() }, 6.25)).toBeCloseTo(
            0,
            3,
        );
    });

    test("is cut short by stop", async () => {
        expect(await measureAttenuationDb({ 2: fadeOut, 2.5: stop }, 3.5)).toBe(Infinity);
    });

    test("does not outlast the next start", async () => {
        expect(await measureAttenuationDb({ 1: fadeOut, 2: stop, 3: start }, 6)).toBeLessThan(3);
    });
});
