import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { BackButton } from "@/components/BackButton";
import { Text } from "@/components/Text";
import { useContentInsets } from "@/hooks/useContentInsets";
import { useLayout } from "@/hooks/useLayout";
import { mergeClasses } from "@/utils/mergeClasses";

interface ScreenProps {
    title: string;
    /** A tab's first screen has a large title and no Back button. */
    isTabRoot?: boolean;
    /** Controls at the header's trailing edge. */
    actions?: ReactNode;
    children: ReactNode;
}

/** The safe area and header of a screen. Its body is a ScrollBody or a list. */
export function Screen({ title, isTabRoot, actions, children }: ScreenProps): ReactElement {
    const contentInsets = useContentInsets();
    const { isPhoneLandscape } = useLayout();

    return (
        <View className="flex-1 bg-canvas" style={contentInsets}>
            <View className={mergeClasses("flex-row items-center gap-2 px-4", isPhoneLandscape ? "pb-1" : "py-2")}>
                {!isTabRoot && <BackButton />}
                <Text
                    role="heading"
                    numberOfLines={isTabRoot ? 1 : 2}
                    variant={isTabRoot ? "title" : "lead"}
                    className={mergeClasses("flex-1", !isTabRoot && "text-center font-semibold")}
                >
                    {title}
                </Text>
                <View className="min-h-11 min-w-11 flex-row items-center justify-end gap-2">{actions}</View>
            </View>
            {children}
        </View>
    );
}
