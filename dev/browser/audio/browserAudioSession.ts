import type { AudioSession, AudioSessionEvent } from "@/services/audio/audioServices";

const COMMANDS = [
    ["play", "playCommand"],
    ["pause", "pauseCommand"],
    ["stop", "stopCommand"],
] as const;

declare global {
    interface Window {
        /** Simulates a call or an unplug from the console: emitAudioSessionEvent({ type: "interruptionBegan" }). */
        emitAudioSessionEvent: (event: AudioSessionEvent) => void;
    }
}

/** A browser has no audio session. Its media keys stand in for the lock screen. */
export function createBrowserAudioSession(): AudioSession {
    const listeners = new Set<(event: AudioSessionEvent) => void>();
    window.emitAudioSessionEvent = (event) => {
        for (const listener of listeners) {
            listener(event);
        }
    };

    return {
        activate: async () => {},
        deactivate: async () => {},

        async setLockScreen(state) {
            const { mediaSession } = navigator;
            mediaSession.metadata = state && new MediaMetadata({ title: state.title, artist: state.subtitle });
            mediaSession.playbackState = state?.isPlaying ? "playing" : "none";
            for (const [action, type] of COMMANDS) {
                mediaSession.setActionHandler(action, state && (() => window.emitAudioSessionEvent({ type })));
            }
        },

        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
