import type { NoteContext } from "../dsp/context";
import { type Mode, renderImpact, renderModes } from "../dsp/modal";
import { applyReverb } from "../dsp/reverb";
import { mixStems, type Signal } from "../dsp/signal";
import { defineNotes, type InstrumentDesign } from "./design";

// The modes that ring are tuned to octaves and fifths. The inharmonic modes that identify metal decay with the strike.

const CHIME_MODES: Mode[] = [
    { ratio: 1, gain: 1, decayRatio: 1.6, beatHz: 0.7 },
    { ratio: 2, gain: 0.62, decayRatio: 1.25, beatHz: 1.3 },
    { ratio: 2.76, gain: 0.2, decayRatio: 0.07 },
    { ratio: 2.997, gain: 0.36, decayRatio: 0.85, beatHz: 2.1 },
    { ratio: 4.005, gain: 0.34, decayRatio: 0.6, beatHz: 2.9 },
    { ratio: 5.4, gain: 0.2, decayRatio: 0.08, beatHz: 6 },
    { ratio: 6.01, gain: 0.18, decayRatio: 0.24, beatHz: 3.7 },
    { ratio: 8.03, gain: 0.12, decayRatio: 0.14, beatHz: 5 },
    { ratio: 8.93, gain: 0.1, decayRatio: 0.04 },
];

function renderChime(context: NoteContext): Signal {
    return mixStems([renderModes(context, CHIME_MODES, 2400), 0], [renderImpact(context, 900, 3200, 0.04), -33]);
}

const BOWL_MODES: Mode[] = [
    { ratio: 1, gain: 1, decayRatio: 1.7, beatHz: 1.5 },
    // A short mode in opposite phase makes the fundamental swell after the strike.
    { ratio: 1, gain: -0.5, decayRatio: 0.07 },
    { ratio: 2, gain: 0.16, decayRatio: 1.2, beatHz: 0.6 },
    { ratio: 2.99, gain: 0.45, decayRatio: 1.05, beatHz: 3.1 },
    { ratio: 5.97, gain: 0.26, decayRatio: 0.5, beatHz: 4.6 },
    { ratio: 9.2, gain: 0.1, decayRatio: 0.12, beatHz: 6.5 },
];

/** A singing bowl struck with a padded mallet. */
function renderBowl(context: NoteContext): Signal {
    return mixStems(
        [renderModes(context, BOWL_MODES, 1400 + 0.7 * context.frequencyHz), 0],
        [renderImpact(context, 160, 700, 0.09), -34],
    );
}

const CELESTA_MODES: Mode[] = [
    { ratio: 1, gain: 1, decayRatio: 0.3 },
    { ratio: 1, gain: 0.9, decayRatio: 1.6, beatHz: 0.5 },
    { ratio: 2, gain: 0.36, decayRatio: 0.8, beatHz: 1.6 },
    { ratio: 2.76, gain: 0.12, decayRatio: 0.06 },
    { ratio: 4, gain: 0.45, decayRatio: 0.38, beatHz: 3 },
    { ratio: 8, gain: 0.08, decayRatio: 0.09 },
    { ratio: 9.8, gain: 0.08, decayRatio: 0.035 },
];

/** A steel bar over a wooden resonator, struck by a felt hammer. */
function renderCelesta(context: NoteContext): Signal {
    const bar = renderModes(context, CELESTA_MODES, 2800);
    return applyReverb(mixStems([bar, 0], [renderImpact(context, 200, 1400, 0.08), -25]), 1.1, -16);
}

export const BELLS_DESIGNS: InstrumentDesign[] = [
    { id: "chime", label: "Chime", recordings: defineNotes({ 66: 7, 78: 6, 90: 4.5 }, renderChime) },
    { id: "bowl", label: "Singing bowl", recordings: defineNotes({ 66: 9, 78: 7.5, 90: 6 }, renderBowl) },
    { id: "celesta", label: "Celesta", recordings: defineNotes({ 66: 4.2, 78: 3.4, 90: 2.6 }, renderCelesta) },
];
