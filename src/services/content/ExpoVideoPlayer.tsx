import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactElement, useEffect, useImperativeHandle } from "react";
import type { VideoPlayerProps } from "@/services/content/contentServices";

export function ExpoVideoPlayer({ uri, ref, onPlay, onError }: VideoPlayerProps): ReactElement {
    const player = useVideoPlayer(uri);

    useImperativeHandle(ref, () => ({ pause: () => player.pause() }));
    useEventListener(player, "playingChange", ({ isPlaying }) => {
        if (isPlaying) {
            onPlay();
        }
    });
    useEventListener(player, "statusChange", ({ status }) => {
        if (status === "error") {
            onError();
        }
    });
    useEffect(() => player.play(), [player]);

    return (
        <VideoView
            player={player}
            contentFit="contain"
            fullscreenOptions={{ enable: true }}
            style={{ width: "100%", height: "100%" }}
        />
    );
}
