import type { GainNode } from "react-native-audio-api";
import { type AudioEnvironment, createExplicitGain } from "@/audio/graph/audioEnvironment";
import { startKeepAlive } from "@/audio/graph/keepAlive";
import { createLimiter, LIMITER_INPUT_RANGE } from "@/audio/graph/limiter";
import { createRampedGain, MIN_RAMP_SEC } from "@/audio/graph/paramRamp";
import { createReverb } from "@/audio/graph/reverb";

export const REVERB_DECAY_SEC = 3;
const WET_GAIN = 0.35;

interface ToolkitMixer {
    dryInput: GainNode;
    /** Heard both directly and through the reverb. */
    reverberantInput: GainNode;
    output: GainNode;
    /** Silences the reverb for as long as its current tail lasts. */
    muteReverbTail(): void;
}

export function createToolkitMixer(audio: AudioEnvironment): ToolkitMixer {
    const { context } = audio;
    const dryInput = createExplicitGain(audio, 1 / LIMITER_INPUT_RANGE);
    const reverberantInput = createExplicitGain(audio);
    const wetGain = createRampedGain(audio, WET_GAIN);
    const output = createExplicitGain(audio);
    reverberantInput.connect(dryInput);
    reverberantInput.connect(createReverb(audio, wetGain.node, REVERB_DECAY_SEC).input);
    wetGain.node.connect(dryInput);
    dryInput.connect(createLimiter(context)).connect(output);
    startKeepAlive(context, [reverberantInput]);

    function muteReverbTail(): void {
        const now = context.currentTime;
        wetGain.replaceFrom(now, [
            { time: now + MIN_RAMP_SEC, value: 0 },
            { time: now + REVERB_DECAY_SEC, value: 0 },
            { time: now + 2 * REVERB_DECAY_SEC, value: WET_GAIN },
        ]);
    }

    return { dryInput, reverberantInput, output, muteReverbTail };
}
