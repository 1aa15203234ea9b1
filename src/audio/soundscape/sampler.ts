import type { GainNode } from "react-native-audio-api";
import type { AudioEnvironment } from "@/audio/graph/audioEnvironment";
import {
    type DecodedBank,
    findInstrument,
    getLevelingGain,
    type RecordingSelection,
    selectRecording,
} from "@/audio/graph/decodedBank";
import { createVoicePool } from "@/audio/graph/voicePool";
import type { NoteEvent } from "@/audio/soundscape/composition/line";
import { LAYER_LOUDNESS } from "@/audio/soundscape/levels";
import { LAYER_IDS, type LayerId, PITCHED_LAYER_IDS, UNPITCHED_LAYER_IDS } from "@/audio/soundscape/mix";
import type { ReferenceHz } from "@/music/pitch";
import { createRecord } from "@/utils/createRecord";

const RETUNE_SEC = 1;

/** Each sustained line needs two voices while it crossfades. Only a quick series of key changes exceeds that. */
const MAX_VOICE_COUNTS: Record<LayerId, number> = {
    sub: 3,
    drone: 8,
    pad: 14,
    glow: 8,
    pluck: 8,
    bells: 6,
    pulse: 4,
    tech: 6,
    field: 6,
    dust: 6,
};

interface SamplerOptions {
    audio: AudioEnvironment;
    bank: DecodedBank;
    referenceHz: ReferenceHz;
    getLayerOutput: (layer: LayerId) => GainNode;
}

interface Sampler {
    playNote(note: NoteEvent, instrumentId: string): void;
    releaseLayers(layers: readonly LayerId[], releaseSec: number): void;
    /** Sounding pitched voices glide to the new tuning. */
    setReferenceHz(referenceHz: ReferenceHz): void;
    /** Applies to unpitched voices. A pitched note has the tape rate in its MIDI note already. */
    setTapeRate(tapeRate: number, rampSec: number): void;
    freeEndedVoices(): void;
    getVoiceCount(): number;
}

/** Plays note events with the bank's recordings. */
export function createSampler({ audio, bank, getLayerOutput, ...options }: SamplerOptions): Sampler {
    const pools = createRecord(LAYER_IDS, (layer) =>
        createVoicePool(audio, getLayerOutput(layer), MAX_VOICE_COUNTS[layer]),
    );
    let { referenceHz } = options;
    let tapeRate = 1;

    function selectNoteRecording(note: NoteEvent, instrumentId: string): RecordingSelection {
        const instrument = findInstrument(bank, note.layer, instrumentId);
        if (note.midiNote !== null) {
            return selectRecording(instrument, note.midiNote, referenceHz);
        }
        const recordingIndex = Math.floor(note.variant * instrument.recordings.length);
        return { recording: instrument.recordings[recordingIndex], playbackRate: tapeRate };
    }

    function scalePlaybackRates(layers: readonly LayerId[], ratio: number, rampSec: number): void {
        for (const layer of layers) {
            pools[layer].scalePlaybackRates(ratio, rampSec);
        }
    }

    return {
        playNote(note, instrumentId) {
            const { layer, startTime, strength, pan, sustain } = note;
            const { recording, playbackRate } = selectNoteRecording(note, instrumentId);
            const { buffer } = recording;
            const levelingGain = getLevelingGain(recording, LAYER_LOUDNESS[layer].voiceLufs);
            const loop = sustain && {
                ...sustain,
                isLooping: true,
                offsetSec: sustain.loopPosition * buffer.duration,
                finalGain: sustain.finalStrength * levelingGain,
            };
            pools[layer].play({ buffer, startTime, gain: strength * levelingGain, playbackRate, pan, ...loop });
        },

        releaseLayers(layers, releaseSec) {
            for (const layer of layers) {
                pools[layer].releaseAll(releaseSec);
            }
        },

        setReferenceHz(nextReferenceHz) {
            scalePlaybackRates(PITCHED_LAYER_IDS, nextReferenceHz / referenceHz, RETUNE_SEC);
            referenceHz = nextReferenceHz;
        },

        setTapeRate(nextTapeRate, rampSec) {
            scalePlaybackRates(UNPITCHED_LAYER_IDS, nextTapeRate / tapeRate, rampSec);
            tapeRate = nextTapeRate;
        },

        freeEndedVoices() {
            for (const layer of LAYER_IDS) {
                pools[layer].freeEndedVoices();
            }
        },

        getVoiceCount: () => LAYER_IDS.reduce((count, layer) => count + pools[layer].getVoiceCount(), 0),
    };
}
