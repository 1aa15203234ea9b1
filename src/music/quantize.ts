import { getPitchClass, isInKey, type MusicalKey, SEMITONES_PER_OCTAVE } from "@/music/scales";

/** Lists the MIDI notes within an octave of a fractional pitch, nearest first. Of two equally near, the lower is first. */
export function listNearestNotes(pitch: number): number[] {
    const nearestNote = Math.ceil(pitch - 0.5);
    const direction = pitch > nearestNote ? 1 : -1;
    const notes = [nearestNote];
    for (let distance = 1; distance <= SEMITONES_PER_OCTAVE; distance++) {
        notes.push(nearestNote + direction * distance, nearestNote - direction * distance);
    }
    return notes;
}

/** Returns the note of the key that is nearest to a fractional MIDI pitch. Ties go down. */
export function quantizeToScale(pitch: number, key: MusicalKey): number {
    return listNearestNotes(pitch).filter((note) => isInKey(note, key))[0];
}

/** Returns the note of pitchClass that is nearest to a fractional MIDI pitch. Ties go down. */
export function quantizeToPitchClass(pitch: number, pitchClass: number): number {
    return listNearestNotes(pitch).filter((note) => getPitchClass(note) === pitchClass)[0];
}
