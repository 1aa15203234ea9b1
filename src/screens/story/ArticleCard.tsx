import type { ReactElement } from "react";
import { View } from "react-native";
import type { StoryEntry } from "@/api/generated";
import { Text } from "@/components/Text";
import { TouchableCard } from "@/components/TouchableCard";
import { useLayout } from "@/hooks/useLayout";
import { ContentImage } from "@/screens/content/ContentImage";
import { describeStoryEntry } from "@/systems/content/descriptions";
import { mergeClasses } from "@/utils/mergeClasses";
import { getExcerpt } from "@/utils/richText";

interface ArticleCardProps {
    entry: StoryEntry;
    isSelected?: boolean;
    onSelect: (entry: StoryEntry) => void;
}

/** It fills the height that it is given. */
export function ArticleCard({ entry, isSelected, onSelect }: ArticleCardProps): ReactElement {
    const { title, body, image } = entry;
    const { isPhoneLandscape } = useLayout();
    const label = describeStoryEntry(entry);

    return (
        <TouchableCard
            label={`${title}, ${label}`}
            className={mergeClasses("grow p-0", isSelected && "border-accent bg-raised")}
            onPress={() => onSelect(entry)}
        >
            {image && (
                <ContentImage
                    isLarge
                    image={image}
                    className={mergeClasses("rounded-none", isPhoneLandscape ? "h-16" : "h-28")}
                />
            )}
            <View className="gap-1 p-3.5">
                <Text variant="label" numberOfLines={2}>
                    {label}
                </Text>
                <Text variant="lead" numberOfLines={2} className="font-semibold leading-[22px]">
                    {title}
                </Text>
                <Text variant="caption" numberOfLines={image ? 2 : 5}>
                    {getExcerpt(body)}
                </Text>
            </View>
        </TouchableCard>
    );
}
