import type { GainNode } from "react-native-audio-api";
import { type AudioEnvironment, createExplicitGain } from "@/audio/graph/audioEnvironment";
import type { DecodedBank } from "@/audio/graph/decodedBank";
import { startKeepAlive } from "@/audio/graph/keepAlive";
import { createRampedGain } from "@/audio/graph/paramRamp";
import type { StereoBlock } from "@/audio/wav/wavFormat";
import type { AudioStream } from "@/services/audio/audioServices";
import type { Disposer } from "@/utils/disposers";

/** A pause cannot wait for a longer ramp, because a call or an unplug has already taken the output away. */
const MUTE_RAMP_SEC = 0.005;

/** What the runtime gives one sound source. It stays the same object until the context is recreated. */
export interface AudioConnection {
    audio: AudioEnvironment;
    bank: DecodedBank;
    /** An explicit stereo gain that carries only this source. */
    output: GainNode;
    /** Captures output before the mute, so a take continues without a gap after a pause. */
    startCapture(onBlock: (block: StereoBlock) => void): Disposer;
    mute(): void;
    unmute(): void;
}

/** stream must be running. */
export function createAudioConnection(stream: AudioStream, bank: DecodedBank): AudioConnection {
    const { audio } = stream;
    const { context } = audio;
    const output = createExplicitGain(audio);
    const muteGain = createRampedGain(audio, 1);
    output.connect(muteGain.node).connect(context.destination);
    startKeepAlive(context, [output]);

    return {
        audio,
        bank,
        output,
        startCapture: (onBlock) => stream.startCapture(output, onBlock),
        mute: () =>
            muteGain.replaceFrom(context.currentTime, [{ time: context.currentTime + MUTE_RAMP_SEC, value: 0 }]),
        unmute: () => muteGain.rampTo(1),
    };
}
