import type { BeatClock } from "@/audio/soundscape/composition/beatClock";
import type { HeldNotes } from "@/audio/soundscape/composition/heldNotes";
import type { Phrase } from "@/audio/soundscape/composition/motifs";
import type { Progression } from "@/audio/soundscape/composition/progression";
import type { LayerId } from "@/audio/soundscape/mix";
import type { Random } from "@/utils/random";

/** The time in which a new key, instrument or preset replaces the previous one. */
export const CROSSFADE_SEC = 3;

export type Range = readonly [minimum: number, maximum: number];

interface Sustain {
    attackSec: number;
    releaseSec: number;
    /** Includes attack and release. */
    durationSec: number;
    /** The note swells or recedes to this strength while it is held. */
    finalStrength: number;
    /** Where the loop starts, as a share of the recording. */
    loopPosition: number;
}

export interface NoteEvent {
    layer: LayerId;
    /** On the audio clock, like every time and duration in a composition: tape speed is already applied. */
    startTime: number;
    /** The sounding pitch, or null on an unpitched layer. */
    midiNote: number | null;
    /** Gain from 0 to 1. */
    strength: number;
    pan: number;
    /** From 0 to below 1. Selects among the recordings of an unpitched instrument. */
    variant: number;
    /** Null for a one-shot, which plays to the end of its recording. */
    sustain: Sustain | null;
}

/** The state that all lines of a piece share. */
export interface Ensemble {
    /** Density from 0 to 1, including its slow swell. */
    activity: number;
    tapeRate: number;
    progression: Progression;
    heldNotes: HeldNotes;
    beatClock: BeatClock;
    composePhrase: () => Phrase;
    /** The pluck's latest phrase, until the bells answer it. */
    unansweredPhrase: Phrase | null;
    /** No phrase starts before this time, so pluck and bells take turns. */
    phraseEndTime: number;
}

export interface LineContext {
    layer: LayerId;
    instrumentId: string;
    ensemble: Ensemble;
    /** The layer's own stream, so that nothing another layer does changes its draws. */
    random: Random;
    /** True if the layer's previous notes are fading out as these lines start; false if it was silent. */
    isCrossfade: boolean;
}

/** One monophonic part. Given its current time, it returns the note to play, if any, and when to call it again. */
export type Line = (time: number) => { note: NoteEvent | null; nextTime: number };
