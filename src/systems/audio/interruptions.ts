import { getServices } from "@/services/services";
import { audioStatus$, pauseAudio, resumeAudio, stopAllSources } from "@/systems/audio/audioRuntime";
import type { Disposer } from "@/utils/disposers";

/** Applies calls, headphone unplugs and lock-screen commands to every sound source. */
export function observeAudioSession(): Disposer {
    let isPausedByInterruption = false;

    return getServices().audioSession.subscribe((event) => {
        const wasPausedByInterruption = isPausedByInterruption;
        isPausedByInterruption = false;

        switch (event.type) {
            case "interruptionBegan":
                // A call can report its beginning twice: when it rings and when it is answered.
                isPausedByInterruption = wasPausedByInterruption || audioStatus$.peek() === "active";
                pauseAudio();
                break;
            case "interruptionEnded":
                if (wasPausedByInterruption && event.shouldResume) {
                    resumeAudio();
                }
                break;
            case "outputDisconnected":
            case "pauseCommand":
                pauseAudio();
                break;
            case "playCommand":
                resumeAudio();
                break;
            case "stopCommand":
                void stopAllSources();
                break;
        }
    });
}
