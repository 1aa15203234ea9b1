import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { ContentImage } from "@/screens/content/ContentImage";
import type { PlayableVideo } from "@/systems/content/videoPlayback";
import { mergeClasses } from "@/utils/mergeClasses";

const PLAYBACK_ICONS = { inline: "play", external: "open-outline" } as const;

export interface VideoPosterProps {
    video: PlayableVideo;
    /** False offline, unless the video is a downloaded file. */
    isAvailable: boolean;
}

export function VideoPoster({ video, isAvailable }: VideoPosterProps): ReactElement {
    const icon = isAvailable ? PLAYBACK_ICONS[video.playback] : "cloud-offline-outline";

    return (
        <View className="items-center justify-center">
            <ContentImage isLarge image={video.thumbnail} className="aspect-video w-full" />
            <View
                className={mergeClasses(
                    "absolute size-12 items-center justify-center rounded-full bg-black/60",
                    icon === "play" && "pl-0.5",
                )}
            >
                <Icon name={icon} size={22} />
            </View>
        </View>
    );
}
