import type { ReactElement } from "react";
import { View } from "react-native";
import { KeyButton } from "@/screens/soundscape/KeyButton";
import { PresetTitle } from "@/screens/soundscape/presets/PresetTitle";
import { mergeClasses } from "@/utils/mergeClasses";

export function TitleRow({ className }: { className?: string }): ReactElement {
    return (
        <View className={mergeClasses("flex-row flex-wrap items-end justify-between gap-x-3", className)}>
            <PresetTitle />
            <KeyButton />
        </View>
    );
}
