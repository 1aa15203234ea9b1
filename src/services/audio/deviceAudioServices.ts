import type { AudioServices } from "@/services/audio/audioServices";

export function createDeviceAudioServices(): AudioServices {
    return {};
}
