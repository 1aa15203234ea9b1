import { applyAudioStatus, closeAudio } from "@/systems/audio/audioRuntime";
import { audioSettings$ } from "@/systems/audio/audioSettings";
import { observeAudioSession } from "@/systems/audio/interruptions";
import { observeForeground } from "@/systems/playback/foreground";
import { observeMediaInterruptions, stopMedia } from "@/systems/playback/media";
import { observeNowPlaying } from "@/systems/playback/nowPlaying";
import { runSleepTimer } from "@/systems/playback/sleepTimer";
import { observeSoundscapeSettings, playbackStatus$ } from "@/systems/playback/transport";
import { followPlaybackStatus } from "@/systems/takes/recording";
import { recoverTakes } from "@/systems/takes/recovery";
import { combineDisposers, type Disposer } from "@/utils/disposers";

/** The disposer runs when the app is swiped away on Android. It stops all sound, which saves a take in progress. */
export function startPlaybackSystem(): Disposer {
    void recoverTakes();
    const unsubscribe = combineDisposers([
        observeForeground(),
        observeAudioSession(),
        observeSoundscapeSettings(),
        observeMediaInterruptions(),
        runSleepTimer(),
        observeNowPlaying(),
        playbackStatus$.onChange(followPlaybackStatus),
        audioSettings$.playsUnderOtherApps.onChange(applyAudioStatus),
    ]);

    return () => {
        stopMedia();
        void closeAudio();
        unsubscribe();
    };
}
