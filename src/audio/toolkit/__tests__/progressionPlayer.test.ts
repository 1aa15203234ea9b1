import { renderToolkit } from "@test/audio/renderToolkit";
import { countClicks, measureRmsDb, measureToneDb, sliceSeconds } from "@test/audio/signalAnalysis";

const C4_HZ = 261.63;
const A4_HZ = 440;

let samples: Float32Array;
const positions = [];

function getLeadOfC4Db(startSec, endSec) {
    const segment = sliceSeconds(samples, startSec, endSec);
    return measureToneDb(segment, C4_HZ) - measureToneDb(segment, A4_HZ);
}

beforeAll(async () => {
    const recordPosition = ({ progression }) => positions.push(progression.getPosition());
    samples = await renderToolkit(26, {
        0: ({ progression }) => progression.play({ voicings: [[60], [69]], referenceHz: 440 }),
        4: recordPosition,
        12: recordPosition,
        18: recordPosition,
        22: ({ progression }) => progression.stop(),
    });
});

test("the chord changes after 8 s", () => {
    expect(getLeadOfC4Db(7, 8)).toBeGreaterThan(15);
    expect(getLeadOfC4Db(11, 12)).toBeLessThan(-15);
});

test("the first chord follows the last", () => {
    expect(getLeadOfC4Db(20, 21)).toBeGreaterThan(15);
});

test("a chord change leaves no gap", () => {
    const levelsDb = [7.5, 8, 8.5, 9, 9.5].map((time) => measureRmsDb(sliceSeconds(samples, time, time + 0.5)));

    expect(Math.min(...levelsDb)).toBeGreaterThan(-32);
});

test("the start, the changes and the stop have no clicks", () => {
    expect(countClicks(samples)).toBe(0);
});

test("no chord follows a stop", () => {
    expect(measureRmsDb(sliceSeconds(samples, 25))).toBeLessThan(-80);
});

test("getPosition reports the progress through the loop", () => {
    expect(positions).toEqual([expect.closeTo(0.5), expect.closeTo(1.5), expect.closeTo(0.25)]);
});
