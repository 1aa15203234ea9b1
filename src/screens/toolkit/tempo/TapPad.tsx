import * as Haptics from "expo-haptics";
import { type ReactElement, useId } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from "react-native-reanimated";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";
import { Text } from "@/components/Text";
import { TouchableCard } from "@/components/TouchableCard";
import { useLayout } from "@/hooks/useLayout";
import { isTouchPress } from "@/screens/toolkit/isTouchPress";
import { TOOL_COLORS } from "@/screens/toolkit/toolColors";
import { registerTap } from "@/systems/toolkit/tempoTool";

const PRESSED_SCALE = 0.88;

export function TapPad(): ReactElement {
    const { isTablet } = useLayout();
    const gradientId = useId();
    const scale = useSharedValue(1);
    const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

    function handleTap(timestampMs: number): void {
        void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
        scale.set(withSequence(withTiming(PRESSED_SCALE, { duration: 30 }), withTiming(1, { duration: 170 })));
        registerTap(timestampMs);
    }

    return (
        <TouchableCard
            label="Tap tempo"
            className="min-h-28 grow items-center justify-center active:opacity-100"
            // The touch's own timestamp is unaffected by the time that the previous tap takes to render.
            onPressIn={(event) => isTouchPress(event) && handleTap(event.nativeEvent.timestamp)}
            onPress={(event) => !isTouchPress(event) && handleTap(performance.now())}
        >
            <View aria-hidden pointerEvents="none" className="absolute inset-0">
                <Animated.View style={[{ flex: 1 }, scaleStyle]}>
                    <Svg width="100%" height="100%" viewBox="0 0 100 100">
                        <Defs>
                            <RadialGradient id={gradientId}>
                                <Stop offset={0} stopColor={TOOL_COLORS.tempo} stopOpacity={0.3} />
                                <Stop offset={0.7} stopColor={TOOL_COLORS.tempo} stopOpacity={0.08} />
                                <Stop offset={1} stopColor={TOOL_COLORS.tempo} stopOpacity={0} />
                            </RadialGradient>
                        </Defs>
                        <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
                        <Circle
                            cx={50}
                            cy={50}
                            r={35}
                            fill="none"
                            stroke={TOOL_COLORS.tempo}
                            strokeWidth={isTablet ? 0.5 : 1}
                        />
                    </Svg>
                </Animated.View>
            </View>
            <Text variant={isTablet ? "headline" : "heading"}>Tap</Text>
        </TouchableCard>
    );
}
