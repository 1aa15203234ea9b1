import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { StoryEntry } from "@/api/generated";
import { Button } from "@/components/Button";
import { RichText } from "@/components/RichText";
import { useLayout } from "@/hooks/useLayout";
import { ContentImage } from "@/screens/content/ContentImage";
import { DetailHeading } from "@/screens/content/DetailHeading";
import { joinDetails, STORY_TYPE_LABELS } from "@/systems/content/descriptions";
import { openWebPage } from "@/systems/links/openLink";
import { formatLocalDate } from "@/systems/time/formatTime";
import { timeSettings$ } from "@/systems/time/timeSettings";
import { getReadingMinutes } from "@/utils/richText";

/** The reading view. Its width keeps a line under about 75 characters. */
export function Article({ entry }: { entry: StoryEntry }): ReactElement {
    const { type, sourceName, title, body, image, url } = entry;
    const { isPhoneLandscape } = useLayout();
    const date = useValue(() => formatLocalDate(entry.date, "longWithYear", timeSettings$.get()));

    return (
        <View className="w-full max-w-[600px] gap-6 self-center px-1 pt-3">
            <DetailHeading
                label={joinDetails(STORY_TYPE_LABELS[type], sourceName)}
                title={title}
                details={joinDetails(date, `${getReadingMinutes(body)} min read`)}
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
        </View>
    );
}
