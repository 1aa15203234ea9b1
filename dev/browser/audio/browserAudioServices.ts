import type { AudioServices } from "@/services/audio/audioServices";
import { browserAudioDriver } from "./browserAudioDriver";
import { createBrowserAudioSession } from "./browserAudioSession";
import { openBrowserMediaPlayer } from "./browserMediaPlayer";
import { createBrowserTakeFiles } from "./browserTakeFiles";

export function createBrowserAudioServices(): AudioServices {
    return {
        audioDriver: browserAudioDriver,
        audioSession: createBrowserAudioSession(),
        openMediaPlayer: openBrowserMediaPlayer,
        takeFiles: createBrowserTakeFiles(),
    };
}
