import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import type { Track } from "@/api/generated";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { PreviewProgress } from "@/screens/music/PreviewProgress";
import { isOnline$ } from "@/systems/connection/connection";
import { isPreviewActive } from "@/systems/content/releaseActions";
import { getMediaStatus } from "@/systems/playback/media";
import { COLORS } from "@/theme/colors";
import { formatDuration } from "@/utils/format";
import { mergeClasses } from "@/utils/mergeClasses";

export function TrackRow({ track, onPress }: { track: Track; onPress: () => void }): ReactElement {
    const status = useValue(() => getMediaStatus(track.id));
    const isActive = useValue(() => isPreviewActive(track.id));
    const isDisabled = !useValue(isOnline$) && !isActive;
    const isCurrent = isActive || status === "paused";

    return (
        <Touchable
            label={`${isActive ? "Pause" : "Preview"} ${track.title}`}
            disabled={isDisabled}
            className={mergeClasses(
                "min-h-12 flex-row items-center gap-2.5 border-white/10 border-b py-2",
                isDisabled && "opacity-60",
            )}
            onPress={onPress}
        >
            <View className="min-w-5 items-start">
                {status === "loading" && <ActivityIndicator aria-hidden color={COLORS.link} />}
                {status === "playing" && <Icon name="pause" size={16} color={COLORS.link} />}
                {status === "paused" && <Icon name="play" size={16} color={COLORS.link} />}
                {!isCurrent && (
                    <Text isTabular className="text-muted">
                        {track.number}
                    </Text>
                )}
            </View>
            <Text numberOfLines={2} className={mergeClasses("flex-1", isCurrent && "text-link")}>
                {track.title}
            </Text>
            {isCurrent ? (
                <PreviewProgress />
            ) : (
                <Text variant="caption" isTabular>
                    {formatDuration(track.durationSec)}
                </Text>
            )}
        </Touchable>
    );
}
