import type { ReactElement, ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { BackButton } from "@/components/BackButton";
import { IconButton } from "@/components/IconButton";
import { Scrim } from "@/components/Scrim";
import { useContentInsets } from "@/hooks/useContentInsets";
import { useLayout } from "@/hooks/useLayout";
import { SoundscapeVisualizer } from "@/screens/soundscape/SoundscapeVisualizer";
import { openRoute } from "@/utils/navigation";

interface SoundscapeHeroProps {
    style: ViewStyle;
    /** Sits on the lower edge of the visualizer. */
    children: ReactNode;
}

export function SoundscapeHero({ style, children }: SoundscapeHeroProps): ReactElement {
    const { paddingTop, paddingLeft } = useContentInsets();
    const { isShort } = useLayout();

    return (
        <View className="justify-between" style={{ paddingTop, paddingLeft, ...style }}>
            <SoundscapeVisualizer />
            <Scrim className={isShort ? "h-3/4" : undefined} />
            <View className="flex-row justify-between px-4 py-2">
                <BackButton />
                <IconButton icon="expand-outline" label="Full screen" onPress={() => openRoute("/visualizer")} />
            </View>
            <View className="px-4 pb-3">{children}</View>
        </View>
    );
}
