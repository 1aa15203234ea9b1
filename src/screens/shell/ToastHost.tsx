import { AnimatePresence, Motion } from "@legendapp/motion";
import { useValue } from "@legendapp/state/react";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useLayout } from "@/hooks/useLayout";
import { dismissToast, toast$ } from "@/systems/overlays/toast";
import { COLORS } from "@/theme/colors";

const TONE_ICONS = { success: "checkmark-circle", info: "information-circle", error: "alert-circle" } as const;
// Clears the tabs and the now-playing strip or transport above them.
const BOTTOM_OFFSET = 136;
const TOP_OFFSET = 8;
const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

export function ToastHost(): ReactElement {
    const toast = useValue(toast$);
    const insets = useSafeAreaInsets();
    const keyboardHeight = useKeyboardState((state) => state.height);
    const { sidebarWidth, isPhoneLandscape } = useLayout();
    const tone = toast?.tone ?? "success";
    const action = toast?.action;
    // On a phone in landscape, the bottom offset would reach the middle of the screen.
    const verticalPosition = isPhoneLandscape
        ? { top: insets.top + TOP_OFFSET }
        : { bottom: Math.max(insets.bottom + BOTTOM_OFFSET, keyboardHeight) };

    useEffect(() => {
        if (toast) {
            const timeout = setTimeout(
                dismissToast,
                tone === "success" && !toast.action ? SHORT_DURATION_MS : LONG_DURATION_MS,
            );
            return () => clearTimeout(timeout);
        }
    }, [toast, tone]);

    return (
        <View
            pointerEvents="box-none"
            className="absolute right-0 items-center px-4 pb-2"
            style={{ ...verticalPosition, left: sidebarWidth }}
        >
            <AnimatePresence>
                {toast ? (
                    <Motion.View
                        key="toast"
                        role="status"
                        pointerEvents={action ? "auto" : "none"}
                        className="min-h-11 max-w-full flex-row items-center gap-2 rounded-[22px] bg-foreground px-4"
                        initial={{ opacity: 0 }}
                        animate={{ opacity: 1 }}
                        exit={{ opacity: 0 }}
                        transition={{ type: "timing", duration: 160 }}
                    >
                        <Icon name={TONE_ICONS[tone]} color={COLORS.canvas} />
                        <Text className="shrink py-2 font-medium text-canvas">{toast.message}</Text>
                        {action && (
                            <Touchable
                                label={action.label}
                                className="justify-center pl-2"
                                onPress={() => {
                                    dismissToast();
                                    action.onPress();
                                }}
                            >
                                <Text className="font-semibold text-button">{action.label}</Text>
                            </Touchable>
                        )}
                    </Motion.View>
                ) : null}
            </AnimatePresence>
        </View>
    );
}
