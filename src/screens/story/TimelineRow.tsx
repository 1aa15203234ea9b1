import { format, parseISO } from "date-fns";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { StoryEntry } from "@/api/generated";
import { Button } from "@/components/Button";
import { RichText } from "@/components/RichText";
import { Text } from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { ContentImage } from "@/screens/content/ContentImage";
import { openWebPage } from "@/systems/links/openLink";
import { mergeClasses } from "@/utils/mergeClasses";

interface TimelineRowProps {
    entry: StoryEntry;
    color: string;
    /** Where the line ends, at the next entry. */
    nextColor: string;
}

export function TimelineRow({ entry, color, nextColor }: TimelineRowProps): ReactElement {
    const { title, body, image, url } = entry;
    const { isTwoPane } = useLayout();
    const date = parseISO(entry.date);

    const dateLabel = (
        <View className={isTwoPane ? "w-24 items-end" : "flex-row items-baseline gap-2"}>
            <Text variant="title" isTabular maxFontSizeMultiplier={1.2} className="font-light">
                {format(date, "yyyy")}
            </Text>
            <Text variant="label">{format(date, "MMM")}</Text>
        </View>
    );

    return (
        <View className={mergeClasses("mx-auto w-full max-w-[760px] flex-row", isTwoPane ? "gap-6" : "gap-4 pl-2")}>
            {isTwoPane && dateLabel}
            <View className="items-center">
                <LinearGradient colors={[color, nextColor]} className="absolute inset-y-0 w-0.5 opacity-50" />
                <View
                    className="mt-3 size-3 rounded-full"
                    style={{ backgroundColor: color, boxShadow: `0 0 8px ${color}` }}
                />
            </View>
            <View className="flex-1 flex-row items-start gap-6 pb-8">
                <View className={mergeClasses("flex-1 gap-1.5", isTwoPane && "pt-1.5")}>
                    <View className="flex-row items-center gap-3">
                        <View className="flex-1">
                            {!isTwoPane && dateLabel}
                            <Text role="heading" variant="lead" className="font-semibold">
                                {title}
                            </Text>
                        </View>
                        {image && !isTwoPane && <ContentImage image={image} className="size-14" />}
                    </View>
                    <RichText source={body} />
                    {url ? (
                        <Button
                            role="link"
                            variant="link"
                            label="Read more"
                            className="self-start"
                            onPress={() => openWebPage(url)}
                        />
                    ) : null}
                </View>
                {image && isTwoPane && <ContentImage image={image} className="size-24" />}
            </View>
        </View>
    );
}
