import type { AudioSessionEvent, LockScreenState } from "@/services/audio/audioServices";

export function createFakeAudioSession() {
    const listeners = new Set<(event: AudioSessionEvent) => void>();

    const session = {
        isActive: false,
        mixesWithOtherApps: false,
        lockScreen: null as LockScreenState | null,

        async activate(options: { mixesWithOtherApps: boolean }) {
            session.isActive = true;
            session.mixesWithOtherApps = options.mixesWithOtherApps;
        },

        async deactivate() {
            session.isActive = false;
        },

        async setLockScreen(state: LockScreenState | null) {
            session.lockScreen = state;
        },

        subscribe(listener: (event: AudioSessionEvent) => void) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },

        emit(event: AudioSessionEvent) {
            for (const listener of listeners) {
                listener(event);
            }
        },
    };
    return session;
}
