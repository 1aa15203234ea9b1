import type { ReactElement } from "react";
import { View } from "react-native";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { useLayout } from "@/hooks/useLayout";
import { ToolGrid } from "@/screens/create/ToolGrid";
import { SoundscapeCard } from "@/screens/soundscape/SoundscapeCard";

export function CreateScreen(): ReactElement {
    const { isTablet, isLandscape, isPhoneLandscape, hasLargeText } = useLayout();
    const columnCount = (isTablet && isLandscape ? 4 : 2) / (hasLargeText ? 2 : 1);

    return (
        <Screen isTabRoot title="Create">
            <ScrollBody className={isPhoneLandscape ? "flex-row pb-2" : undefined}>
                <SoundscapeCard variant="create" className={isPhoneLandscape ? "w-[44%]" : "grow"} />
                <View className={isPhoneLandscape ? "flex-1" : undefined}>
                    <ToolGrid columnCount={columnCount} />
                </View>
            </ScrollBody>
        </Screen>
    );
}
