import { SOUND_ASSETS } from "@assets/sounds";
import { decodeAudioData } from "react-native-audio-api";
import { SAMPLE_RATE } from "@/audio/sampleRate";
import { loadAssetPath } from "@/services/audio/assetFile";
import type { AudioDriver } from "@/services/audio/audioServices";
import { openDeviceAudioContext } from "@/services/audio/deviceAudioContext";
import { startDeviceCapture } from "@/services/audio/deviceCapture";

export const deviceAudioDriver: AudioDriver = {
    openStream(onTick) {
        const context = openDeviceAudioContext(onTick);
        return { ...context, startCapture: (source, onBlock) => startDeviceCapture(context.audio, source, onBlock) };
    },

    async decodeSound(fileName) {
        // Without the scheme, an Android release build treats the path as a resource name.
        return decodeAudioData(`file://${await loadAssetPath(SOUND_ASSETS[fileName])}`, SAMPLE_RATE);
    },
};
