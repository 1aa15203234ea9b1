import { type ReactElement, useState } from "react";
import { RichText } from "@/components/RichText";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useLayout } from "@/hooks/useLayout";
import { getExcerpt, truncateAtWord } from "@/utils/richText";

// Two lines of body text hold about one character for every 5 points of the screen's width, with room for "More".
const POINTS_PER_EXCERPT_CHARACTER = 4.8;

export function ReleaseStory({ story, isCollapsible }: { story: string; isCollapsible: boolean }): ReactElement {
    const [isExpanded, setIsExpanded] = useState(false);
    const excerptLength = Math.floor(useLayout().contentWidth / POINTS_PER_EXCERPT_CHARACTER);

    if (isExpanded || !isCollapsible || story.length <= excerptLength) {
        return <RichText source={story} />;
    }
    return (
        <Touchable label="Read the story of this release" onPress={() => setIsExpanded(true)}>
            <Text className="text-white/80 leading-[23px]">
                {truncateAtWord(getExcerpt(story), excerptLength)} <Text className="font-semibold text-link">More</Text>
            </Text>
        </Touchable>
    );
}
