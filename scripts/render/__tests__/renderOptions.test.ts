import { DEFAULT_PRESET } from "@/audio/soundscape/presets";
import { parseRenderOptions } from "../renderOptions";

const parseWithOutput = (...args) => parseRenderOptions(["--output", "out.wav", ...args]);

test("the default is 60 s of Corona with seed 1", () => {
    expect(parseWithOutput()).toEqual({ mix: DEFAULT_PRESET.mix, durationSec: 60, seed: 1, outputPath: "out.wav" });
});

test.each(["Ember Range", "ember range", "ember-range"])("--preset accepts %s", (preset) => {
    expect(parseWithOutput("--preset", preset).mix.scale).toBe("hirajoshi");
});

test("--root and --scale replace the key", () => {
    expect(parseWithOutput("--root", "0", "--scale", "blues").mix).toMatchObject({ root: 0, scale: "blues" });
});

test("each --set fixes one control and turns its animation off", () => {
    expect(parseWithOutput("--set", "pad=0", "--set", "tapeSpeed=50").mix.controls).toEqual({
        ...DEFAULT_PRESET.mix.controls,
        pad: { value: 0, isAnimated: false },
        tapeSpeed: { value: 50, isAnimated: false },
    });
});

test("--output is required", () => {
    expect(() => parseRenderOptions([])).toThrow("output");
});

test.each([
    ["--preset", "Noon", "Low Sun, Corona"],
    ["--root", "12", "root"],
    ["--scale", "ionian", "scale"],
    ["--set", "pad=101", "controls.pad.value"],
    ["--set", "reverb=5", "reverb=5"],
    ["--set", "pad", "CONTROL=0..100"],
    ["--duration-seconds", "abc", "duration-seconds"],
    ["--duration-seconds", "3601", "duration-seconds"],
    ["--seed", "1.5", "seed"],
])("%s %s is refused with a message that names the cause", (flag, value, expectedText) => {
    expect(() => parseWithOutput(flag, value)).toThrow(expectedText);
});
