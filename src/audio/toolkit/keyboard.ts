import { SCHEDULING_LEAD_SEC } from "@/audio/graph/paramRamp";
import type { Voice } from "@/audio/graph/voice";
import { createChordSampler, type InstrumentChoice } from "@/audio/toolkit/chordSampler";
import type { ToolkitSound, ToolkitSoundOptions } from "@/audio/toolkit/toolkitSound";
import type { ReferenceHz } from "@/music/pitch";
import type { Voicing } from "@/music/voicing";

export const KEYBOARD_LAYER_IDS = ["pluck", "bells", "pad", "glow"] as const;

type KeyboardLayerId = (typeof KEYBOARD_LAYER_IDS)[number];

const MAX_VOICE_COUNT = 16;
const RELEASE_SEC = 0.9;
const CHORD_HOLD_SEC = 1.8;

/** A new chord damps the previous one quickly, or their notes would clash. */
const DAMPING_SEC = 0.15;

/** A one-shot recording starts from silence, so it needs no lead to be click-free. */
const ONE_SHOT_ARTICULATION = { isLooping: false, leadSec: 0, loudnessLufs: -17 };
const SUSTAINED_ARTICULATION = { isLooping: true, leadSec: SCHEDULING_LEAD_SEC, attackSec: 0.05, loudnessLufs: -19 };

const ARTICULATIONS = {
    pluck: ONE_SHOT_ARTICULATION,
    bells: ONE_SHOT_ARTICULATION,
    pad: SUSTAINED_ARTICULATION,
    glow: SUSTAINED_ARTICULATION,
};

/** Longer than any lead and attack, so that the briefest touch reaches full level. */
const MIN_HOLD_SEC = 0.1;

/** The keyboard stays active this long after a note, so that the next touch does not wait for the context to resume. */
const STANDBY_SEC = 20;

export interface Timbre {
    instrument: InstrumentChoice<KeyboardLayerId>;
    referenceHz: ReferenceHz;
}

export interface Keyboard extends ToolkitSound {
    /** Starts the notes that were not held before and releases those that are no longer held. */
    setHeldNotes(midiNotes: readonly number[], timbre: Timbre): void;
    /** Plays voicing for a fixed time, in place of the previous chord. */
    playChord(voicing: Voicing, timbre: Timbre): void;
}

function releaseVoices(voices: readonly Voice[], releaseSec: number, startTime?: number): void {
    for (const voice of voices) {
        voice.release(releaseSec, startTime);
    }
}

export function createKeyboard(options: ToolkitSoundOptions): Keyboard {
    const { context } = options.audio;
    const sampler = createChordSampler(options, MAX_VOICE_COUNT);
    const heldNotes = new Map<number, { voices: Voice[]; pressTime: number }>();
    let chordVoices: Voice[] = [];
    let standbyEndTime = 0;

    function startVoices(voicing: Voicing, timbre: Timbre): Voice[] {
        const { leadSec, ...articulation } = ARTICULATIONS[timbre.instrument.layer];
        standbyEndTime = context.currentTime + STANDBY_SEC;
        return sampler.play({ ...timbre, ...articulation, voicing, startTime: context.currentTime + leadSec });
    }

    return {
        setHeldNotes(midiNotes, timbre) {
            for (const [midiNote, { voices, pressTime }] of heldNotes) {
                if (!midiNotes.includes(midiNote)) {
                    releaseVoices(voices, RELEASE_SEC, pressTime + MIN_HOLD_SEC);
                    heldNotes.delete(midiNote);
                }
            }
            for (const midiNote of midiNotes) {
                if (!heldNotes.has(midiNote)) {
                    heldNotes.set(midiNote, {
                        voices: startVoices([midiNote], timbre),
                        pressTime: context.currentTime,
                    });
                }
            }
        },

        playChord(voicing, timbre) {
            releaseVoices(chordVoices, DAMPING_SEC);
            chordVoices = startVoices(voicing, timbre);
            releaseVoices(chordVoices, RELEASE_SEC, context.currentTime + CHORD_HOLD_SEC);
        },

        stop(fadeSec = RELEASE_SEC) {
            sampler.releaseAll(fadeSec);
            heldNotes.clear();
            standbyEndTime = 0;
        },

        tick: sampler.freeEndedVoices,
        isActive: () => sampler.getVoiceCount() > 0 || context.currentTime < standbyEndTime,
    };
}
