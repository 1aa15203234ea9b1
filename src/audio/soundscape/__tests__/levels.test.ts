import { createTestMix } from "@test/audio/soundscapeMixes";
import { estimateLoudnessLufs, getLevelGain, getMixGain } from "@/audio/soundscape/levels";
import { CONTROL_IDS, getSetValues } from "@/audio/soundscape/mix";
import { createRecord } from "@/utils/createRecord";

test("level 0 is silent and level 100 is unity gain", () => {
    expect([getLevelGain(0), getLevelGain(100)]).toEqual([0, 1]);
});

test("equal level steps are equal steps in decibels", () => {
    expect(getLevelGain(40) / getLevelGain(20)).toBeCloseTo(getLevelGain(100) / getLevelGain(80), 9);
});

test("a quiet mix gets its full gainDb", () => {
    expect(getMixGain(getSetValues(createTestMix({ pad: 40 })), 6)).toBeCloseTo(2, 2);
});

test("a loud mix is turned down to -16 LUFS", () => {
    const values = createRecord(CONTROL_IDS, () => 100);

    expect(estimateLoudnessLufs(values) + 20 * Math.log10(getMixGain(values, 12))).toBeCloseTo(-16, 9);
});

test("a mix with every layer off has a finite gain", () => {
    expect(getMixGain(getSetValues(createTestMix({})), 0)).toBe(1);
});
