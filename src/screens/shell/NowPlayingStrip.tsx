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
    className: string;
}

export function NowPlayingStrip({ isCompact, className }: NowPlayingStripProps): ReactElement | null {
    const nowPlaying = useValue(nowPlaying$);
    const pathname = usePathname();
    if (!nowPlaying || (!isCompact && nowPlaying.href === pathname)) {
        return null;
    }
    const { title, subtitle, artwork, href } = nowPlaying;

    return (
        <View
            className={mergeClasses("flex-row items-center rounded-[14px] border border-white/10 bg-raised", className)}
        >
            <Touchable
                label={`Now playing: ${title}, ${subtitle}`}
                className={mergeClasses("flex-1 flex-row items-center pl-1.5", isCompact ? "gap-2" : "gap-3 py-1.5")}
                onPress={() => openRoute(href)}
            >
                <Artwork source={artwork} className={mergeClasses("rounded-lg", isCompact ? "size-8" : "size-10")} />
                <View className="flex-1">
                    <Text
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.3}
                        className="font-semibold text-[14px] leading-[18px]"
                    >
                        {title}
                    </Text>
                    <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                        {subtitle}
                    </Text>
                </View>
            </Touchable>
            <IconButton variant="plain" icon="stop" label={`Stop ${title}`} onPress={stopNowPlaying} />
        </View>
    );
}
