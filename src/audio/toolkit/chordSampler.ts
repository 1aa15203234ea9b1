import { findInstrument, getLevelingGain, selectRecording } from "@/audio/graph/decodedBank";
import type { Voice, VoiceOptions } from "@/audio/graph/voice";
import { createVoicePool, type VoicePool } from "@/audio/graph/voicePool";
import type { LayerId } from "@/audio/soundscape/mix";
import type { ToolkitSoundOptions } from "@/audio/toolkit/toolkitSound";
import type { ReferenceHz } from "@/music/pitch";
import type { Voicing } from "@/music/voicing";

/** By voice, from the lowest. */
const VOICE_PANS = [0, -0.25, 0.25];

export interface InstrumentChoice<Layer extends LayerId = LayerId> {
    layer: Layer;
    id: string;
}

interface ChordOptions extends Omit<VoiceOptions, "buffer" | "gain" | "playbackRate"> {
    voicing: Voicing;
    instrument: InstrumentChoice;
    referenceHz: ReferenceHz;
    /** Of all voices together. */
    loudnessLufs: number;
}

interface ChordSampler extends Omit<VoicePool, "play"> {
    play(options: ChordOptions): Voice[];
}

/** A voice pool that plays one or more notes on an instrument of the bank. */
export function createChordSampler({ audio, bank, output }: ToolkitSoundOptions, maxVoiceCount: number): ChordSampler {
    const pool = createVoicePool(audio, output, maxVoiceCount);

    return {
        ...pool,
        play({ voicing, instrument, referenceHz, loudnessLufs, ...voiceOptions }) {
            const decodedInstrument = findInstrument(bank, instrument.layer, instrument.id);
            return voicing.map((midiNote, voiceIndex) => {
                const { recording, playbackRate } = selectRecording(decodedInstrument, midiNote, referenceHz);
                return pool.play({
                    ...voiceOptions,
                    buffer: recording.buffer,
                    playbackRate,
                    gain: getLevelingGain(recording, loudnessLufs) / Math.sqrt(voicing.length),
                    pan: VOICE_PANS[voiceIndex % VOICE_PANS.length],
                });
            });
        },
    };
}
