import { renderSource } from "@test/audio/renderSource";
import { countClicks, measurePeak, measureToneDb, sliceSeconds } from "@test/audio/signalAnalysis";
import { createVoicePool } from "@/audio/graph/voicePool";
import { synthesizeBuffer } from "@/audio/synthesizeBuffer";

const TONE_HZ = 400;
const MAX_VOICE_COUNT = 2;

function createSource(audio, output) {
    const pool = createVoicePool(audio, output, MAX_VOICE_COUNT);
    // A cosine starts and ends at full scale, so it clicks unless it is faded.
    const buffer = synthesizeBuffer(audio.context, 1, (time) => Math.cos(2 * Math.PI * TONE_HZ * time));
    return {
        ...pool,
        play: (options) => pool.play({ buffer, startTime: 0.1, gain: 0.3, ...options }),
        tick: pool.freeEndedVoices,
    };
}

const renderPool = (durationSec, actions) => renderSource({ durationSec, createSource, actions });

test("a one-shot starts and ends without a click", async () => {
    const { left } = await renderPool(2, { 0: (pool) => pool.play() });

    expect(measurePeak(left)).toBeCloseTo(0.3 * Math.SQRT1_2, 2);
    expect(countClicks(left)).toBe(0);
});

test("a loop plays until it is released", async () => {
    const { left } = await renderPool(4, {
        0: (pool) => pool.play({ isLooping: true }),
        3: (pool) => pool.releaseAll(0.2),
    });

    expect(measurePeak(sliceSeconds(left, 2.9, 3))).toBeGreaterThan(0.2);
    expect(measurePeak(sliceSeconds(left, 3.25))).toBe(0);
});

test("a held voice drifts to its final gain", async () => {
    const { left } = await renderPool(3, {
        0: (pool) => pool.play({ isLooping: true, durationSec: 2, finalGain: 0.1, pan: -1 }),
    });

    expect(measurePeak(sliceSeconds(left, 1.08, 1.1))).toBeCloseTo(0.2, 2);
});

test("a release during the attack does not click", async () => {
    const { left } = await renderPool(2, {
        0: (pool) => pool.play({ isLooping: true, attackSec: 2 }),
        1: (pool) => pool.releaseAll(0.05),
    });

    expect(countClicks(left)).toBe(0);
});

test("a voice released before its start time never sounds", async () => {
    const { left } = await renderPool(2, {
        0: (pool) => pool.play({ startTime: 1 }),
        0.5: (pool) => pool.releaseAll(3),
    });

    expect(measurePeak(left)).toBe(0);
});

test("a voice beyond the limit replaces the oldest", async () => {
    const { left } = await renderPool(2, {
        0: (pool) => [1, 2].map((playbackRate) => pool.play({ playbackRate, isLooping: true })),
        0.5: (pool) => pool.play({ playbackRate: 3, isLooping: true }),
    });

    const isAudible = [1, 2, 3].map((rate) => measureToneDb(sliceSeconds(left, 1), rate * TONE_HZ) > -60);
    expect(isAudible).toEqual([false, true, true]);
});

test("an ended voice is freed within two ticks", async () => {
    const voiceCounts = [];
    const recordVoiceCount = (pool) => voiceCounts.push(pool.getVoiceCount());

    await renderPool(2, { 0: (pool) => pool.play(), 1: recordVoiceCount, 1.75: recordVoiceCount });

    expect(voiceCounts).toEqual([1, 0]);
});

test("a reused channel takes the new voice's pan", async () => {
    const { left, right } = await renderPool(3, {
        0: (pool) => pool.play({ pan: -1 }),
        2: (pool) => pool.play({ pan: 1 }),
    });

    expect(measurePeak(sliceSeconds(left, 2))).toBeCloseTo(0, 5);
    expect(measurePeak(sliceSeconds(right, 2))).toBeCloseTo(0.3, 2);
});

test("scaling playback rates retunes a sounding voice", async () => {
    const { left } = await renderPool(2, {
        0: (pool) => pool.play({ isLooping: true }),
        0.5: (pool) => pool.scalePlaybackRates(0.5, 0.1),
    });

    expect(measureToneDb(sliceSeconds(left, 1), TONE_HZ / 2)).toBeGreaterThan(-14);
});

test("a centered voice holds its level when its final gain equals its gain", async () => {
    const { left } = await renderPool(3, {
        0: (pool) => pool.play({ isLooping: true, durationSec: 2.5, gain: 0.5, finalGain: 0.5 }),
    });

    expect(measurePeak(sliceSeconds(left, 2.3, 2.5))).toBeCloseTo(0.5 * Math.SQRT1_2, 2);
});
