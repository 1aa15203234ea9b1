import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { mergeClasses } from "@/utils/mergeClasses";

// Leaves room between the focused field and the keyboard for the field's error message.
const KEYBOARD_OFFSET = 56;

interface ScrollBodyProps {
    /** Centers the content in a column that stays readable on wide screens. */
    isNarrow?: boolean;
    onRefresh?: () => Promise<unknown>;
    className?: string;
    children: ReactNode;
}

/** Scrolling content with page margins, which keeps the focused field above the keyboard. */
export function ScrollBody({ isNarrow, onRefresh, className, children }: ScrollBodyProps): ReactElement {
    const refreshControl = useRefreshControl(onRefresh);

    return (
        <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_OFFSET}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={{ flexGrow: 1 }}
            refreshControl={refreshControl}
        >
            <View
                className={mergeClasses(
                    "w-full grow gap-3 self-center px-4 pt-1 pb-4",
                    isNarrow && "max-w-[680px]",
                    className,
                )}
            >
                {children}
            </View>
        </KeyboardAwareScrollView>
    );
}
