import type { MediaPlayer, MediaPlayerEvent, MediaSource } from "@/services/audio/audioServices";

/** Holds the state of the open player. A source loads at once; emit() reports progress, the end or a failure. */
export function createFakeMediaPlayer() {
    let listener: ((event: MediaPlayerEvent) => void) | null = null;

    function setPlaying(isPlaying: boolean): void {
        fake.isPlaying = isPlaying;
        fake.emit({ type: isPlaying ? "playing" : "paused" });
    }

    const fake = {
        source: null as MediaSource | null,
        isPlaying: false,
        positionSec: 0,

        emit: (event: MediaPlayerEvent): void => listener?.(event),

        open(source: MediaSource, onEvent: (event: MediaPlayerEvent) => void): MediaPlayer {
            fake.source = source;
            listener = onEvent;
            return {
                play: () => setPlaying(true),
                pause: () => setPlaying(false),
                seek(positionSec) {
                    fake.positionSec = positionSec;
                },
                replaceSource(nextSource) {
                    fake.source = nextSource;
                    setPlaying(true);
                },
                release() {
                    listener = null;
                    fake.source = null;
                    fake.isPlaying = false;
                },
            };
        },
    };
    return fake;
}
