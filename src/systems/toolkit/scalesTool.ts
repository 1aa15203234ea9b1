import { type Observable, observable } from "@legendapp/state";
import type { Timbre } from "@/audio/toolkit/keyboard";
import { type Chord, listChords } from "@/music/chords";
import { getProgression, PROGRESSIONS_PER_SCALE } from "@/music/progressions";
import type { MusicalKey } from "@/music/scales";
import { type Voicing, voiceChord } from "@/music/voicing";
import { referenceHz$ } from "@/systems/settings/tuning";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import {
    fadeOutSound,
    isSoundOn$,
    progressionPosition$,
    runReleaseCommand,
    runSoundCommand,
} from "@/systems/toolkit/toolkitAudio";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";

export const heldNotes$ = observable<number[]>([]);

const tappedDegreeIndex$ = observable<number | null>(null);
/** Changes once a chord, whereas the position changes on each tick. */
const chordIndex$: Observable<number> = observable(() => Math.floor(progressionPosition$.get()));
const notesByTouchId = new Map<number, number>();

function getTimbre(): Timbre {
    return { instrument: toolSettings$.instrument.peek(), referenceHz: referenceHz$.peek() };
}

export function getChords(): Chord[] {
    return listChords(toolSettings$.key.get(), toolSettings$.hasSevenths.get());
}

export function getProgressionChords(): Chord[] {
    const { key, progressionIndex, hasSevenths } = toolSettings$;
    return getProgression(key.get(), progressionIndex.get(), hasSevenths.get());
}

/** Null while the progression is stopped. */
export function getSoundingChordIndex(): number | null {
    return isSoundOn$.progression.get() ? chordIndex$.get() : null;
}

/** Returns the progression's sounding chord, or else the chord that was tapped last. */
export function getHighlightedChord(): Chord | undefined {
    const soundingChordIndex = getSoundingChordIndex();
    if (soundingChordIndex !== null) {
        return getProgressionChords()[soundingChordIndex];
    }
    const tappedDegreeIndex = tappedDegreeIndex$.get();
    return tappedDegreeIndex === null ? undefined : getChords().at(tappedDegreeIndex);
}

/** Pass undefined when the touch ends or leaves the keys. A note sounds for as long as any touch holds it. */
export function setTouchNote(touchId: number, midiNote: number | undefined): void {
    if (midiNote === notesByTouchId.get(touchId)) {
        return;
    }
    if (midiNote === undefined) {
        notesByTouchId.delete(touchId);
    } else {
        notesByTouchId.set(touchId, midiNote);
    }
    const midiNotes = [...notesByTouchId.values()];
    const runCommand = midiNote === undefined ? runReleaseCommand : runSoundCommand;
    runCommand(({ keyboard }) => keyboard.setHeldNotes(midiNotes, getTimbre()));
    heldNotes$.set(midiNotes);
}

export function releaseAllTouches(): void {
    for (const touchId of notesByTouchId.keys()) {
        setTouchNote(touchId, undefined);
    }
}

export function playVoicing(voicing: Voicing): void {
    runSoundCommand(({ keyboard }) => keyboard.playChord(voicing, getTimbre()));
}

export function playChord(degreeIndex: number): void {
    playVoicing(voiceChord(getChords()[degreeIndex], toolSettings$.key.peek()));
    tappedDegreeIndex$.set(degreeIndex);
}

/** Auditions the instrument with the tonic chord. */
export function selectInstrument({ layer, id }: Timbre["instrument"]): void {
    toolSettings$.instrument.set({ layer, id });
    playChord(0);
}

/** Call when the keyboard leaves the screen, where no touch can end a held note. */
export function resetKeyboard(): void {
    releaseAllTouches();
    fadeOutSound("keyboard");
    tappedDegreeIndex$.set(null);
}

export function selectNextProgression(): void {
    toolSettings$.progressionIndex.set((progressionIndex) => (progressionIndex + 1) % PROGRESSIONS_PER_SCALE);
}

export function getSoundscapeKey(): MusicalKey {
    return { root: soundscape$.mix.root.get(), scale: soundscape$.mix.scale.get() };
}
