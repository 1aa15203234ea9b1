import type { NoteContext } from "../dsp/context";
import { renderEnsemble } from "../dsp/ensemble";
import { applyFilter } from "../dsp/filters";
import { renderGrainCloud } from "../dsp/granular";
import { processLoop } from "../dsp/loop";
import { createDrift } from "../dsp/modulation";
import { renderPadSynth } from "../dsp/padSynth";
import { applyReverb } from "../dsp/reverb";
import { mixStems, type Signal, softClip } from "../dsp/signal";
import { getLowpassGain, getResonanceGain, type Resonance } from "../dsp/spectrum";
import { renderBreath } from "./breath";
import { defineNotes, type InstrumentDesign } from "./design";

const DURATION_SEC_BY_MIDI_NOTE = { 41: 9.5, 52: 8.5 };

const CELLO_BODY: Resonance[] = [
    [100, 50, 0.6],
    [190, 70, 1],
    [370, 110, 1.1],
    [560, 120, 0.7],
    [980, 220, 0.7],
    [1500, 300, 0.6],
    [2200, 500, 0.5],
];

/** Three cellos bowed over the fingerboard, almost without vibrato. Bow pressure moves the brightness. */
function renderBowed(context: NoteContext): Signal {
    const getPressure = createDrift(context.random, context.durationSec, 0.5);
    const cellos = renderEnsemble(context, {
        detuneCents: [0, -4, 4],
        vibratoCents: 2.5,
        driftCents: 3,
        phaseSpread: 1,
        getHarmonicGain: (harmonic, frequencyHz, timeSec) =>
            (getResonanceGain(frequencyHz, CELLO_BODY) / harmonic ** 0.75) *
            getLowpassGain(frequencyHz, 1500 + 550 * getPressure(timeSec)),
    });
    const dry = mixStems([cellos, 0], [renderBreath(context, 400, 2200), -27]);
    return processLoop(dry, (signal) => applyReverb(signal, 2, -11));
}

const REED_DUTY_CYCLE = 0.19;
const REED_CHAMBER: Resonance[] = [
    [160, 260, 1],
    [620, 380, 0.5],
    [1350, 500, 0.3],
];

/** A harmonium: pulse-wave reeds in two ranks an octave apart, which brighten with the bellows. */
function renderReed(context: NoteContext): Signal {
    const getPressure = createDrift(context.random, context.durationSec, 0.45);
    const renderRank = (rankHz: number): Signal =>
        renderEnsemble(
            { ...context, frequencyHz: rankHz },
            {
                detuneCents: [0, -3, 3],
                vibratoCents: 0,
                driftCents: 0.8,
                phaseSpread: 0.4,
                getHarmonicGain: (harmonic, frequencyHz, timeSec) =>
                    (Math.sin(Math.PI * harmonic * REED_DUTY_CYCLE) / harmonic) *
                    getResonanceGain(frequencyHz, REED_CHAMBER) *
                    getLowpassGain(frequencyHz, 1400 + 500 * getPressure(timeSec)),
            },
        );
    return mixStems(
        [renderRank(context.frequencyHz), 0],
        [renderRank(2 * context.frequencyHz), -9],
        [renderBreath(context, 600, 2500), -33],
    );
}

/** A dark tone saturated as on tape, under a slow resonant sweep, with grains two and three octaves above it. */
function renderEmber(context: NoteContext): Signal {
    const { random, durationSec } = context;
    const core = renderPadSynth(context, {
        harmonicGains: [1, 0.7, 0.36, 0.4, 0.06, 0.2, 0.02, 0.14, 0, 0, 0, 0.06],
        bandwidthCents: 7,
        swellDepth: 0.7,
    });
    const getSweep = createDrift(random, durationSec, 0.45);
    const swept = processLoop(softClip(core, 8), (signal) =>
        applyFilter(signal, "lowpass", (timeSec) => 620 * 2 ** (0.8 * getSweep(timeSec)), 1.5),
    );
    const grainSource = processLoop(core, (signal) => applyFilter(signal, "lowpass", 1.3 * context.frequencyHz));
    return mixStems(
        [swept, 0],
        [renderGrainCloud(random, grainSource, { playbackRate: 4, grainSec: 0.7, grainRateHz: 4 }), -15],
        [renderGrainCloud(random, grainSource, { playbackRate: 8, grainSec: 0.25, grainRateHz: 7 }), -28],
    );
}

export const DRONE_DESIGNS: InstrumentDesign[] = [
    { id: "bowed", label: "Bowed", recordings: defineNotes(DURATION_SEC_BY_MIDI_NOTE, renderBowed) },
    { id: "reed", label: "Reed organ", recordings: defineNotes(DURATION_SEC_BY_MIDI_NOTE, renderReed) },
    { id: "ember", label: "Ember", recordings: defineNotes(DURATION_SEC_BY_MIDI_NOTE, renderEmber) },
];
