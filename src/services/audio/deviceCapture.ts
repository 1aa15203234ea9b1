import type { GainNode } from "react-native-audio-api";
import { scheduleOnRN } from "react-native-worklets";
import { type AudioEnvironment, createExplicitGain } from "@/audio/graph/audioEnvironment";
import type { StereoBlock } from "@/audio/wav/wavFormat";
import { BLOCK_FRAME_COUNT } from "@/audio/wav/wavWriter";
import type { Disposer } from "@/utils/disposers";

/**
 * The library's AudioRecorder records the microphone, so the mix is read by a worklet node. The node is on a muted
 * branch that exists only during a take: playback alone runs no JavaScript on the audio thread.
 */
export function startDeviceCapture(
    audio: AudioEnvironment,
    source: GainNode,
    onBlock: (block: StereoBlock) => void,
): Disposer {
    let isCapturing = true;

    const receiveBuffers = (left: ArrayBufferLike, right: ArrayBufferLike): void => {
        if (isCapturing) {
            onBlock({ left: new Float32Array(left), right: new Float32Array(right) });
        }
    };

    // An exception on the audio thread ends the process, so this only hands the buffers over.
    const forwardChannels = (channels: Float32Array[]): void => {
        "worklet";
        scheduleOnRN(receiveBuffers, channels[0].buffer, channels[1].buffer);
    };

    const branchInput = createExplicitGain(audio);
    const branchOutput = createExplicitGain(audio, 0);
    const workletNode = audio.context.createWorkletNode(forwardChannels, BLOCK_FRAME_COUNT, 2, "AudioRuntime");
    source.connect(branchInput).connect(workletNode).connect(branchOutput).connect(audio.context.destination);

    return () => {
        isCapturing = false;
        source.disconnect(branchInput);
        branchOutput.disconnect();
        workletNode.disconnect();
    };
}
