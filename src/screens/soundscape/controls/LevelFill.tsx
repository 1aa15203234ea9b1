import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated";
import { applyOpacity } from "@/theme/colors";

interface LevelFillProps {
    /** From 0 to 100. */
    position: DerivedValue<number>;
    color: string;
    isVertical?: boolean;
}

/** Moves by a transform, so that a moving slider causes no layout pass. */
export function LevelFill({ position, color, isVertical }: LevelFillProps): ReactElement {
    const transformStyle = useAnimatedStyle(() => ({
        transform: isVertical ? [{ translateY: `${100 - position.get()}%` }] : [{ scaleX: position.get() / 100 }],
    }));

    return (
        <Animated.View style={[{ position: "absolute", inset: 0, transformOrigin: "left" }, transformStyle]}>
            <View className={isVertical ? "flex-1 flex-col-reverse" : "flex-1"}>
                <LinearGradient
                    className="flex-1"
                    colors={[applyOpacity(color, 0.1), applyOpacity(color, isVertical ? 0.55 : 0.4)]}
                    start={isVertical ? [0, 1] : [0, 0]}
                    end={isVertical ? [0, 0] : [1, 0]}
                />
                <View className={isVertical ? "h-[3px]" : "h-0.5"} style={{ backgroundColor: color }} />
            </View>
        </Animated.View>
    );
}
