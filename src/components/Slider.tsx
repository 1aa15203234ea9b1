import { type ReactElement, type ReactNode, useEffect } from "react";
import { type AccessibilityActionEvent, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clamp } from "@/utils/math";

const MAX_VALUE = 100;
const ACCESSIBILITY_STEP = 5;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface SliderProps {
    label: string;
    /** An integer from 0 to 100. */
    value: number;
    /** Written by the slider: it follows the finger during a drag, and value otherwise. The children draw from it. */
    position: SharedValue<number>;
    onChange: (value: number) => void;
    isVertical?: boolean;
    className: string;
    children: ReactNode;
}

/** Drags relative to the touch, so touching a slider never makes the sound jump. */
export function Slider({
    label,
    value,
    position,
    onChange,
    isVertical,
    className,
    children,
}: SliderProps): ReactElement {
    const trackLength = useSharedValue(MAX_VALUE);
    const isDragging = useSharedValue(false);

    useEffect(() => {
        if (!isDragging.get()) {
            position.set(withTiming(value));
        }
    }, [value, position, isDragging]);

    const dragGesture = Gesture.Pan()
        .withTestId(label)
        .onStart(() => isDragging.set(true))
        .onChange(({ changeX, changeY }) => {
            const previousPosition = position.get();
            const change = ((isVertical ? -changeY : changeX) / trackLength.get()) * MAX_VALUE;
            const nextPosition = clamp(previousPosition + change, 0, MAX_VALUE);
            position.set(nextPosition);
            if (Math.round(nextPosition) !== Math.round(previousPosition)) {
                scheduleOnRN(onChange, Math.round(nextPosition));
            }
        })
        .onFinalize(() => isDragging.set(false));
    const directedGesture = isVertical
        ? dragGesture.activeOffsetY([-3, 3])
        : dragGesture.activeOffsetX([-5, 5]).failOffsetY([-10, 10]);

    const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
        const step = nativeEvent.actionName === "increment" ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
        onChange(clamp(value + step, 0, MAX_VALUE));
    };

    return (
        <GestureDetector gesture={directedGesture} touchAction={isVertical ? "none" : "pan-y"}>
            <View
                accessible
                // iOS derives the adjustable trait only from this spelling, not from role="slider".
                accessibilityRole="adjustable"
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                aria-label={label}
                aria-valuemin={0}
                aria-valuemax={MAX_VALUE}
                aria-valuenow={value}
                className={className}
                onAccessibilityAction={handleAccessibilityAction}
                onLayout={({ nativeEvent: { layout } }) => trackLength.set(isVertical ? layout.height : layout.width)}
            >
                {children}
            </View>
        </GestureDetector>
    );
}
