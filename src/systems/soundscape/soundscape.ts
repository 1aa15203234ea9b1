import type { Observable } from "@legendapp/state";
import { type BuiltInPreset, DEFAULT_PRESET } from "@/audio/soundscape/presets";
import { type Preset, presetSchema } from "@/systems/soundscape/preset";
import { createPersistedState } from "@/systems/storage/persistedState";

export function convertBuiltInPreset({ id, name, mix }: BuiltInPreset): Preset {
    return { id, name, coverId: id, mix };
}

/** The loaded preset with the listener's changes. Launch restores it without playing. */
export const soundscape$: Observable<Preset> = createPersistedState({
    key: "soundscape",
    schema: presetSchema,
    initialValue: convertBuiltInPreset(DEFAULT_PRESET),
});
