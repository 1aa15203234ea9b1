import { createTestMix } from "@test/audio/soundscapeMixes";
import { createAnimator } from "@/audio/soundscape/animation";
import { CONTROL_IDS } from "@/audio/soundscape/mix";

const createControls = (controlId, value, isAnimated = true) => ({
    ...createTestMix({}).controls,
    [controlId]: { value, isAnimated },
});

/** Returns the control's live value at each second. */
function sampleValues(controlId, value, isAnimated) {
    const animator = createAnimator(1, createControls(controlId, value, isAnimated), 0);
    return Array.from({ length: 1200 }, (_, time) => animator.getValues(time)[controlId]);
}

test.each(CONTROL_IDS)("%s moves within 15 of its set value", (controlId) => {
    const maxDistance = Math.max(...sampleValues(controlId, 50).map((value) => Math.abs(value - 50)));

    expect(maxDistance).toBeGreaterThan(10);
    expect(maxDistance).toBeLessThanOrEqual(15);
});

test("a new target comes every 20 to 60 s", () => {
    const values = sampleValues("pad", 50);
    const isCorner = (time) => Math.abs(values[time - 1] - 2 * values[time] + values[time + 1]) > 1e-9;
    const targetTimes = [...values.keys()].filter((time) => isCorner(time) && !isCorner(time - 1));

    const cyclesSec = targetTimes.map((time, index) => time - (targetTimes[index - 1] ?? 0));

    expect(cyclesSec.length).toBeGreaterThan(20);
    expect(cyclesSec.filter((cycleSec) => cycleSec < 20 || cycleSec > 60)).toEqual([]);
});

test("values are clamped to 0 and 100", () => {
    expect(Math.min(...sampleValues("tone", 3))).toBe(0);
    expect(Math.max(...sampleValues("tone", 97))).toBe(100);
});

test("a layer at 0 stays at 0", () => {
    expect(new Set(sampleValues("bells", 0))).toEqual(new Set([0]));
});

test("a control that is not animated keeps its set value", () => {
    expect(new Set(sampleValues("pad", 42, false))).toEqual(new Set([42]));
});

test("turning animation on starts from the set value", () => {
    const animator = createAnimator(1, createControls("pad", 42, false), 0);

    animator.setControls(createControls("pad", 42), 500);

    expect(animator.getValues(500).pad).toBe(42);
});

test("moving an animated slider keeps its offset", () => {
    const animator = createAnimator(1, createControls("pad", 40), 0);
    const previousValue = animator.getValues(15).pad;

    animator.setControls(createControls("pad", 60), 15);

    expect(animator.getValues(15).pad).toBeCloseTo(previousValue + 20, 9);
});
