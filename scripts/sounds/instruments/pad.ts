import { clamp } from "@/utils/math";
import type { NoteContext } from "../dsp/context";
import { renderEnsemble } from "../dsp/ensemble";
import { processLoop } from "../dsp/loop";
import { createDrift } from "../dsp/modulation";
import { applyReverb } from "../dsp/reverb";
import { mixStems, type Signal, softClip } from "../dsp/signal";
import { getLowpassGain, getResonanceGain, type Resonance } from "../dsp/spectrum";
import { renderBreath } from "./breath";
import { defineNotes, type InstrumentDesign } from "./design";

const DURATION_SEC_BY_MIDI_NOTE = { 51: 8.6, 61: 8, 71: 7.4 };

const VIOLA_BODY: Resonance[] = [
    [220, 140, 0.6],
    [430, 130, 0.55],
    [720, 150, 0.5],
    [1050, 180, 0.8],
    [1600, 200, 0.7],
    [2150, 220, 0.8],
    [2800, 400, 0.7],
];

/** A muted string section in a hall. */
function renderStrings(context: NoteContext): Signal {
    const getPressure = createDrift(context.random, context.durationSec, 0.5);
    const section = renderEnsemble(context, {
        detuneCents: [0, -10, -7, -4.5, -2, 2.5, 4, 7.5, 9.5],
        vibratoCents: 6,
        driftCents: 4,
        phaseSpread: 1,
        getHarmonicGain: (harmonic, frequencyHz, timeSec) =>
            (getResonanceGain(frequencyHz, VIOLA_BODY) / harmonic ** 0.8) *
            getLowpassGain(frequencyHz, 2300 + 700 * getPressure(timeSec)),
    });
    const dry = mixStems([section, 0], [renderBreath(context, 900, 3500), -31]);
    return processLoop(dry, (signal) => applyReverb(signal, 2.4, -8));
}

const OO_FORMANTS: Resonance[] = [
    [330, 170, 0.75],
    [760, 150, 0.45],
    [2600, 220, 0.1],
];
const AH_FORMANTS: Resonance[] = [
    [250, 250, 0.2],
    [620, 170, 1],
    [1050, 180, 1],
    [2800, 280, 0.5],
    [3350, 300, 0.3],
];

/** A wordless choir whose vowel drifts between "oo" and "ah". */
function renderChoir(context: NoteContext): Signal {
    const getVowel = createDrift(context.random, context.durationSec, 0.4);
    const singers = renderEnsemble(context, {
        detuneCents: [0, -9, -6, -3.5, -1.5, 2, 3, 6.5, 8.5],
        vibratoCents: 9,
        driftCents: 7,
        phaseSpread: 1,
        getHarmonicGain: (harmonic, frequencyHz, timeSec) => {
            const openness = clamp(0.55 + 0.35 * getVowel(timeSec), 0, 1);
            const formantGain =
                (1 - openness) * getResonanceGain(frequencyHz, OO_FORMANTS) +
                openness * getResonanceGain(frequencyHz, AH_FORMANTS);
            return (formantGain * getLowpassGain(frequencyHz, 3200)) / harmonic ** 0.75;
        },
    });
    const dry = mixStems(
        [singers, 0],
        [renderBreath(context, 500, 1200), -25],
        [renderBreath(context, 2400, 3400), -37],
    );
    return processLoop(dry, (signal) => applyReverb(signal, 3, -8));
}

/** A polysynth: detuned sawtooth and width-modulated pulse oscillators through a slow four-pole resonant filter. */
function renderAnalog(context: NoteContext): Signal {
    const getSweep = createDrift(context.random, context.durationSec, 0.4);
    const getWidth = createDrift(context.random, context.durationSec, 0.9);
    const centerCutoffHz = 650 + 2.2 * context.frequencyHz;
    const oscillators = renderEnsemble(context, {
        detuneCents: [0, -9, -4, 4.5, 8.5],
        vibratoCents: 0,
        driftCents: 2.5,
        phaseSpread: 0,
        getHarmonicGain: (harmonic, frequencyHz, timeSec) => {
            const pulseGain = Math.sin(Math.PI * harmonic * (0.36 + 0.1 * getWidth(timeSec)));
            const cutoffHz = centerCutoffHz * (1 + 0.45 * getSweep(timeSec));
            const filterGain = getLowpassGain(frequencyHz, cutoffHz, 1.7) * getLowpassGain(frequencyHz, 1.5 * cutoffHz);
            return ((1 + 0.6 * pulseGain) / harmonic ** 0.85) * filterGain;
        },
    });
    return softClip(oscillators, 16);
}

export const PAD_DESIGNS: InstrumentDesign[] = [
    { id: "strings", label: "Strings", recordings: defineNotes(DURATION_SEC_BY_MIDI_NOTE, renderStrings) },
    { id: "choir", label: "Choir", recordings: defineNotes(DURATION_SEC_BY_MIDI_NOTE, renderChoir) },
    { id: "analog", label: "Analog", recordings: defineNotes(DURATION_SEC_BY_MIDI_NOTE, renderAnalog) },
];
