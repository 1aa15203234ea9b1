import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { StoryEntry } from "@/api/generated";
import { Button } from "@/components/Button";
import { RichText } from "@/components/RichText";
import { useLayout } from "@/hooks/useLayout";
import { ContentImage } from "@/screens/content/ContentImage";
import { DetailHeading } from "@/screens/content/DetailHeading";
import { Section } from "@/screens/content/Section";
import { useCollection } from "@/screens/content/useCollection";
import { ArticleCard } from "@/screens/story/ArticleCard";
import { joinDetails, STORY_TYPE_LABELS } from "@/systems/content/descriptions";
import { openWebPage } from "@/systems/links/openLink";
import { formatLocalDate } from "@/systems/time/formatTime";
import { timeSettings$ } from "@/systems/time/timeSettings";
import { getReadingMinutes } from "@/utils/richText";

interface ArticleProps {
    entry: StoryEntry;
    /** Opens the entry that is offered to read next. */
    onSelect: (entry: StoryEntry) => void;
}

/** The reading view. Its width keeps a line under about 75 characters. */
export function Article({ entry, onSelect }: ArticleProps): ReactElement {
    const { type, sourceName, title, body, image, url } = entry;
    const { isPhoneLandscape } = useLayout();
    const date = useValue(() => formatLocalDate(entry.date, "longWithYear", timeSettings$.get()));
    const entriesOfType = useCollection("storyEntries")?.items.filter((item) => item.type === type) ?? [entry];
    const nextEntry = entriesOfType[(entriesOfType.indexOf(entry) + 1) % entriesOfType.length];
    const isLongForm = type === "essay" || type === "interview";

    return (
        <View className="w-full max-w-[600px] gap-6 self-center px-1 pt-3">
            <DetailHeading
                label={joinDetails(STORY_TYPE_LABELS[type], sourceName)}
                title={title}
                details={isLongForm ? joinDetails(date, `${getReadingMinutes(body)} min read`) : date}
            />
            {image && !isPhoneLandscape && (
                <ContentImage isLarge image={image} className="aspect-[2] w-full rounded-card" />
            )}
            <RichText isArticle source={body} />
            {url ? (
                <Button
                    role="link"
                    variant="secondary"
                    icon="open-outline"
                    label={sourceName ? `Read at ${sourceName}` : "Read more"}
                    onPress={() => openWebPage(url)}
                />
            ) : null}
            {nextEntry !== entry && (
                <Section title="Read next" className="pt-2">
                    <ArticleCard entry={nextEntry} onSelect={onSelect} />
                </Section>
            )}
        </View>
    );
}
