import { useValue } from "@legendapp/state/react";
import { useIsFocused } from "expo-router";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/Touchable";
import { VideoPoster, type VideoPosterProps } from "@/screens/videos/VideoPoster";
import type { VideoPlayerHandle } from "@/services/content/contentServices";
import { getServices } from "@/services/services";
import { resolveMediaUrl } from "@/systems/content/mediaUrl";
import { endVideo, startedVideoId$, startVideo, subscribeToVideoInterruptions } from "@/systems/content/videoPlayback";
import { presentToast } from "@/systems/overlays/toast";
import { stopOtherSound } from "@/systems/playback/media";

/** A poster that becomes the player. */
export function VideoStage({ video, isAvailable }: VideoPosterProps): ReactElement {
    const { VideoPlayer } = getServices();
    const playerRef = useRef<VideoPlayerHandle>(null);
    const isStarted = useValue(() => startedVideoId$.get() === video.id);
    const isFocused = useIsFocused();
    // Set once per start: a new source, such as a finished download, would restart the video.
    const [playerUri, setPlayerUri] = useState<string | null>(null);

    // A covered screen can show the same video, and must not start a second player.
    if (isStarted && isFocused && playerUri === null) {
        setPlayerUri(resolveMediaUrl(video.url));
    } else if (!isStarted && playerUri !== null) {
        setPlayerUri(null);
    }

    useEffect(() => () => endVideo(video.id), [video.id]);
    useEffect(() => {
        if (!isFocused) {
            playerRef.current?.pause();
        }
    }, [isFocused]);
    useEffect(() => subscribeToVideoInterruptions(() => playerRef.current?.pause()), []);

    // The soundscape may have been started while the video was paused.
    const handlePlay = async (): Promise<void> => {
        if (!(await stopOtherSound())) {
            playerRef.current?.pause();
        }
    };

    const handleError = (): void => {
        endVideo(video.id);
        presentToast({ tone: "error", message: "Couldn’t play the video. Check your connection and try again." });
    };

    if (playerUri !== null) {
        return (
            <View className="aspect-video w-full overflow-hidden rounded-control bg-black">
                <VideoPlayer ref={playerRef} uri={playerUri} onPlay={handlePlay} onError={handleError} />
            </View>
        );
    }
    return (
        <Touchable
            label={`Play ${video.title}`}
            disabled={!isAvailable}
            className="opacity-100"
            onPress={() => startVideo(video)}
        >
            <VideoPoster video={video} isAvailable={isAvailable} />
        </Touchable>
    );
}
