import { useValue } from "@legendapp/state/react";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { formatKeyName } from "@/music/spelling";
import { SoundscapeVisualizer } from "@/screens/soundscape/SoundscapeVisualizer";
import { PlayButton } from "@/screens/soundscape/transport/PlayButton";
import { SleepTimerButton } from "@/screens/soundscape/transport/SleepTimerButton";
import { useKeepScreenAwake } from "@/systems/playback/useKeepScreenAwake";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import { goBack } from "@/utils/navigation";

export function FullScreenVisualizer(): ReactElement {
    const presetName = useValue(soundscape$.name);
    const keyName = useValue(() => formatKeyName(soundscape$.mix.get()));
    const [areControlsVisible, setAreControlsVisible] = useState(true);
    useKeepScreenAwake();

    return (
        <View className="flex-1 bg-black">
            <StatusBar hidden />
            <SoundscapeVisualizer />
            <Touchable
                label={areControlsVisible ? "Hide controls" : "Show controls"}
                className="absolute inset-0"
                onPress={() => setAreControlsVisible(!areControlsVisible)}
            />
            {areControlsVisible && (
                <SafeAreaView
                    pointerEvents="box-none"
                    style={{ flex: 1, justifyContent: "space-between", padding: 16 }}
                >
                    <IconButton
                        icon="contract-outline"
                        label="Leave full screen"
                        className="self-end"
                        onPress={goBack}
                    />
                    <View className="flex-row items-center gap-3">
                        <View className="flex-1">
                            <Text role="heading" variant="headline" numberOfLines={1}>
                                {presetName}
                            </Text>
                            <Text variant="caption">{keyName}</Text>
                        </View>
                        <SleepTimerButton />
                        <PlayButton size="large" />
                    </View>
                </SafeAreaView>
            )}
        </View>
    );
}
