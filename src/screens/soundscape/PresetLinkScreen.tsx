import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { parsePresetCode } from "@/systems/soundscape/presetLink";
import { loadLinkedPreset } from "@/systems/soundscape/presetLoading";

/** The target of a shared link. It loads the preset without playing, and hands over to the Soundscape screen. */
export function PresetLinkScreen(): null {
    const { code } = useLocalSearchParams<{ code: string }>();

    useFocusEffect(() => {
        loadLinkedPreset(parsePresetCode(code));
        router.dismissTo("/soundscape");
    });

    return null;
}
