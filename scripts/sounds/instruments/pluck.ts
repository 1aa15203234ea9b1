import type { NoteContext } from "../dsp/context";
import { addDampedSine, type Mode, renderImpact, renderModes } from "../dsp/modal";
import { applyReverb } from "../dsp/reverb";
import { applyFades, getFrameCount, mixStems, type Signal } from "../dsp/signal";
import { getLowpassGain } from "../dsp/spectrum";
import { exciteString } from "../dsp/waveguide";
import { defineNotes, type InstrumentDesign } from "./design";

/** Fractions of the string's length. */
const PLUCK_POSITION = 0.22;
const HAMMER_POSITION = 0.135;

/** Two Hann-windowed periods, which overlap in the waveguide to the spectrum of a string released by a fingertip. */
function renderFingerPluck({ durationSec, frequencyHz }: NoteContext): Signal {
    const periodSec = 1 / frequencyHz;
    const waveform = new Float32Array(getFrameCount(2 * periodSec));
    for (let harmonic = 1; harmonic * frequencyHz < 7000; harmonic++) {
        const gain = Math.sin(Math.PI * harmonic * PLUCK_POSITION) / harmonic ** 1.4;
        addDampedSine(waveform, harmonic * frequencyHz, gain * getLowpassGain(harmonic * frequencyHz, 2600), Infinity);
    }
    const excitation = new Float32Array(getFrameCount(durationSec));
    excitation.set(applyFades(waveform, periodSec, periodSec));
    return excitation;
}

/** A gut string vibrating in two planes, over a soundboard, with the octave and twelfth strings ringing in sympathy. */
function renderHarp(context: NoteContext): Signal {
    const { durationSec, frequencyHz } = context;
    const renderString = (excitation: Signal, ratio: number, decayRatio: number, trebleDecaySec: number): Signal =>
        exciteString(excitation, {
            frequencyHz: ratio * frequencyHz,
            decaySec: decayRatio * durationSec,
            trebleDecaySec,
        });
    const pluck = renderFingerPluck(context);
    const string = mixStems([renderString(pluck, 1.0004, 0.5, 0.8), -3], [renderString(pluck, 0.9997, 1.7, 2.2), 0]);
    const dry = mixStems(
        [string, 0],
        [renderString(string, 2.002, 1.4, 3), -20],
        [renderString(string, 2.997, 1.3, 3), -26],
        [renderImpact(context, 130, 900, 0.22), -24],
    );
    return applyReverb(dry, 1.2, -17);
}

/** Each partial of a piano's unison strings has a fast prompt sound and a slow, beating aftersound. */
function createPianoModes({ random, frequencyHz }: NoteContext): Mode[] {
    const inharmonicity = 0.00022 * (frequencyHz / 220);
    return Array.from({ length: Math.floor(5000 / frequencyHz) }, (_, index) => index + 1).flatMap((harmonic) => {
        const ratio = harmonic * Math.sqrt((1 + inharmonicity * harmonic ** 2) / (1 + inharmonicity));
        const gain = (Math.sin(Math.PI * harmonic * HAMMER_POSITION) / harmonic ** 1.4) * random.real(0.85, 1.15);
        const decayRatio = 1.9 / (1 + 0.2 * (harmonic - 1));
        return [
            { ratio, gain, decayRatio: 0.2 * decayRatio },
            { ratio, gain: 0.8 * gain, decayRatio, beatHz: 0.0011 * ratio * frequencyHz },
        ];
    });
}

/** An upright piano with felt between hammers and strings, heard closely enough to include the key and the action. */
function renderFelt(context: NoteContext): Signal {
    const strings = renderModes(context, createPianoModes(context), 700 + 1.3 * context.frequencyHz);
    const dry = mixStems(
        [applyFades(strings, 0.005, 0.005), 0],
        [renderImpact(context, 70, 420, 0.25), -20],
        [renderImpact(context, 600, 2200, 0.07), -36],
    );
    return applyReverb(dry, 1.5, -15);
}

const KALIMBA_MODES: Mode[] = [
    { ratio: 1, gain: 1, decayRatio: 0.4 },
    { ratio: 1, gain: 0.9, decayRatio: 1.5, beatHz: 1.1 },
    { ratio: 2, gain: 0.5, decayRatio: 0.8, beatHz: 2.2 },
    { ratio: 3, gain: 0.18, decayRatio: 0.4 },
    { ratio: 6.02, gain: 0.5, decayRatio: 0.15 },
    { ratio: 16.6, gain: 0.16, decayRatio: 0.025 },
];

/** A steel tine, whose cantilever overtones decay at once, on a hollow wooden box. */
function renderKalimba(context: NoteContext): Signal {
    const tine = renderModes(context, KALIMBA_MODES, 2400);
    return applyReverb(mixStems([tine, 0], [renderImpact(context, 190, 1100, 0.1), -18]), 0.7, -18);
}

export const PLUCK_DESIGNS: InstrumentDesign[] = [
    { id: "harp", label: "Harp", recordings: defineNotes({ 52: 5, 61: 4.5, 70: 3.8, 79: 3 }, renderHarp) },
    { id: "felt", label: "Felt piano", recordings: defineNotes({ 52: 6.2, 61: 5.6, 70: 4.8, 79: 4 }, renderFelt) },
    { id: "kalimba", label: "Kalimba", recordings: defineNotes({ 54: 3.4, 66: 3, 78: 2.4 }, renderKalimba) },
];
