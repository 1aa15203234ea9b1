import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { PresetSheet } from "@/screens/soundscape/presets/PresetSheet";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import { COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

// A longer name wraps in smaller type.
const MAX_TITLE_LENGTH = 14;

export function PresetTitle(): ReactElement {
    const name = useValue(soundscape$.name);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const isLongName = name.length > MAX_TITLE_LENGTH;

    return (
        <>
            <Touchable label={`Preset: ${name}`} className="shrink" onPress={() => setIsSheetOpen(true)}>
                <Text variant="label" className="text-white/80">
                    Preset
                </Text>
                <View className="flex-row items-center gap-2">
                    <Text
                        variant={isLongName ? "heading" : "title"}
                        className={mergeClasses("shrink", isLongName && "max-w-52")}
                    >
                        {name}
                    </Text>
                    <Icon name="chevron-down" size={18} color={COLORS.muted} />
                </View>
            </Touchable>
            <PresetSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
        </>
    );
}
