import { createComposer } from "@/audio/soundscape/composition/composer";
import type { NoteEvent } from "@/audio/soundscape/composition/line";
import { getSetValues, type Mix } from "@/audio/soundscape/mix";

/** Composes in windows of one second. mixes is keyed by the whole second at which each takes effect, from 0. */
export function composeNotes(durationSec: number, mixes: Record<number, Mix>, seed = 1): NoteEvent[] {
    const composer = createComposer(seed, 0);
    const notes: NoteEvent[] = [];
    let mix = mixes[0];
    let values = getSetValues(mix);
    for (let startTime = 0; startTime < durationSec; startTime++) {
        if (mixes[startTime]) {
            mix = mixes[startTime];
            values = getSetValues(mix);
        }
        notes.push(...composer.compose({ mix, values, startTime, endTime: startTime + 1 }).notes);
    }
    return notes;
}
