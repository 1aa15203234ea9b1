import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { MacroId } from "@/audio/soundscape/mix";
import { Slider } from "@/components/Slider";
import { Text } from "@/components/Text";
import { AnimateToggle } from "@/screens/soundscape/controls/AnimateToggle";
import { useControlSlider } from "@/screens/soundscape/controls/useControlSlider";

export function MacroSlider({ macroId }: { macroId: MacroId }): ReactElement {
    const { sliderProps, livePosition } = useControlSlider(macroId);
    const fillStyle = useAnimatedStyle(() => ({ width: `${livePosition.get()}%` }));

    return (
        <View className="flex-row gap-2">
            <Slider {...sliderProps} className="min-h-[46px] flex-1 gap-2 pt-1">
                <View className="flex-row items-center justify-between">
                    <Text className="shrink font-medium text-[14px]">{sliderProps.label}</Text>
                    <Text variant="caption" isTabular>
                        {sliderProps.value}
                    </Text>
                </View>
                <View className="mb-2 rounded-full bg-track">
                    <Animated.View style={fillStyle}>
                        <View className="h-1 rounded-full bg-foreground" />
                        <View className="absolute -top-[7px] -right-[9px] size-[18px] rounded-full bg-foreground" />
                    </Animated.View>
                </View>
            </Slider>
            <AnimateToggle controlId={macroId} />
        </View>
    );
}
