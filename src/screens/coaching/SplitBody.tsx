import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { ScrollBody } from "@/components/ScrollBody";
import { useLayout } from "@/hooks/useLayout";

interface SplitBodyProps {
    /** Above the children in portrait, and in a pane beside them in landscape. */
    intro: ReactNode;
    /** The main button and its notices, which stay in view where there is room. */
    footer: ReactNode;
    /** False lets the footer scroll with the content. */
    canPinFooter?: boolean;
    children: ReactNode;
}

/** The body of a form. The children keep their position in the tree, so rotation keeps a field's focus. */
export function SplitBody({ intro, footer, canPinFooter = true, children }: SplitBodyProps): ReactElement {
    const { isLandscape, isPhoneLandscape, hasLargeText } = useLayout();
    const isFooterPinned = canPinFooter && !isPhoneLandscape && !hasLargeText;

    return (
        <View className="flex-1 flex-row">
            {isLandscape && (
                <View className="-mr-4 flex-1">
                    <ScrollBody>{intro}</ScrollBody>
                </View>
            )}
            <View className="flex-1">
                <ScrollBody isNarrow>
                    {!isLandscape && intro}
                    {children}
                    {!isFooterPinned && <View className="mt-auto gap-2">{footer}</View>}
                </ScrollBody>
                {isFooterPinned && (
                    <View className="w-full max-w-[680px] gap-2 self-center px-4 pt-2 pb-4">{footer}</View>
                )}
            </View>
        </View>
    );
}
