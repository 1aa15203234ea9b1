import { Note } from "tonal";
import type { LayerId } from "@/audio/soundscape/mix";
import { clamp, convertDecibelsToGain } from "@/utils/math";
import type { SourceRecording } from "../bank/encodeInstrument";
import { RECORDING_KINDS, type RecordingKind } from "../bank/layers";
import { ATTACK_SEC } from "../bank/mastering";
import { measurePitch } from "../dsp/pitch";
import { addSignal, getDurationSec, getFrameCount, measurePeak, type Signal } from "../dsp/signal";
import { createLoop } from "./createLoop";

const MIN_PEAK_DBFS = -60;
/** Relative to the peak. The onset threshold is the higher one, so that room noise before a note is trimmed too. */
const ONSET_THRESHOLD_DB = -34;
const TAIL_THRESHOLD_DB = -66;
const MIN_ONE_SHOT_SEC = 0.1;
const MAX_ONE_SHOT_SEC = 12;
const MIN_TEXTURE_SEC = 9.5;
const MAX_TEXTURE_SEC = 60;
/** The phone copies a whole buffer each time that it starts one. */
const MAX_TEXTURE_PART_SEC = 20;

function trimSilence(signal: Signal): Signal {
    const peak = measurePeak(signal);
    if (!Number.isFinite(peak)) {
        throw new Error("the file contains NaN or infinite samples");
    }
    if (peak < convertDecibelsToGain(MIN_PEAK_DBFS)) {
        throw new Error(`the mono mix peaks under ${MIN_PEAK_DBFS} dBFS: the file is silent or its channels cancel`);
    }
    const onsetThreshold = peak * convertDecibelsToGain(ONSET_THRESHOLD_DB);
    const tailThreshold = peak * convertDecibelsToGain(TAIL_THRESHOLD_DB);
    const onsetFrame = signal.findIndex((sample) => Math.abs(sample) > onsetThreshold);
    const lastFrame = signal.findLastIndex((sample) => Math.abs(sample) > tailThreshold);
    // The fade-in of mastering then ends at the onset and leaves the transient intact.
    return signal.subarray(Math.max(0, onsetFrame - getFrameCount(ATTACK_SEC)), lastFrame + 1);
}

function resizeOneShot(signal: Signal): Signal {
    const output = new Float32Array(getFrameCount(clamp(getDurationSec(signal), MIN_ONE_SHOT_SEC, MAX_ONE_SHOT_SEC)));
    addSignal(output, signal, 0, 1);
    return output;
}

function splitTexture(signal: Signal): Signal[] {
    const durationSec = Math.min(getDurationSec(signal), MAX_TEXTURE_SEC);
    if (durationSec < MIN_TEXTURE_SEC) {
        throw new Error(`a texture must last at least ${MIN_TEXTURE_SEC} s, measured ${durationSec.toFixed(1)} s`);
    }
    const partCount = Math.ceil(durationSec / MAX_TEXTURE_PART_SEC);
    const partSize = getFrameCount(durationSec / partCount);
    const parts = Array.from({ length: partCount }, (_, index) =>
        signal.subarray(index * partSize, (index + 1) * partSize),
    );
    // Mastering would amplify a long pause to full level.
    const pauseThreshold = measurePeak(signal) * convertDecibelsToGain(TAIL_THRESHOLD_DB);
    return parts.filter((part) => measurePeak(part) > pauseThreshold);
}

const EDITORS: Record<RecordingKind, (signal: Signal) => Signal[]> = {
    sustained: (signal) => [createLoop(signal)],
    oneShot: (signal) => [resizeOneShot(signal)],
    texture: splitTexture,
};

function resolveMidiNote(signal: Signal, namedMidiNote: number): number {
    const midiNote = measurePitch(signal, namedMidiNote);
    if (midiNote === null) {
        throw new Error(
            `the pitch is not within 50 cents of ${Note.fromMidiSharps(namedMidiNote)}, the note in the file name`,
        );
    }
    return Number(midiNote.toFixed(2));
}

/** Cuts one decoded file into the recordings that its layer plays, each with its measured pitch. */
export function prepareRecordings(decoded: Signal, layer: LayerId, namedMidiNote: number | null): SourceRecording[] {
    return EDITORS[RECORDING_KINDS[layer]](trimSilence(decoded)).map((signal) => ({
        signal,
        midiNote: namedMidiNote === null ? null : resolveMidiNote(signal, namedMidiNote),
    }));
}
