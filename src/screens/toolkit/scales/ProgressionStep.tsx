import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { Easing, useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";
import { TICK_INTERVAL_SEC } from "@/audio/graph/audioEnvironment";
import { Text } from "@/components/Text";
import { useIsScreenVisible } from "@/hooks/useIsScreenVisible";
import type { Chord } from "@/music/chords";
import { TOOL_COLORS } from "@/screens/toolkit/toolColors";
import { getSoundingChordIndex } from "@/systems/toolkit/scalesTool";
import { progressionPosition$ } from "@/systems/toolkit/toolkitAudio";

/** The position arrives once a tick, and the bar interpolates between ticks. */
const TICK_TIMING = { duration: 1000 * TICK_INTERVAL_SEC, easing: Easing.linear };

interface ProgressionStepProps {
    chord: Chord;
    chordIndex: number;
}

export function ProgressionStep({ chord, chordIndex }: ProgressionStepProps): ReactElement {
    const isSounding = useValue(getSoundingChordIndex) === chordIndex;
    const isScreenVisible = useIsScreenVisible();
    const progress = useValue(() => (isSounding && isScreenVisible ? progressionPosition$.get() % 1 : 0));
    const animatedProgress = useDerivedValue(() => (progress === 0 ? 0 : withTiming(progress, TICK_TIMING)));
    const progressStyle = useAnimatedStyle(() => ({ width: `${100 * animatedProgress.get()}%` }));

    return (
        <View className="gap-1.5">
            <Text variant="heading" className={isSounding ? "text-foreground" : "text-subtle"}>
                {chord.name}
            </Text>
            <View className="h-[3px] overflow-hidden rounded-full bg-track">
                <Animated.View style={[{ height: "100%", backgroundColor: TOOL_COLORS.scales }, progressStyle]} />
            </View>
        </View>
    );
}
