import { getNextGlow } from "@/visualizer/noteGlow";

const note = { startTimeMs: 1000, strength: 1 };

test("a scheduled note does not glow before it is heard", () => {
    expect(getNextGlow(0, note, 999, 33)).toBe(0);
});

test("a sounding note brightens its ribbon within 200 ms", () => {
    expect(getNextGlow(0, note, 1200, 200)).toBeGreaterThan(0.8);
});

test("the glow has gone ten seconds after the note", () => {
    expect(getNextGlow(1, note, 11_000, 10_000)).toBeLessThan(0.01);
});
