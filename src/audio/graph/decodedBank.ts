import type { AudioBuffer } from "react-native-audio-api";
import type { Instrument, Recording } from "@/audio/bank/manifest";
import type { LayerId } from "@/audio/soundscape/mix";
import { convertMidiNoteToHz, type ReferenceHz, STANDARD_REFERENCE_HZ } from "@/music/pitch";
import { convertDecibelsToGain } from "@/utils/math";

interface DecodedRecording extends Recording {
    buffer: AudioBuffer;
}

interface DecodedInstrument extends Instrument {
    recordings: DecodedRecording[];
}

export type DecodedBank = readonly DecodedInstrument[];

export interface RecordingSelection {
    recording: DecodedRecording;
    playbackRate: number;
}

export function decodeBank(
    instruments: readonly Instrument[],
    decodeFile: (fileName: string) => Promise<AudioBuffer>,
): Promise<DecodedBank> {
    async function decodeRecording(recording: Recording): Promise<DecodedRecording> {
        return { ...recording, buffer: await decodeFile(recording.fileName) };
    }
    return Promise.all(
        instruments.map(async (instrument) => ({
            ...instrument,
            recordings: await Promise.all(instrument.recordings.map(decodeRecording)),
        })),
    );
}

/** An instrumentId that the bank lacks selects the layer's first instrument, so presets work with any bank. */
export function findInstrument<T extends Instrument>(bank: readonly T[], layer: LayerId, instrumentId: string): T {
    const instruments = bank.filter((instrument) => instrument.layer === layer);
    return instruments.find(({ id }) => id === instrumentId) ?? instruments[0];
}

/** Selects the recording that needs the least resampling to sound midiNote, and the rate that tunes it. */
export function selectRecording(
    instrument: DecodedInstrument,
    midiNote: number,
    referenceHz: ReferenceHz,
): RecordingSelection {
    const getRecordedNote = (recording: Recording): number => recording.midiNote ?? midiNote;
    const getDistance = (recording: Recording): number => Math.abs(getRecordedNote(recording) - midiNote);
    const recording = instrument.recordings.reduce((nearest, candidate) =>
        getDistance(candidate) < getDistance(nearest) ? candidate : nearest,
    );
    const recordedHz = convertMidiNoteToHz(getRecordedNote(recording), STANDARD_REFERENCE_HZ);
    return { recording, playbackRate: convertMidiNoteToHz(midiNote, referenceHz) / recordedHz };
}

/** Returns the gain at which recording plays at targetLufs. */
export function getLevelingGain(recording: Recording, targetLufs: number): number {
    return convertDecibelsToGain(targetLufs - recording.loudnessLufs);
}
