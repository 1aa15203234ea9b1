import type { ReactElement } from "react";
import { View } from "react-native";
import type { Release } from "@/api/generated";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useLayout } from "@/hooks/useLayout";
import { BlurredImage } from "@/screens/content/BlurredImage";
import { ContentImage } from "@/screens/content/ContentImage";
import { Section } from "@/screens/content/Section";
import { useCollection } from "@/screens/content/useCollection";
import { useReleasePreview } from "@/screens/music/useReleasePreview";
import { describeRelease, describeTracks } from "@/systems/content/descriptions";
import { mergeClasses } from "@/utils/mergeClasses";
import { openRoute } from "@/utils/navigation";
import { getExcerpt } from "@/utils/richText";

export function NewestRelease({ release }: { release: Release }): ReactElement {
    const { id, title, cover, story, tracks } = release;
    const { isTwoPane } = useLayout();
    const { isActive, buttonProps } = useReleasePreview(release);
    const subtitle = describeRelease(release, useCollection("settings"));

    return (
        <Section title="Newest release" action={{ label: "All music", onPress: () => openRoute("/music") }}>
            <Card className="flex-row items-center gap-3 p-2.5 pr-3.5">
                <BlurredImage image={cover} />
                <View className="absolute inset-0 bg-canvas/70" />
                <Touchable
                    label={`${title}, ${subtitle}`}
                    className={mergeClasses("flex-1 flex-row items-center", isTwoPane ? "gap-5 pr-3" : "gap-3.5")}
                    onPress={() => openRoute(`/releases/${id}`)}
                >
                    <ContentImage
                        image={cover}
                        placeholderIcon="disc-outline"
                        className={isTwoPane ? "size-36" : "size-[88px]"}
                    />
                    <View className="flex-1">
                        <Text variant={isTwoPane ? "headline" : "lead"} numberOfLines={2} className="font-semibold">
                            {title}
                        </Text>
                        <Text variant="caption" className="text-white/75">
                            {[subtitle, describeTracks(tracks)].filter(Boolean).join(isTwoPane ? " · " : "\n")}
                        </Text>
                        {isTwoPane && (
                            <Text numberOfLines={3} className="pt-2 text-white/80">
                                {getExcerpt(story)}
                            </Text>
                        )}
                    </View>
                </Touchable>
                {tracks.length > 0 && (
                    <IconButton label={`${isActive ? "Pause" : "Preview"} ${title}`} {...buttonProps} />
                )}
            </Card>
        </Section>
    );
}
