import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "@/hooks/useLayout";
import { clamp } from "@/utils/math";

const LIST_WIDTH_RATIO = 0.42;
const MIN_LIST_WIDTH = 292;
const MAX_LIST_WIDTH = 380;

interface SplitViewProps {
    /** Without it, the list takes the whole width. */
    detail: ReactElement | undefined;
    children: ReactNode;
}

export function SplitView({ detail, children }: SplitViewProps): ReactElement {
    const { contentWidth } = useLayout();
    const listWidth = clamp(contentWidth * LIST_WIDTH_RATIO, MIN_LIST_WIDTH, MAX_LIST_WIDTH);

    return (
        <View className="flex-1 flex-row">
            <View style={{ width: detail ? listWidth : "100%" }}>{children}</View>
            {detail && (
                <View className="mt-1 mr-4 mb-3 flex-1 overflow-hidden rounded-card border border-divider">
                    {detail}
                </View>
            )}
        </View>
    );
}
