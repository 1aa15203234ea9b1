import { useValue } from "@legendapp/state/react";
import { usePathname } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Artwork } from "@/components/Artwork";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { nowPlaying$, stopNowPlaying } from "@/systems/playback/nowPlaying";
import { mergeClasses } from "@/utils/mergeClasses";
import { openRoute } from "@/utils/navigation";

interface NowPlayingStripProps {
    /** A compact strip takes no height from the screen, so it also shows on its source's screen. */
    isCompact?: boolean;
    /** Puts the cover above the text, for a column too narrow to hold both in a row. */
    isStacked?: boolean;
    className: string;
}

export function NowPlayingStrip({ isCompact, isStacked, className }: NowPlayingStripProps): ReactElement | null {
    const nowPlaying = useValue(nowPlaying$);
    const pathname = usePathname();
    if (!nowPlaying || (!isCompact && nowPlaying.href === pathname)) {
        return null;
    }
    const { title, subtitle, artwork, href } = nowPlaying;
    const rowArtworkClass = isCompact ? "size-8" : "size-10";
    const lineCount = isStacked ? 2 : 1;

    return (
        <View
            className={mergeClasses("flex-row items-center rounded-[14px] border border-white/10 bg-raised", className)}
        >
            <Touchable
                label={`Now playing: ${title}, ${subtitle}`}
                className={mergeClasses(
                    "flex-1 flex-row items-center pl-1.5",
                    isCompact ? "gap-2" : "gap-3 py-1.5",
                    isStacked && "flex-col items-stretch p-2",
                )}
                onPress={() => openRoute(href)}
            >
                <Artwork
                    source={artwork}
                    className={mergeClasses("rounded-lg", isStacked ? "aspect-square w-full" : rowArtworkClass)}
                />
                <View className={isStacked ? "pr-9 pl-0.5" : "flex-1"}>
                    <Text
                        numberOfLines={lineCount}
                        maxFontSizeMultiplier={1.3}
                        className="font-semibold text-[14px] leading-[18px]"
                    >
                        {title}
                    </Text>
                    <Text variant="caption" numberOfLines={lineCount} maxFontSizeMultiplier={1.3}>
                        {subtitle}
                    </Text>
                </View>
            </Touchable>
            <IconButton
                variant="plain"
                icon="stop"
                label={`Stop ${title}`}
                className={isStacked ? "absolute right-0 bottom-1" : undefined}
                onPress={stopNowPlaying}
            />
        </View>
    );
}
