import { BUILT_IN_PRESETS, DEFAULT_PRESET } from "@/audio/soundscape/presets";
import { toast$ } from "@/systems/overlays/toast";
import { loadPreset, randomizeSoundscape } from "@/systems/soundscape/presetLoading";
import { convertBuiltInPreset, soundscape$ } from "@/systems/soundscape/soundscape";

const lowSun = convertBuiltInPreset(BUILT_IN_PRESETS[0]);

test("moving a slider leaves the loaded preset as it was", () => {
    const expectedValue = lowSun.mix.controls.pad.value;
    loadPreset(lowSun);

    soundscape$.mix.controls.pad.value.set(1);

    expect(lowSun.mix.controls.pad.value).toBe(expectedValue);
});

test("the dice replaces the mix", () => {
    randomizeSoundscape();

    expect(soundscape$.mix.get()).not.toEqual(DEFAULT_PRESET.mix);
});

test("Undo after the dice restores the preset", () => {
    randomizeSoundscape();

    toast$.get().action.onPress();

    expect(soundscape$.get()).toEqual(convertBuiltInPreset(DEFAULT_PRESET));
});

test("Undo after loading a preset restores unsaved changes", () => {
    soundscape$.mix.controls.pad.value.set(1);
    loadPreset(lowSun);

    toast$.get().action.onPress();

    expect(soundscape$.mix.controls.pad.value.get()).toBe(1);
});

test("switching between unchanged presets shows no toast", () => {
    loadPreset(lowSun);

    expect(toast$.get()).toBeNull();
});
