import type { MediaPlayer, MediaPlayerEvent, MediaSource } from "@/services/audio/audioServices";

/** expo-video's web player needs a mounted view, so an audio element stands in. */
export function openBrowserMediaPlayer(source: MediaSource, onEvent: (event: MediaPlayerEvent) => void): MediaPlayer {
    const element = new Audio(source.uri);
    const subscription = new AbortController();
    const options = { signal: subscription.signal };
    element.addEventListener("playing", () => onEvent({ type: "playing" }), options);
    element.addEventListener("pause", () => onEvent({ type: "paused" }), options);
    element.addEventListener("ended", () => onEvent({ type: "ended" }), options);
    element.addEventListener("error", () => onEvent({ type: "failed" }), options);
    element.addEventListener(
        "timeupdate",
        () => onEvent({ type: "progress", positionSec: element.currentTime, durationSec: element.duration || 0 }),
        options,
    );

    function play(): void {
        // It rejects when a pause overtakes it, and for a failed load, which the error event reports.
        element.play().catch(() => {});
    }

    return {
        play,
        pause: () => element.pause(),

        seek(positionSec) {
            element.currentTime = positionSec;
        },

        replaceSource({ uri }) {
            element.src = uri;
            play();
        },

        release() {
            subscription.abort();
            element.pause();
        },
    };
}
