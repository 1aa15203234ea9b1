import manifest from "@assets/sounds/manifest.json";
import { findInstrument } from "@/audio/graph/decodedBank";
import type { LayerId } from "@/audio/soundscape/mix";

/** One mono 48 kHz FLAC file in assets/sounds. */
export interface Recording {
    fileName: string;
    /** Sounding pitch at A4 = 440 Hz, or null on an unpitched layer. */
    midiNote: number | null;
    /** Integrated loudness of a sustained recording; maximum momentary loudness of a one-shot. */
    loudnessLufs: number;
    frameCount: number;
}

/** Recordings of one timbre or location, such as a harp at several pitches. */
export interface Instrument {
    /** Unique within its layer. */
    id: string;
    layer: LayerId;
    label: string;
    recordings: Recording[];
}

/** In layer order. Every layer has at least one instrument, and pitched recordings ascend. */
export const INSTRUMENTS = manifest as Instrument[];

export function getLayerInstruments(layer: LayerId): Instrument[] {
    return INSTRUMENTS.filter((instrument) => instrument.layer === layer);
}

/** Falls back to the layer's first instrument, so a preset still plays after the bank is replaced. */
export function getInstrument(layer: LayerId, id: string): Instrument {
    return findInstrument(INSTRUMENTS, layer, id);
}
