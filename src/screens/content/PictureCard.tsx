import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Image } from "@/api/generated";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { TouchableCard } from "@/components/TouchableCard";
import { ContentImage } from "@/screens/content/ContentImage";
import { mergeClasses } from "@/utils/mergeClasses";

const SCRIM_COLORS = ["rgba(0, 0, 0, 0.05)", "rgba(0, 0, 0, 0.5)", "rgba(0, 0, 0, 0.82)"] as const;

interface PictureCardProps {
    label: string;
    title: string;
    excerpt?: string;
    image: Image | null | undefined;
    isSelected?: boolean;
    onPress: () => void;
}

/** A card whose text lies over its picture, if it has one. It fills the height that it is given. */
export function PictureCard({ label, title, excerpt, image, isSelected, onPress }: PictureCardProps): ReactElement {
    return (
        <TouchableCard
            label={`${title}, ${label}`}
            className={mergeClasses(
                "grow flex-row items-end gap-2",
                image && "min-h-48 pt-20",
                isSelected && "border-foreground",
            )}
            onPress={onPress}
        >
            {image && <ContentImage isLarge image={image} className="absolute inset-0 rounded-none" />}
            {image && <LinearGradient colors={SCRIM_COLORS} className="absolute inset-0" />}
            <View className="flex-1 gap-0.5">
                <Text variant="label" numberOfLines={1} className="text-white/90">
                    {label}
                </Text>
                <Text variant="heading" numberOfLines={2}>
                    {title}
                </Text>
                {excerpt ? (
                    <Text variant="caption" numberOfLines={2} className="text-white/80">
                        {excerpt}
                    </Text>
                ) : null}
            </View>
            {!excerpt && <Icon name="chevron-forward" />}
        </TouchableCard>
    );
}
