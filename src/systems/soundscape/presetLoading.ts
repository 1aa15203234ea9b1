import { getStringAsync } from "expo-clipboard";
import isEqual from "fast-deep-equal";
import { BUILT_IN_PRESETS } from "@/audio/soundscape/presets";
import { randomizeMix } from "@/audio/soundscape/randomizeMix";
import { formatKeyName } from "@/music/spelling";
import { presentToast } from "@/systems/overlays/toast";
import { type Preset, presetSchema } from "@/systems/soundscape/preset";
import { parsePresetLink } from "@/systems/soundscape/presetLink";
import { savedPresets$ } from "@/systems/soundscape/savedPresets";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import { createSeededRandom } from "@/utils/random";

const diceRandom = createSeededRandom(Date.now());

function replaceSoundscape(preset: Preset): void {
    // Parsing copies the mix, so that moving a slider does not change the stored preset.
    soundscape$.set(presetSchema.parse(preset));
}

function replaceWithUndo(preset: Preset, message: string): void {
    const previousPreset = soundscape$.peek();
    replaceSoundscape(preset);
    presentToast({ message, action: { label: "Undo", onPress: () => replaceSoundscape(previousPreset) } });
}

function isCurrentMixStored(): boolean {
    const currentMix = soundscape$.mix.peek();
    return [...BUILT_IN_PRESETS, ...savedPresets$.peek()].some(({ mix }) => isEqual(mix, currentMix));
}

/** Offers Undo if the replaced mix is not stored as any preset. */
export function loadPreset(preset: Preset): void {
    if (isCurrentMixStored()) {
        replaceSoundscape(preset);
    } else {
        replaceWithUndo(preset, `${preset.name} loaded`);
    }
}

/** Takes the result of parsing a link. Returns false, with a message and no change, if the link was damaged. */
export function loadLinkedPreset(preset: Preset | null): boolean {
    if (preset) {
        loadPreset(preset);
    } else {
        presentToast({ tone: "error", message: "That preset link is damaged or incomplete." });
    }
    return preset !== null;
}

export async function loadPresetFromClipboard(): Promise<void> {
    // iOS also returns empty text when the user declines its paste prompt.
    const text = await getStringAsync().catch(() => "");
    if (text === "") {
        presentToast({ tone: "error", message: "Nothing to paste. Copy a preset link, and allow pasting if asked." });
    } else {
        loadLinkedPreset(parsePresetLink(text));
    }
}

export function randomizeSoundscape(): void {
    const mix = randomizeMix(diceRandom);
    replaceWithUndo({ id: null, name: "Dice roll", coverId: null, mix }, `Rolled ${formatKeyName(mix)}`);
}
