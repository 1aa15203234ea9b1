import type { AudioServices } from "@/services/audio/audioServices";

export function createBrowserAudioServices(): AudioServices {
    return {};
}
