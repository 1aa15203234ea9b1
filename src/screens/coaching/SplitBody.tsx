import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { ScrollBody } from "@/components/ScrollBody";
import { useLayout } from "@/hooks/useLayout";
import { mergeClasses } from "@/utils/mergeClasses";

interface SplitBodyProps {
    /** Spans both panes. */
    banner?: ReactNode;
    firstPane: ReactNode;
    children: ReactNode;
}

/** A scrolling body whose two panes are stacked in portrait and side by side in landscape. Rotation remounts neither. */
export function SplitBody({ banner, firstPane, children }: SplitBodyProps): ReactElement {
    const { isLandscape } = useLayout();

    return (
        <ScrollBody isNarrow={!isLandscape}>
            {banner}
            <View className={mergeClasses("grow gap-x-4 gap-y-3", isLandscape && "flex-row")}>
                <View className={mergeClasses("gap-3", isLandscape && "flex-1")}>{firstPane}</View>
                <View className={mergeClasses("grow gap-3", isLandscape && "flex-1")}>{children}</View>
            </View>
        </ScrollBody>
    );
}
