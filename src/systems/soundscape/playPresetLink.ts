import { playSoundscape } from "@/systems/playback/transport";
import { parsePresetLink } from "@/systems/soundscape/presetLink";
import { loadLinkedPreset } from "@/systems/soundscape/presetLoading";
import { openRoute } from "@/utils/navigation";

/** Plays the preset of a release or a vault item, and shows it on the Soundscape screen. */
export function playPresetLink(link: string): void {
    if (loadLinkedPreset(parsePresetLink(link))) {
        playSoundscape();
        openRoute("/soundscape");
    }
}
