import type { AudioServices } from "@/services/audio/audioServices";

export function createFakeAudioServices(): AudioServices {
    return {};
}
