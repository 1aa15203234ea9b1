import type { ReactElement } from "react";
import type { StoryEntry } from "@/api/generated";
import { PictureCard } from "@/screens/content/PictureCard";
import { describeStoryEntry } from "@/systems/content/descriptions";
import { getExcerpt } from "@/utils/richText";

interface ArticleCardProps {
    entry: StoryEntry;
    isSelected?: boolean;
    onSelect: (entry: StoryEntry) => void;
}

export function ArticleCard({ entry, isSelected, onSelect }: ArticleCardProps): ReactElement {
    return (
        <PictureCard
            label={describeStoryEntry(entry)}
            title={entry.title}
            excerpt={getExcerpt(entry.body)}
            image={entry.image}
            isSelected={isSelected}
            onPress={() => onSelect(entry)}
        />
    );
}
