import { createVideoPlayer, type VideoSource } from "expo-video";
import type { MediaPlayer, MediaPlayerEvent, MediaSource } from "@/services/audio/audioServices";
import { combineDisposers } from "@/utils/disposers";

const PROGRESS_INTERVAL_SEC = 0.25;

function convertSource({ uri, title, subtitle, artwork }: MediaSource): VideoSource {
    return { uri, metadata: { title, artist: subtitle, artwork: typeof artwork === "string" ? artwork : undefined } };
}

/** expo-video streams and reports a damaged file, where the audio library loads a whole file and aborts on one. */
export function openDeviceMediaPlayer(source: MediaSource, onEvent: (event: MediaPlayerEvent) => void): MediaPlayer {
    const player = createVideoPlayer(convertSource(source));
    player.staysActiveInBackground = true;
    player.showNowPlayingNotification = true;
    player.keepScreenOnWhilePlaying = false;
    player.timeUpdateEventInterval = PROGRESS_INTERVAL_SEC;
    let isReleased = false;

    const removeListeners = combineDisposers([
        player.addListener("playingChange", ({ isPlaying }) => {
            // isPlaying is also false while the player buffers, as it does after each seek.
            if (isPlaying || player.status !== "loading") {
                onEvent({ type: isPlaying ? "playing" : "paused" });
            }
        }),
        player.addListener("playToEnd", () => onEvent({ type: "ended" })),
        player.addListener("timeUpdate", ({ currentTime }) => {
            onEvent({ type: "progress", positionSec: currentTime, durationSec: player.duration });
        }),
        player.addListener("statusChange", ({ status }) => {
            if (status === "error") {
                onEvent({ type: "failed" });
            }
        }),
    ]);

    return {
        play: () => player.play(),
        pause: () => player.pause(),

        seek(positionSec) {
            player.currentTime = positionSec;
        },

        replaceSource(nextSource) {
            player.replaceAsync(convertSource(nextSource)).then(
                () => !isReleased && player.play(),
                () => !isReleased && onEvent({ type: "failed" }),
            );
        },

        release() {
            isReleased = true;
            removeListeners();
            player.release();
        },
    };
}
