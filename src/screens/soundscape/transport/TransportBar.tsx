import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { PlayButton } from "@/screens/soundscape/transport/PlayButton";
import { RecordButton } from "@/screens/soundscape/transport/RecordButton";
import { SavePresetButton } from "@/screens/soundscape/transport/SavePresetButton";
import { SleepTimerButton } from "@/screens/soundscape/transport/SleepTimerButton";
import { randomizeSoundscape } from "@/systems/soundscape/presetLoading";
import { mergeClasses } from "@/utils/mergeClasses";

export function TransportBar({ className }: { className: string }): ReactElement {
    return (
        <View className={mergeClasses("flex-row items-center justify-between", className)}>
            <IconButton icon="dice-outline" label="Roll the dice" onPress={randomizeSoundscape} />
            <SavePresetButton />
            <PlayButton size="extraLarge" />
            <RecordButton />
            <SleepTimerButton />
        </View>
    );
}
