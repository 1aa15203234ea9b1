import { renderToolkit } from "@test/audio/renderToolkit";
import { countClicks, measureRmsDb, measureToneDb, sliceSeconds } from "@test/audio/signalAnalysis";

const A2_HZ = 110;
const C3_HZ = 130.81;

let samples: Float32Array;

beforeAll(async () => {
    samples = await renderToolkit(20, {
        0: ({ drone }) => drone.play({ voicing: [45, 52, 57], referenceHz: 440 }),
        12: ({ drone }) => drone.play({ voicing: [48, 55, 60], referenceHz: 440 }),
        16: ({ drone }) => drone.stop(),
    });
});

test("the drone holds its level beyond the end of its recordings", () => {
    const levelsDb = [1, 3, 5, 7, 9, 11].map((time) => measureRmsDb(sliceSeconds(samples, time, time + 1)));

    expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(4);
});

test("a new root replaces the previous one", () => {
    const segment = sliceSeconds(samples, 15, 16);

    expect(measureToneDb(segment, C3_HZ) - measureToneDb(segment, A2_HZ)).toBeGreaterThan(30);
});

test("the start, the loop point, the change and the stop have no clicks", () => {
    expect(countClicks(samples)).toBe(0);
});

test("stop fades to silence", () => {
    expect(measureRmsDb(sliceSeconds(samples, 19.5))).toBeLessThan(-80);
});
