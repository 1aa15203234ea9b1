import type { Observable } from "@legendapp/state";
import { z } from "zod";
import { getServices } from "@/services/services";
import { requestConfirmation } from "@/systems/overlays/confirmation";
import { presentToast } from "@/systems/overlays/toast";
import { type Preset, presetSchema } from "@/systems/soundscape/preset";
import { createPresetLink } from "@/systems/soundscape/presetLink";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import { createPersistedState } from "@/systems/storage/persistedState";
import { createLenientListSchema } from "@/systems/storage/storedFormat";
import { createUuid } from "@/utils/createUuid";

const savedPresetSchema = presetSchema.extend({ id: z.string(), createdAt: z.iso.datetime() });

export type SavedPreset = z.infer<typeof savedPresetSchema>;

/** Newest first. */
export const savedPresets$: Observable<SavedPreset[]> = createPersistedState({
    key: "savedPresets",
    schema: createLenientListSchema(savedPresetSchema),
    initialValue: [],
});

export function saveCurrentMix(name: string): void {
    const id = createUuid();
    // Parsing copies the mix, which the sliders go on to mutate.
    const preset = savedPresetSchema.parse({ ...soundscape$.peek(), id, name, createdAt: new Date().toISOString() });
    savedPresets$.set((presets) => [preset, ...presets]);
    soundscape$.assign({ id, name });
    presentToast({ message: "Saved to your presets" });
}

export function renamePreset(id: string, name: string): void {
    savedPresets$.set((presets) => presets.map((preset) => (preset.id === id ? { ...preset, name } : preset)));
    if (soundscape$.id.peek() === id) {
        soundscape$.name.set(name);
    }
}

export async function deletePreset({ id, name }: SavedPreset): Promise<void> {
    const isConfirmed = await requestConfirmation({
        title: `Delete “${name}”?`,
        message: "This can’t be undone. Links you have shared keep working.",
        confirmLabel: "Delete preset",
        isDestructive: true,
    });
    if (isConfirmed) {
        savedPresets$.set((presets) => presets.filter((preset) => preset.id !== id));
    }
}

export async function sharePreset({ name, mix }: Preset): Promise<void> {
    await getServices().shareText(`“${name}”, an endless soundscape for Slowlight: ${createPresetLink(name, mix)}`);
}
