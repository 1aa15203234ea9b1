import type { NoteContext } from "../dsp/context";
import { renderGrainCloud } from "../dsp/granular";
import { processLoop } from "../dsp/loop";
import { createDrift } from "../dsp/modulation";
import { renderPadSynth } from "../dsp/padSynth";
import { applyReverb } from "../dsp/reverb";
import { applyGain, mixStems, type Signal, type Stem, TWO_PI } from "../dsp/signal";
import { getLowpassGain } from "../dsp/spectrum";
import { renderBreath } from "./breath";
import { defineNotes, type InstrumentDesign } from "./design";

const DURATION_SEC_BY_MIDI_NOTE = { 67: 8, 77: 7.5, 87: 7 };

/** Overtones roll off above this frequency, short of the band where hearing is most sensitive. */
const ROLLOFF_HZ = 2200;

function applyRolloff(harmonicGains: number[], frequencyHz: number): number[] {
    return harmonicGains.map((gain, index) => gain * getLowpassGain((index + 1) * frequencyHz, ROLLOFF_HZ));
}

/** A glass harmonica: a nearly pure tone with the tremolo of the turning bowl and the friction of a wet finger. */
function renderGlass(context: NoteContext): Signal {
    const { random, durationSec, frequencyHz } = context;
    const bowl = renderPadSynth(context, {
        harmonicGains: applyRolloff([1, 0.4, 0.22, 0.13, 0, 0.04], frequencyHz),
        bandwidthCents: 1.6,
        swellDepth: 0.9,
    });
    const rotationHz = Math.round(1.7 * durationSec) / durationSec;
    const getRotationPhase = createDrift(random, durationSec, 0.5);
    return applyGain(
        mixStems([bowl, 0], [renderBreath(context, frequencyHz, 2800), -33]),
        (timeSec) => 1 + 0.07 * Math.sin(TWO_PI * rotationHz * timeSec + 3 * getRotationPhase(timeSec)),
    );
}

/** A soft tone under clouds of its own grains, an octave, a twelfth and two octaves up. Higher grains are shorter. */
function renderShimmer(context: NoteContext): Signal {
    const { random, frequencyHz } = context;
    const source = renderPadSynth(context, {
        harmonicGains: [1, 0.2 * getLowpassGain(frequencyHz, 500)],
        bandwidthCents: 5,
        swellDepth: 0.6,
    });
    const clouds = [2, 3, 4].map((playbackRate): Stem => {
        const cloud = renderGrainCloud(random, source, { playbackRate, grainSec: 1.3 / playbackRate, grainRateHz: 5 });
        const rolloffDb = 20 * Math.log10(getLowpassGain(playbackRate * frequencyHz, ROLLOFF_HZ));
        return [cloud, (playbackRate === 2 ? 0 : -4) + rolloffDb];
    });
    const halo = processLoop(mixStems(...clouds), (signal) => applyReverb(signal, 3, -2));
    const haloDb = -1 - 4 * Math.log2(frequencyHz / 400);
    return mixStems([source, 0], [halo, haloDb]);
}

export const GLOW_DESIGNS: InstrumentDesign[] = [
    { id: "glass", label: "Glass", recordings: defineNotes(DURATION_SEC_BY_MIDI_NOTE, renderGlass) },
    { id: "shimmer", label: "Shimmer", recordings: defineNotes(DURATION_SEC_BY_MIDI_NOTE, renderShimmer) },
];
