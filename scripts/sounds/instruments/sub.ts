import type { NoteContext } from "../dsp/context";
import { limitBand } from "../dsp/filters";
import { processLoop } from "../dsp/loop";
import { createDrift } from "../dsp/modulation";
import { renderPadSynth } from "../dsp/padSynth";
import { renderSignal, type Signal, TWO_PI } from "../dsp/signal";
import { defineNotes, type InstrumentDesign } from "./design";

const DURATION_SEC_BY_MIDI_NOTE = { 31: 7, 41: 7 };

/** An organ's bourdon pipe. Its overtones imply the fundamental on a speaker that cannot reproduce it. */
function renderRound(context: NoteContext): Signal {
    return renderPadSynth(context, {
        harmonicGains: [1, 0.5, 0.26, 0.14, 0.02, 0.07, 0, 0.035],
        bandwidthCents: 3,
        swellDepth: 0.35,
    });
}

/** A sine in an asymmetric tube stage. Drive and bias drift, so the odd and even overtones swell separately. */
function renderDeep({ random, durationSec, frequencyHz }: NoteContext): Signal {
    const getDrive = createDrift(random, durationSec, 0.5);
    const getBias = createDrift(random, durationSec, 0.7);
    const saturated = renderSignal(durationSec, (timeSec) => {
        const input = Math.sin(TWO_PI * frequencyHz * timeSec) + 0.31 + 0.08 * getBias(timeSec);
        return Math.tanh((6 + 2.5 * getDrive(timeSec)) * input);
    });
    return processLoop(saturated, (signal) => limitBand(signal, 15, 8 * frequencyHz));
}

export const SUB_DESIGNS: InstrumentDesign[] = [
    { id: "round", label: "Round", recordings: defineNotes(DURATION_SEC_BY_MIDI_NOTE, renderRound) },
    { id: "deep", label: "Deep", recordings: defineNotes(DURATION_SEC_BY_MIDI_NOTE, renderDeep) },
];
