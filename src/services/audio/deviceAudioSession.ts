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

/**
 * On iOS the controls are shared with expo-video, which enables all of them and removes the audio library's handlers.
 * Android starts with none enabled, and rate-limits notification updates.
 */
async function configureControls(): Promise<void> {
    // The calls are sequential, because iOS runs each on a concurrent queue without a lock.
    for (const control of SUPPORTED_CONTROLS) {
        await PlaybackNotificationManager.enableControl(control, true);
    }
    for (const control of Platform.OS === "ios" ? UNSUPPORTED_CONTROLS : []) {
        await PlaybackNotificationManager.enableControl(control, false);
    }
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

async function hideLockScreen(): Promise<void> {
    // On iOS, hide() rejects before the first show().
    if (await PlaybackNotificationManager.isActive()) {
        await PlaybackNotificationManager.hide();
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

        setLockScreen: (state) => enqueueLockScreenUpdate(() => (state ? showLockScreen(state) : hideLockScreen())),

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
