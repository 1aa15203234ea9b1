import { Platform } from "react-native";
import { AudioManager, PlaybackNotificationManager } from "react-native-audio-api";
import { loadAssetPath } from "@/services/audio/assetFile";
import type { AudioSession, LockScreenState } from "@/services/audio/audioServices";
import { combineDisposers } from "@/utils/disposers";
import { createTaskQueue } from "@/utils/taskQueue";
import { subscribeToBecomingNoisy, subscribeToCallState } from "../../../modules/android-audio-events";

const SUPPORTED_CONTROLS = ["play", "pause", "stop"] as const;
const UNSUPPORTED_CONTROLS = ["nextTrack", "previousTrack", "skipForward", "skipBackward", "seekTo"] as const;

const COMMAND_EVENTS = [
    ["playbackNotificationPlay", "playCommand"],
    ["playbackNotificationPause", "pauseCommand"],
    ["playbackNotificationStop", "stopCommand"],
    ["playbackNotificationDismissed", "stopCommand"],
] as const;

/** iOS starts with every control enabled. Android starts with none, and rate-limits notification updates. */
async function configureControls(): Promise<void> {
    await Promise.all(
        Platform.OS === "ios"
            ? UNSUPPORTED_CONTROLS.map((control) => PlaybackNotificationManager.enableControl(control, false))
            : SUPPORTED_CONTROLS.map((control) => PlaybackNotificationManager.enableControl(control, true)),
    );
}

async function showLockScreen({ title, subtitle, artwork, isPlaying }: LockScreenState): Promise<void> {
    const wasShown = await PlaybackNotificationManager.isActive();
    await PlaybackNotificationManager.show({
        title,
        artist: subtitle,
        // Android reads state, and iOS reads speed.
        state: isPlaying ? "playing" : "paused",
        speed: isPlaying ? 1 : 0,
        ...(typeof artwork === "number" && { artwork: { uri: await loadAssetPath(artwork) } }),
    });
    if (!wasShown) {
        await configureControls();
    }
}

export function createDeviceAudioSession(): AudioSession {
    const enqueueLockScreenUpdate = createTaskQueue();
    let isMixing = false;

    return {
        activate({ mixesWithOtherApps }) {
            isMixing = mixesWithOtherApps;
            // The playback category continues under the lock screen and ignores the silent switch.
            AudioManager.setAudioSessionOptions({
                iosCategory: "playback",
                iosMode: "default",
                iosOptions: isMixing ? ["mixWithOthers"] : [],
            });
            // On Android this also requests the audio focus, which stops other apps.
            AudioManager.observeAudioInterruptions(Platform.OS === "ios" || !isMixing);
            return AudioManager.setAudioSessionActivity(true);
        },

        deactivate() {
            AudioManager.observeAudioInterruptions(false);
            return AudioManager.setAudioSessionActivity(false);
        },

        setLockScreen: (state) =>
            enqueueLockScreenUpdate(() => (state ? showLockScreen(state) : PlaybackNotificationManager.hide())),

        subscribe: (listener) =>
            combineDisposers([
                AudioManager.addSystemEventListener("interruption", ({ type, shouldResume }) => {
                    listener(
                        type === "began" ? { type: "interruptionBegan" } : { type: "interruptionEnded", shouldResume },
                    );
                }),
                // Without the audio focus, Android reports no interruption.
                subscribeToCallState(({ isInCall }) => {
                    if (isMixing) {
                        listener(
                            isInCall
                                ? { type: "interruptionBegan" }
                                : { type: "interruptionEnded", shouldResume: true },
                        );
                    }
                }),
                AudioManager.addSystemEventListener("routeChange", ({ reason }) => {
                    if (reason === "OldDeviceUnavailable") {
                        listener({ type: "outputDisconnected" });
                    }
                }),
                subscribeToBecomingNoisy(() => listener({ type: "outputDisconnected" })),
                ...COMMAND_EVENTS.map(([eventName, type]) =>
                    PlaybackNotificationManager.addEventListener(eventName, () => listener({ type })),
                ),
            ]),
    };
}
