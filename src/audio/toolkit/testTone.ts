import type { AudioBuffer, BaseAudioContext } from "react-native-audio-api";
import { SCHEDULING_LEAD_SEC } from "@/audio/graph/paramRamp";
import { createVoicePool } from "@/audio/graph/voicePool";
import { SAMPLE_RATE } from "@/audio/sampleRate";
import { synthesizeBuffer } from "@/audio/synthesizeBuffer";
import type { ContinuousSound, ToolkitSoundOptions } from "@/audio/toolkit/toolkitSound";
import { convertDecibelsToGain } from "@/utils/math";

/** Peak level of each channel. */
const LEVEL_DBFS = -18;

/** The pool divides a voice's power between two channels. */
const VOICE_GAIN = Math.SQRT2 * convertDecibelsToGain(LEVEL_DBFS);

/** Two cycles of the lowest frequency. */
const FADE_SEC = 0.1;

export type TestTone = ContinuousSound<{ frequencyHz: number }>;

/**
 * Fits whole cycles into about one second, which is within 0.02 cents of frequencyHz. The native OscillatorNode is
 * band-limited and plays 20 kHz 13 dB too low.
 */
function createSineLoop(context: BaseAudioContext, frequencyHz: number): AudioBuffer {
    const cycleCount = Math.round(frequencyHz);
    const durationSec = Math.round((SAMPLE_RATE * cycleCount) / frequencyHz) / SAMPLE_RATE;
    return synthesizeBuffer(context, durationSec, (time) => Math.sin((2 * Math.PI * cycleCount * time) / durationSec));
}

export function createTestTone({ audio, output }: Omit<ToolkitSoundOptions, "bank">): TestTone {
    const { context } = audio;
    const pool = createVoicePool(audio, output, 1);

    return {
        play({ frequencyHz }) {
            const buffer = createSineLoop(context, frequencyHz);
            const startTime = context.currentTime + SCHEDULING_LEAD_SEC;
            pool.releaseAll(FADE_SEC);
            pool.play({ buffer, startTime, gain: VOICE_GAIN, isLooping: true, attackSec: FADE_SEC });
        },
        stop: (fadeSec = FADE_SEC) => pool.releaseAll(fadeSec),
        tick: pool.freeEndedVoices,
        isActive: () => pool.getVoiceCount() > 0,
    };
}
