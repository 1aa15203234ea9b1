import type { ReactElement } from "react";
import { View } from "react-native";
import type { Release } from "@/api/generated";
import { Text } from "@/components/Text";
import { type Layout, useLayout } from "@/hooks/useLayout";
import { ContentImage } from "@/screens/content/ContentImage";
import { useCollection } from "@/screens/content/useCollection";
import { ReleaseButtons } from "@/screens/music/ReleaseButtons";
import { describeRelease, describeTracks, joinDetails } from "@/systems/content/descriptions";
import { mergeClasses } from "@/utils/mergeClasses";

const MAX_DISPLAY_TITLE_LENGTH = 24;

function getCoverSize({ isTwoPane, isPhoneLandscape, contentWidth }: Layout): number {
    if (isPhoneLandscape) {
        return 148;
    }
    return isTwoPane ? Math.min(contentWidth * 0.36, 248) : Math.min(contentWidth * 0.56, 260);
}

export function ReleaseHeader({ release }: { release: Release }): ReactElement {
    const layout = useLayout();
    const { isTwoPane, isTablet } = layout;
    const details = joinDetails(describeRelease(release, useCollection("settings")), describeTracks(release.tracks));

    return (
        <View className={isTwoPane ? "flex-row items-end gap-6 pt-1 pb-5" : "-mt-6 gap-3.5 pb-3"}>
            <View
                accessible
                role="img"
                aria-label={`Cover of ${release.title}`}
                className="self-center rounded-card"
                style={{ width: getCoverSize(layout), boxShadow: "0 16px 40px rgba(0, 0, 0, 0.45)" }}
            >
                <ContentImage
                    isLarge
                    image={release.cover}
                    placeholderIcon="disc-outline"
                    className="aspect-square w-full rounded-card"
                />
            </View>
            <View className={mergeClasses("gap-0.5", isTwoPane && "flex-1")}>
                <Text
                    role="heading"
                    variant={isTwoPane ? "title" : "headline"}
                    className={mergeClasses(
                        "font-bold",
                        !isTwoPane && "text-center",
                        isTablet && release.title.length <= MAX_DISPLAY_TITLE_LENGTH && "text-[40px] leading-[48px]",
                    )}
                >
                    {release.title}
                </Text>
                <Text
                    variant={isTwoPane ? "body" : "caption"}
                    className={mergeClasses("pb-3 text-white/75", !isTwoPane && "text-center")}
                >
                    {details}
                </Text>
                <ReleaseButtons release={release} />
            </View>
        </View>
    );
}
