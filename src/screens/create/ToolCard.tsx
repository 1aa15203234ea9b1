import type { Href } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { TouchableCard } from "@/components/TouchableCard";
import { useLayout } from "@/hooks/useLayout";
import { mergeClasses } from "@/utils/mergeClasses";
import { openRoute } from "@/utils/navigation";

interface ToolCardProps {
    title: string;
    subtitle: string;
    href: Href;
    /** A picture of the tool's current setting. */
    children: ReactNode;
}

export function ToolCard({ title, subtitle, href, children }: ToolCardProps): ReactElement {
    const { isPhoneLandscape } = useLayout();

    return (
        <TouchableCard
            label={`${title}, ${subtitle}`}
            className={mergeClasses("grow", isPhoneLandscape ? "py-2.5" : "gap-5")}
            onPress={() => openRoute(href)}
        >
            <View className="min-h-[60px] justify-center">{children}</View>
            <View className="-mr-2">
                <Text className="font-semibold text-[14.5px] tracking-[-0.1px]">{title}</Text>
                <Text variant="caption">{subtitle}</Text>
            </View>
        </TouchableCard>
    );
}
