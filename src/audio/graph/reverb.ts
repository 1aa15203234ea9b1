import type { GainNode } from "react-native-audio-api";
import { type AudioEnvironment, createExplicitGain } from "@/audio/graph/audioEnvironment";
import { createRampedGain } from "@/audio/graph/paramRamp";
import { SAMPLE_RATE } from "@/audio/sampleRate";

/**
 * Primes near 4.5 s / 1.58^i, with the one near 50 ms last to decorrelate the channels. Each converts to float32 seconds
 * and back without error; the native delay truncates any other length inconsistently and clicks.
 */
const DELAY_FRAME_COUNTS = [
    216023, 136709, 86531, 54767, 34667, 21937, 13901, 8803, 5563, 3527, 1423, 907, 569, 359, 227, 2237,
];
const DELAYS_SEC = DELAY_FRAME_COUNTS.map((frameCount) => frameCount / SAMPLE_RATE);

/** The native delay overwrites unread samples if maxDelayTime equals delayTime. */
const MAX_DELAY_MARGIN_SEC = 0.01;

interface Reverb {
    /** An explicit gain that mixes down to mono. It needs a keep-alive source, directly or through an upstream bus. */
    input: GainNode;
    /** Sets the time in which the tail falls by 60 dB, up to about 14 s. The output power stays that of the input. */
    setDecay(decaySec: number, rampSec: number): void;
}

function getStageGains(decaySec: number): number[] {
    return DELAYS_SEC.map((delaySec) => 10 ** ((-3 * delaySec) / decaySec));
}

/** Each stage multiplies the power by (1 + gain²) / 4. */
function getNormalizationGain(stageGains: readonly number[]): number {
    return stageGains.reduce((product, gain) => (product * 2) / Math.hypot(1, gain), 1);
}

/**
 * Creates a feed-forward lattice reverb whose wet signal goes to output, an explicit stereo gain. The native engine
 * cannot run a feedback loop, and its convolver costs over ten times as much.
 *
 * Each stage doubles the echo count: with d = delay(gain · b), it maps (a, b) to (-(a + d) / 2, (a - d) / 2). The new b
 * equals the old a plus the new a, so a stage needs two gain nodes and no inverter.
 */
export function createReverb(audio: AudioEnvironment, output: GainNode, initialDecaySec: number): Reverb {
    const { context } = audio;
    const initialGains = getStageGains(initialDecaySec);
    const input = createExplicitGain(audio, 1, 1);
    let sumNode = input;
    let differenceTerms = [input];

    const stageRamps = DELAYS_SEC.map((delaySec, stageIndex) => {
        const stageGain = createRampedGain(audio, initialGains[stageIndex], 1);
        for (const term of differenceTerms) {
            term.connect(stageGain.node);
        }
        const delay = context.createDelay(delaySec + MAX_DELAY_MARGIN_SEC);
        delay.delayTime.value = delaySec;
        const nextSumNode = createExplicitGain(audio, -0.5, 1);
        stageGain.node.connect(delay).connect(nextSumNode);
        sumNode.connect(nextSumNode);
        differenceTerms = [sumNode, nextSumNode];
        sumNode = nextSumNode;
        return stageGain;
    });

    const outputRamps = [
        { terms: [sumNode], pan: -1 },
        { terms: differenceTerms, pan: 1 },
    ].map(({ terms, pan }) => {
        const channelGain = createRampedGain(audio, getNormalizationGain(initialGains), 1);
        for (const term of terms) {
            term.connect(channelGain.node);
        }
        const panner = context.createStereoPanner();
        panner.pan.value = pan;
        channelGain.node.connect(panner).connect(output);
        return channelGain;
    });

    function setDecay(decaySec: number, rampSec: number): void {
        const stageGains = getStageGains(decaySec);
        for (const [stageIndex, ramp] of stageRamps.entries()) {
            ramp.rampTo(stageGains[stageIndex], rampSec);
        }
        for (const ramp of outputRamps) {
            ramp.rampTo(getNormalizationGain(stageGains), rampSec);
        }
    }

    return { input, setDecay };
}
