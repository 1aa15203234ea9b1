import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { formatSpokenName, getDegreeNames, getScaleNoteNames } from "@/music/spelling";
import { TOOL_COLORS } from "@/screens/toolkit/toolColors";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";
import { COLORS } from "@/theme/colors";

export function ScaleNotes(): ReactElement {
    const { isTablet } = useLayout();
    const musicalKey = useValue(toolSettings$.key);
    const noteNames = getScaleNoteNames(musicalKey);
    const degreeNames = getDegreeNames(musicalKey.scale);

    return (
        <View
            accessible
            role="img"
            aria-label={`Notes of the scale: ${noteNames.map(formatSpokenName).join(", ")}`}
            className="flex-row"
        >
            {noteNames.map((noteName, degreeIndex) => (
                <View key={noteName} className="flex-1 items-center">
                    <Text
                        variant={isTablet ? "title" : "headline"}
                        maxFontSizeMultiplier={1.3}
                        className="font-light"
                        style={{ color: degreeIndex === 0 ? TOOL_COLORS.scales : COLORS.foreground }}
                    >
                        {noteName}
                    </Text>
                    <Text className="text-label text-subtle">{degreeNames[degreeIndex]}</Text>
                </View>
            ))}
        </View>
    );
}
