import type { OscillatorNode } from "react-native-audio-api";
import { createParamRamp, createRampedGain, type ParamRamp } from "@/audio/graph/paramRamp";
import type { ContinuousSound, ToolkitSoundOptions } from "@/audio/toolkit/toolkitSound";
import { convertDecibelsToGain } from "@/utils/math";

/** Peak level of each channel. */
const LEVEL_DBFS = -18;

/** Two cycles of the lowest frequency. */
const FADE_SEC = 0.1;

export type TestTone = ContinuousSound<{ frequencyHz: number }>;

export function createTestTone({ audio, output }: Omit<ToolkitSoundOptions, "bank">): TestTone {
    const { context } = audio;
    const envelope = createRampedGain(audio, 0, 1);
    envelope.node.connect(output);
    let isPlaying = false;
    let oscillator: { node: OscillatorNode; frequency: ParamRamp } | null = null;
    let stoppedNode: OscillatorNode | null = null;

    return {
        play({ frequencyHz }) {
            if (!oscillator) {
                const node = context.createOscillator();
                oscillator = { node, frequency: createParamRamp(context, node.frequency, frequencyHz) };
                node.connect(envelope.node);
                node.start();
            }
            oscillator.frequency.rampTo(frequencyHz);
            envelope.rampTo(convertDecibelsToGain(LEVEL_DBFS), FADE_SEC);
            isPlaying = true;
        },

        stop(fadeSec = FADE_SEC) {
            envelope.rampTo(0, fadeSec);
            isPlaying = false;
        },

        tick() {
            // The native engine leaks a source that is disconnected before it has rendered its stop.
            stoppedNode?.disconnect();
            stoppedNode = null;
            if (oscillator && !isPlaying && envelope.getValueAt(context.currentTime) === 0) {
                oscillator.node.stop();
                stoppedNode = oscillator.node;
                oscillator = null;
            }
        },

        isActive: () => oscillator !== null || stoppedNode !== null,
    };
}
