import type { Instrument } from "@/audio/bank/manifest";
import type { Signal } from "../dsp/signal";
import { encodeFlac, measureLoudness } from "./ffmpeg";
import { RECORDING_KINDS } from "./layers";
import { masterRecording } from "./mastering";
import type { EncodedInstrument } from "./storage";

export interface SourceRecording {
    signal: Signal;
    midiNote: number | null;
}

/** A designed or imported instrument before mastering. */
export interface SourceInstrument extends Omit<Instrument, "recordings"> {
    recordings: SourceRecording[];
}

/** Masters, measures and encodes each recording. */
export function encodeInstrument({ id, layer, label, recordings }: SourceInstrument): EncodedInstrument {
    const encodedRecordings = recordings.map(({ signal, midiNote }, index) => {
        const mastered = masterRecording(signal, layer);
        const { integratedLufs, maxMomentaryLufs } = measureLoudness(mastered);
        const loudnessLufs = RECORDING_KINDS[layer] === "oneShot" ? maxMomentaryLufs : integratedLufs;
        return {
            // Metro drops hyphens from Android resource names, so underscores keep the names distinct.
            fileName: `${layer}_${id}_${index + 1}.flac`,
            midiNote,
            loudnessLufs: Number(loudnessLufs.toFixed(1)),
            frameCount: mastered.length,
            bytes: encodeFlac(mastered),
        };
    });
    return { id, layer, label, recordings: encodedRecordings };
}
