import { CONTROL_IDS, type ControlId, LAYER_IDS, type Mix } from "@/audio/soundscape/mix";
import { BUILT_IN_PRESETS } from "@/audio/soundscape/presets";
import { createRecord } from "@/utils/createRecord";

export type ControlOverrides = Partial<Record<ControlId, number>>;

/** The mix of a built-in preset with some controls changed. */
export function createMix(presetId: string, overrides: ControlOverrides = {}): Mix {
    const mix = BUILT_IN_PRESETS.find(({ id }) => id === presetId)?.mix;
    if (!mix) {
        throw new Error(`presetId must name a built-in preset, received "${presetId}"`);
    }
    const controls = createRecord(CONTROL_IDS, (id) => ({
        ...mix.controls[id],
        value: overrides[id] ?? mix.controls[id].value,
    }));
    return { ...mix, controls };
}

/** Like createMix, but every layer that levels omits is silent. */
export function createSoloMix(presetId: string, levels: ControlOverrides): Mix {
    return createMix(presetId, { ...createRecord(LAYER_IDS, () => 0), ...levels });
}
