import { type ReactElement, type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

interface SkeletonProps {
    /** What a screen reader announces, such as "Loading releases". */
    label: string;
    className?: string;
    /** Views with the bg-raised class, shaped like the content that is loading. */
    children: ReactNode;
}

export function Skeleton({ label, className, children }: SkeletonProps): ReactElement {
    const opacity = useSharedValue(0.5);
    const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => opacity.set(withRepeat(withTiming(1, { duration: 900 }), -1, true)), [opacity]);

    return (
        <Animated.View style={opacityStyle}>
            <View accessible role="progressbar" aria-label={label} className={className}>
                {children}
            </View>
        </Animated.View>
    );
}
