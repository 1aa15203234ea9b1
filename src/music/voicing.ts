import type { Chord } from "@/music/chords";
import { quantizeToPitchClass } from "@/music/quantize";
import { getPitchClass, isInKey, type MusicalKey, SEMITONES_PER_OCTAVE } from "@/music/scales";

/** MIDI notes around which each part is placed. */
const BASS_CENTER_NOTE = 46;
const CHORD_ROOT_CENTER_NOTE = 58;

/** The range of the lowest of a progression's upper voices. */
const LOWEST_INVERSION_NOTE = 55;
const HIGHEST_INVERSION_NOTE = 69;

/** Root, fifth and octave. */
const DRONE_SEMITONES = [0, 7, SEMITONES_PER_OCTAVE];

/** Ascending MIDI notes. */
export type Voicing = number[];

function stackAbove(lowestNote: number, chord: Chord): Voicing {
    return chord.pitchClasses
        .map((pitchClass) => lowestNote + getPitchClass(pitchClass - lowestNote))
        .sort((first, second) => first - second);
}

function listInversions(chord: Chord): Voicing[] {
    const inversions: Voicing[] = [];
    for (let midiNote = LOWEST_INVERSION_NOTE; midiNote <= HIGHEST_INVERSION_NOTE; midiNote++) {
        if (chord.pitchClasses.includes(getPitchClass(midiNote))) {
            inversions.push(stackAbove(midiNote, chord));
        }
    }
    return inversions;
}

/** Sums the semitones that all voices move, including the step from the last chord back to the first. */
function getLoopMovement(voicings: readonly Voicing[]): number {
    return voicings
        .flatMap((voicing, chordIndex) => {
            const nextVoicing = voicings[(chordIndex + 1) % voicings.length];
            return voicing.map((midiNote, voiceIndex) => Math.abs(nextVoicing[voiceIndex] - midiNote));
        })
        .reduce((sum, semitones) => sum + semitones);
}

/** Voices chord in root position above the tonic, so that the chords of key ascend. */
export function voiceChord(chord: Chord, key: MusicalKey): Voicing {
    const tonicNote = quantizeToPitchClass(CHORD_ROOT_CENTER_NOTE, key.root);
    return stackAbove(tonicNote + getPitchClass(chord.pitchClasses[0] - key.root), chord);
}

/** Puts each chord's root in the bass, under the combination of inversions whose voices move least. */
export function voiceProgression(chords: readonly Chord[]): Voicing[] {
    let combinations: Voicing[][] = [[]];
    for (const inversions of chords.map(listInversions)) {
        combinations = combinations.flatMap((voicings) => inversions.map((inversion) => [...voicings, inversion]));
    }
    const movements = combinations.map(getLoopMovement);
    return combinations[movements.indexOf(Math.min(...movements))].map((upperVoices, chordIndex) => [
        quantizeToPitchClass(BASS_CENTER_NOTE, chords[chordIndex].pitchClasses[0]),
        ...upperVoices,
    ]);
}

/** The drone has a fifth only if the scale does. */
export function voiceDrone(key: MusicalKey): Voicing {
    const rootNote = quantizeToPitchClass(BASS_CENTER_NOTE, key.root);
    return DRONE_SEMITONES.map((semitones) => rootNote + semitones).filter((midiNote) => isInKey(midiNote, key));
}
