import { type ReactElement, type ReactNode, useEffect } from "react";
import { ScrollView, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { mergeClasses } from "@/utils/mergeClasses";

const MAX_PANEL_WIDTH = 540;
const ENTRY_OFFSET = 80;
const DISMISS_DISTANCE = 80;

export interface SheetPanelProps {
    title: string;
    closeLabel?: string;
    onClose: () => void;
    children: ReactNode;
}

/** Sits at the bottom of a phone and in the center of a tablet. Dragging its header down closes it. */
export function SheetPanel({ title, closeLabel = "Done", onClose, children }: SheetPanelProps): ReactElement {
    const insets = useSafeAreaInsets();
    const { isTablet } = useLayout();
    const offsetY = useSharedValue(ENTRY_OFFSET);
    const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

    useEffect(() => offsetY.set(withSpring(0)), [offsetY]);

    const dragGesture = Gesture.Pan()
        .activeOffsetY(10)
        .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
        .onEnd(({ translationY }) => {
            if (translationY > DISMISS_DISTANCE) {
                scheduleOnRN(onClose);
            } else {
                offsetY.set(withSpring(0));
            }
        });

    return (
        <KeyboardAvoidingView
            behavior="padding"
            pointerEvents="box-none"
            style={{
                flex: 1,
                alignItems: "center",
                justifyContent: isTablet ? "center" : "flex-end",
                paddingTop: insets.top + 12,
            }}
        >
            <Animated.View style={[{ width: "100%", maxWidth: MAX_PANEL_WIDTH, flexShrink: 1 }, offsetStyle]}>
                <View
                    role="dialog"
                    aria-modal
                    aria-label={title}
                    onAccessibilityEscape={onClose}
                    className={mergeClasses(
                        "shrink overflow-hidden rounded-t-3xl bg-surface",
                        isTablet && "mb-8 rounded-3xl border border-divider",
                    )}
                    style={{ paddingBottom: isTablet ? 0 : insets.bottom }}
                >
                    <GestureDetector gesture={dragGesture}>
                        <View collapsable={false} className="px-4 pt-2">
                            <View className="h-[5px] w-9 self-center rounded-full bg-track" />
                            <View className="flex-row items-center gap-3 py-1.5">
                                <Text role="heading" variant="heading" numberOfLines={3} className="flex-1">
                                    {title}
                                </Text>
                                <Button variant="link" label={closeLabel} onPress={onClose} />
                            </View>
                        </View>
                    </GestureDetector>
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        alwaysBounceVertical={false}
                        contentContainerClassName="gap-3 px-4 pb-4"
                    >
                        {children}
                    </ScrollView>
                </View>
            </Animated.View>
        </KeyboardAvoidingView>
    );
}
