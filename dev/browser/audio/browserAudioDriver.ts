import { SOUND_ASSETS } from "@assets/sounds";
import { Asset } from "expo-asset";
import type { AudioBuffer as LibraryAudioBuffer } from "react-native-audio-api";
import { type AudioEnvironment, TICK_INTERVAL_SEC } from "@/audio/graph/audioEnvironment";
import { SAMPLE_RATE } from "@/audio/sampleRate";
import type { StereoBlock } from "@/audio/wav/wavFormat";
import { BLOCK_FRAME_COUNT } from "@/audio/wav/wavWriter";
import type { AudioDriver } from "@/services/audio/audioServices";
import type { Disposer } from "@/utils/disposers";

function startCapture(context: AudioContext, source: AudioNode, onBlock: (block: StereoBlock) => void): Disposer {
    const nodePromise = context.audioWorklet.addModule("/captureProcessor.js").then(() => {
        const node = new AudioWorkletNode(context, "capture", {
            numberOfOutputs: 0,
            channelCount: 2,
            channelCountMode: "explicit",
            processorOptions: { blockFrameCount: BLOCK_FRAME_COUNT },
        });
        node.port.onmessage = ({ data }: MessageEvent<StereoBlock>) => onBlock(data);
        source.connect(node);
        return node;
    });

    return async () => {
        const node = await nodePromise;
        node.port.onmessage = null;
        node.port.postMessage("stop");
        source.disconnect(node);
    };
}

/** The browser and the library both implement the Web Audio API, but their classes are nominally distinct types. */
export const browserAudioDriver: AudioDriver = {
    openStream(onTick) {
        const context = new AudioContext({ sampleRate: SAMPLE_RATE });
        let tickTimer: ReturnType<typeof setInterval> | undefined;

        return {
            audio: { context, GainNode } as unknown as AudioEnvironment,
            startCapture: (source, onBlock) => startCapture(context, source as unknown as AudioNode, onBlock),

            async resume() {
                await context.resume();
                clearInterval(tickTimer);
                tickTimer = setInterval(onTick, TICK_INTERVAL_SEC * 1000);
            },

            suspend() {
                clearInterval(tickTimer);
                return context.suspend();
            },

            close() {
                clearInterval(tickTimer);
                return context.close();
            },
        };
    },

    async decodeSound(fileName) {
        const response = await fetch(Asset.fromModule(SOUND_ASSETS[fileName]).uri);
        const buffer = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(await response.arrayBuffer());
        return buffer as unknown as LibraryAudioBuffer;
    },
};
