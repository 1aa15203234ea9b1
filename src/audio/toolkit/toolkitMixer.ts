import type { GainNode } from "react-native-audio-api";
import { type AudioEnvironment, createExplicitGain } from "@/audio/graph/audioEnvironment";
import { startKeepAlive } from "@/audio/graph/keepAlive";
import { createLimiter, LIMITER_INPUT_RANGE } from "@/audio/graph/limiter";
import { createRampedGain } from "@/audio/graph/paramRamp";
import { createReverb } from "@/audio/graph/reverb";

export const REVERB_DECAY_SEC = 3;
const REVERB_UNMUTE_SEC = 1;
const WET_GAIN = 0.35;

interface ToolkitMixer {
    dryInput: GainNode;
    /** Heard both directly and through the reverb. */
    reverberantInput: GainNode;
    output: GainNode;
    muteReverb(): void;
    /** Waits one decay time first, because a suspended or disconnected reverb still holds its previous tail. */
    unmuteReverb(): void;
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

    return {
        dryInput,
        reverberantInput,
        output,
        muteReverb: () => wetGain.rampTo(0),
        unmuteReverb() {
            const tailEndTime = context.currentTime + REVERB_DECAY_SEC;
            wetGain.replaceFrom(tailEndTime, [{ time: tailEndTime + REVERB_UNMUTE_SEC, value: WET_GAIN }]);
        },
    };
}
