import { Midi } from "tonal";
import { SAMPLE_RATE } from "@/audio/sampleRate";
import type { Random } from "@/utils/random";
import type { NoteContext, RenderContext } from "../dsp/context";
import { getFrameCount, type Signal } from "../dsp/signal";

interface RecordingDesign {
    midiNote: number | null;
    render: (random: Random) => Signal;
}

export interface InstrumentDesign {
    id: string;
    label: string;
    recordings: RecordingDesign[];
}

/** One recording per entry of `durationSecByMidiNote`, with the duration rounded to whole cycles. */
export function defineNotes(
    durationSecByMidiNote: Record<number, number>,
    renderNote: (context: NoteContext) => Signal,
): RecordingDesign[] {
    return Object.entries(durationSecByMidiNote).map(([key, nominalDurationSec]) => {
        const midiNote = Number(key);
        const frequencyHz = Midi.midiToFreq(midiNote);
        const cycleCount = Math.round(nominalDurationSec * frequencyHz);
        const durationSec = getFrameCount(cycleCount / frequencyHz) / SAMPLE_RATE;
        return {
            midiNote,
            render: (random) => renderNote({ random, durationSec, frequencyHz: cycleCount / durationSec }),
        };
    });
}

/** Unpitched recordings that differ only in their random seed. */
export function defineVariations(
    count: number,
    durationSec: number,
    renderVariation: (context: RenderContext) => Signal,
): RecordingDesign[] {
    return Array.from({ length: count }, () => ({
        midiNote: null,
        render: (random) => renderVariation({ random, durationSec }),
    }));
}
