import { renderToolkit } from "@test/audio/renderToolkit";
import { measurePeak, sliceSeconds } from "@test/audio/signalAnalysis";
import { SAMPLE_RATE } from "@/audio/sampleRate";
import { getBeatTime } from "@/audio/toolkit/metronome";

const MIN_SILENCE_FRAME_COUNT = 0.05 * SAMPLE_RATE;

function playMeter(bpm, beatsPerBar = 4) {
    return ({ metronome }) => metronome.play({ bpm, beatsPerBar });
}

function findOnsetTimes(samples) {
    const onsetTimes = [];
    let lastAudibleIndex = -Infinity;
    for (const [index, sample] of samples.entries()) {
        if (Math.abs(sample) > 0.005) {
            if (index - lastAudibleIndex > MIN_SILENCE_FRAME_COUNT) {
                onsetTimes.push(index / SAMPLE_RATE);
            }
            lastAudibleIndex = index;
        }
    }
    return onsetTimes;
}

function findOnsetsMs(samples) {
    return findOnsetTimes(samples).map((time) => Math.round(1000 * time));
}

/** Returns "X" for each accented click and "x" for each other click. */
function formatAccents(samples) {
    const peaks = findOnsetTimes(samples).map((time) => measurePeak(sliceSeconds(samples, time, time + 0.05)));
    return peaks.map((peak) => (peak > 0.8 * measurePeak(samples) ? "X" : "x")).join("");
}

test("every click at 127.5 BPM starts within one frame of its beat", async () => {
    const onsetTimes = findOnsetTimes(await renderToolkit(8, { 0: playMeter(127.5, 1) }));
    const errorsSec = onsetTimes.map((time, beatIndex) => Math.abs(time - onsetTimes[0] - (beatIndex * 60) / 127.5));

    expect(onsetTimes).toHaveLength(17);
    expect(Math.max(...errorsSec)).toBeLessThan(1 / SAMPLE_RATE);
});

test("the beat after an hour at 127.5 BPM is off by less than one frame", () => {
    const time = getBeatTime({ bpm: 127.5, beatsPerBar: 4, originIndex: 0, originTime: 0.05 }, 7650);

    expect(Math.abs(time - 3600.05)).toBeLessThan(1 / SAMPLE_RATE);
});

test.each([
    [1, "XXXXXXXXXXXXX"],
    [3, "XxxXxxXxxXxxX"],
    [12, "XxxxxxxxxxxxX"],
])("beat 1 of %d is accented", async (beatsPerBar, expectedAccents) => {
    expect(formatAccents(await renderToolkit(2.6, { 0: playMeter(300, beatsPerBar) }))).toBe(expectedAccents);
});

test("a change from 20 to 120 BPM sounds within 500 ms", async () => {
    const onsetsMs = findOnsetsMs(await renderToolkit(2, { 0: playMeter(20), 1: playMeter(120) }));

    expect(onsetsMs).toEqual([50, 1050, 1550]);
});

test("a slower tempo replaces the clicks that were already scheduled", async () => {
    const onsetsMs = findOnsetsMs(await renderToolkit(3, { 0: playMeter(200), 1: playMeter(60) }));

    expect(onsetsMs).toEqual([50, 350, 650, 950, 1950, 2950]);
});

test("a tempo change keeps the position in the bar", async () => {
    expect(formatAccents(await renderToolkit(2.2, { 0: playMeter(100), 1: playMeter(200) }))).toBe("XxxxXx");
});

test("a bar that is shortened below the current beat ends at once", async () => {
    expect(formatAccents(await renderToolkit(2, { 0: playMeter(200, 7), 1: playMeter(200, 3) }))).toBe("XxxxXxx");
});

test("stop cancels the clicks that were already scheduled", async () => {
    const samples = await renderToolkit(2, { 0: playMeter(200), 1: ({ metronome }) => metronome.stop() });

    expect(findOnsetsMs(samples)).toEqual([50, 350, 650, 950]);
});

test("beats that a late tick missed are skipped, and the next ones are on time", async () => {
    const samples = await renderToolkit(3, {
        0: playMeter(120),
        0.25: (toolkit) => jest.spyOn(toolkit, "tick").mockReturnValue(),
        2: (toolkit) => toolkit.tick.mockRestore(),
    });

    expect(findOnsetsMs(samples)).toEqual([50, 550, 2050, 2550]);
});

test("getBeatIndex reports the beat that sounded last, not the one scheduled last", async () => {
    const beatIndexes = [];
    const recordBeatIndex = ({ metronome }) => beatIndexes.push(metronome.getBeatIndex());

    await renderToolkit(2, {
        0: playMeter(120, 3),
        0.25: recordBeatIndex,
        1.25: recordBeatIndex,
        1.75: recordBeatIndex,
    });

    expect(beatIndexes).toEqual([0, 2, 0]);
});
