import { renderToolkit } from "@test/audio/renderToolkit";
import { countClicks, measurePeak, measureToneDb, sliceSeconds } from "@test/audio/signalAnalysis";

const stopTone = ({ tone }) => tone.stop();

function playTone(frequencyHz) {
    return ({ tone }) => tone.play({ frequencyHz });
}

test.each([20, 261.63, 20_000])("%d Hz plays at -18 dBFS", async (frequencyHz) => {
    const samples = await renderToolkit(1.25, { 0: playTone(frequencyHz) });

    expect(measureToneDb(sliceSeconds(samples, 0.25), frequencyHz)).toBeCloseTo(-18, 1);
});

test("the tone follows a change of frequency", async () => {
    const samples = await renderToolkit(1, { 0: playTone(445), 0.25: playTone(1000) });

    expect(measureToneDb(sliceSeconds(samples, 0.5), 1000)).toBeCloseTo(-18, 1);
});

test("starts, changes and stops have no clicks", async () => {
    const samples = await renderToolkit(2.5, {
        0.25: playTone(445),
        0.5: playTone(90),
        0.75: stopTone,
        1.75: playTone(333),
        2: stopTone,
    });

    expect(countClicks(samples)).toBe(0);
});

test("a fractional frequency loops without a click", async () => {
    expect(countClicks(await renderToolkit(2.5, { 0: playTone(261.63) }))).toBe(0);
});

test("the tone has no reverb tail", async () => {
    const samples = await renderToolkit(1, { 0: playTone(445), 0.5: stopTone });

    expect(measurePeak(sliceSeconds(samples, 0.7))).toBe(0);
});
