import type { AudioServices } from "@/services/audio/audioServices";
import { deviceAudioDriver } from "@/services/audio/deviceAudioDriver";
import { createDeviceAudioSession } from "@/services/audio/deviceAudioSession";
import { openDeviceMediaPlayer } from "@/services/audio/deviceMediaPlayer";
import { deviceTakeFiles } from "@/services/audio/deviceTakeFiles";

export function createDeviceAudioServices(): AudioServices {
    return {
        audioDriver: deviceAudioDriver,
        audioSession: createDeviceAudioSession(),
        openMediaPlayer: openDeviceMediaPlayer,
        takeFiles: deviceTakeFiles,
    };
}
