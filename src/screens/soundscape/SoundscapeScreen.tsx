import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { useLayout } from "@/hooks/useLayout";
import { PhoneSoundscape } from "@/screens/soundscape/PhoneSoundscape";
import { TabletSoundscape } from "@/screens/soundscape/TabletSoundscape";
import { preloadSoundBank } from "@/systems/audio/soundBank";

export function SoundscapeScreen(): ReactElement {
    const { isTablet, isTwoPane } = useLayout();

    useEffect(() => preloadSoundBank(), []);

    return (
        <View className="flex-1 bg-canvas">{isTablet && isTwoPane ? <TabletSoundscape /> : <PhoneSoundscape />}</View>
    );
}
