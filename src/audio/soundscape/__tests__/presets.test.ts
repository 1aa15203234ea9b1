import { mixSchema } from "@/audio/soundscape/mix";
import { BUILT_IN_PRESETS, DEFAULT_PRESET } from "@/audio/soundscape/presets";

test("the presets are named after the eight releases", () => {
    expect(BUILT_IN_PRESETS.map(({ name }) => name).join(", ")).toBe(
        "Low Sun, Corona, Treeline, Perihelion, Isobars, Ember Range, Deep Field, Night Ferry",
    );
});

test.each(BUILT_IN_PRESETS)("$name is a valid mix", ({ mix }) => {
    expect(mixSchema.parse(mix)).toEqual(mix);
});

test("the default is Corona, in D Dorian", () => {
    expect(DEFAULT_PRESET).toMatchObject({ name: "Corona", mix: { root: 2, scale: "dorian" } });
});

test("no two presets share a root or a scale", () => {
    expect(new Set(BUILT_IN_PRESETS.map(({ mix }) => mix.root)).size).toBe(8);
    expect(new Set(BUILT_IN_PRESETS.map(({ mix }) => mix.scale)).size).toBe(8);
});

test("at least three presets are for sleep, without pulse or tech", () => {
    const sleepMixes = BUILT_IN_PRESETS.filter(({ isForSleep }) => isForSleep).map(({ mix }) => mix);

    expect(sleepMixes.length).toBeGreaterThanOrEqual(3);
    expect(sleepMixes.filter(({ controls }) => controls.pulse.value > 0 || controls.tech.value > 0)).toEqual([]);
});
