import {
    formatMs,
    formatRateHz,
    getBarsMs,
    getDelayMs,
    getReverbTimes,
    NOTE_MODIFIERS,
    normalizeBpm,
} from "@/music/tempo";

test.each([
    [1, "2000 3000 1333.33", "0.5 0.333 0.75"],
    [2, "1000 1500 666.67", "1 0.667 1.5"],
    [4, "500 750 333.33", "2 1.33 3"],
    [8, "250 375 166.67", "4 2.67 6"],
    [16, "125 187.5 83.33", "8 5.33 12"],
    [32, "62.5 93.75 41.67", "16 10.67 24"],
])("at 120 BPM, 1/%d straight, dotted and triplet is %s ms or %s Hz", (division, expectedMs, expectedHz) => {
    const durationsMs = NOTE_MODIFIERS.map((modifier) => getDelayMs(120, division, modifier));

    expect(durationsMs.map(formatMs).join(" ")).toBe(expectedMs);
    expect(durationsMs.map(formatRateHz).join(" ")).toBe(expectedHz);
});

test("a quarter note at 92.5 BPM is 648.65 ms", () => {
    expect(formatMs(getDelayMs(92.5, 4))).toBe("648.65");
});

test.each([
    [2, "4000", "0.25"],
    [4, "8000", "0.125"],
    [8, "16000", "0.0625"],
    [16, "32000", "0.0313"],
])("at 120 BPM, %d bars are %s ms or %s Hz", (barCount, expectedMs, expectedHz) => {
    const durationMs = getBarsMs({ bpm: 120, beatsPerBar: 4 }, barCount);

    expect([formatMs(durationMs), formatRateHz(durationMs)]).toEqual([expectedMs, expectedHz]);
});

test("a bar's length follows the beats per bar", () => {
    expect(getBarsMs({ bpm: 120, beatsPerBar: 3 }, 2)).toBe(3000);
});

test("reverb pre-delay and decay at 120 BPM add up to half, one, two and four bars", () => {
    const rows = getReverbTimes({ bpm: 120, beatsPerBar: 4 }).map(
        ({ label, preDelayMs, decayMs }) => `${label} ${formatMs(preDelayMs)} + ${formatMs(decayMs)}`,
    );

    expect(rows).toEqual(["Room 15.63 + 984.38", "Plate 31.25 + 1968.75", "Hall 62.5 + 3937.5", "Ambient 125 + 7875"]);
});

test.each([
    [92.54, 92.5],
    [10, 20],
    [600, 300],
])("%d BPM is normalized to %d", (bpm, expectedBpm) => {
    expect(normalizeBpm(bpm)).toBe(expectedBpm);
});
