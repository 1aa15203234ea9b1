import {
    FREQUENCY,
    getAudibleNoteHz,
    getPitchReading,
    HIGHEST_AUDIBLE_NOTE,
    LOWEST_AUDIBLE_NOTE,
    type PitchReading,
} from "@/music/frequency";
import { roundToDecimals } from "@/music/quantity";
import { SEMITONES_PER_OCTAVE } from "@/music/scales";
import { getMidiNote, spellNote } from "@/music/spelling";
import { referenceHz$ } from "@/systems/settings/tuning";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";
import type { Disposer } from "@/utils/disposers";
import { clamp } from "@/utils/math";

export function getCurrentReading(): PitchReading {
    return getPitchReading(toolSettings$.frequencyHz.get(), referenceHz$.get());
}

export function selectFrequency(frequencyHz: number): void {
    toolSettings$.frequencyHz.set(roundToDecimals(frequencyHz, FREQUENCY.decimalCount));
}

export function selectNote(midiNote: number): void {
    selectFrequency(getAudibleNoteHz(midiNote, referenceHz$.peek()));
}

/** Stays in the current octave, unless pitchClass is inaudible there. */
export function selectPitchClass(pitchClass: number): void {
    const midiNote = getMidiNote(pitchClass, spellNote(getCurrentReading().midiNote).octave);
    const octaveShift = Math.sign(clamp(midiNote, LOWEST_AUDIBLE_NOTE, HIGHEST_AUDIBLE_NOTE) - midiNote);
    selectNote(midiNote + octaveShift * SEMITONES_PER_OCTAVE);
}

/** A picked note keeps its name when the tuning reference changes, whereas a typed frequency keeps its value. */
export function retunePickedNoteOnChange(): Disposer {
    return referenceHz$.onChange(({ getPrevious }) => {
        if (toolSettings$.pitchInputMode.peek() === "note") {
            selectNote(getPitchReading(toolSettings$.frequencyHz.peek(), getPrevious()).midiNote);
        }
    });
}
