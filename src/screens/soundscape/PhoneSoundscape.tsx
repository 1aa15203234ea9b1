import type { ReactElement } from "react";
import { View } from "react-native";
import { useContentInsets } from "@/hooks/useContentInsets";
import { useLayout } from "@/hooks/useLayout";
import { PhonePanels } from "@/screens/soundscape/PhonePanels";
import { SoundscapeHero } from "@/screens/soundscape/SoundscapeHero";
import { TitleRow } from "@/screens/soundscape/TitleRow";
import { TransportBar } from "@/screens/soundscape/transport/TransportBar";

// Fits the panel switch and five rows of layers. A short phone shrinks it and scrolls.
const PORTRAIT_PANEL_HEIGHT = 348;

/** One component tree serves both orientations, so rotation keeps the selected panel and its scroll position. */
export function PhoneSoundscape(): ReactElement {
    const { isLandscape } = useLayout();
    const { paddingTop, paddingRight } = useContentInsets();

    return (
        <View className={isLandscape ? "flex-1 flex-row" : "flex-1"}>
            <SoundscapeHero style={isLandscape ? { width: "50%" } : { flexGrow: 1 }}>
                <TitleRow />
                {isLandscape && <TransportBar className="pt-2" />}
            </SoundscapeHero>
            <View
                style={
                    isLandscape
                        ? { flex: 1, paddingTop, paddingRight }
                        : { height: PORTRAIT_PANEL_HEIGHT, flexShrink: 1 }
                }
            >
                <PhonePanels />
            </View>
            {!isLandscape && <TransportBar className="px-5 pt-2 pb-3" />}
        </View>
    );
}
