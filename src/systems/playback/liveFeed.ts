import { observable } from "@legendapp/state";
import type { SoundscapeNote } from "@/audio/soundscape/engine";
import type { ControlValues } from "@/audio/soundscape/mix";
import { isInForeground$ } from "@/systems/connection/connection";
import type { Disposer } from "@/utils/disposers";

interface UpcomingNote extends Omit<SoundscapeNote, "startTime"> {
    /** Time until the note sounds, below one second. */
    delaySec: number;
}

/** The controls after animation, or null while stopped. Updated on each tick, in the foreground only. */
export const liveValues$ = observable<ControlValues | null>(null);

const noteListeners = new Set<(note: UpcomingNote) => void>();

export function subscribeToNotes(listener: (note: UpcomingNote) => void): Disposer {
    noteListeners.add(listener);
    return () => noteListeners.delete(listener);
}

export function publishNote({ layer, strength, midiNote, startTime }: SoundscapeNote, currentTime: number): void {
    if (!isInForeground$.peek()) {
        return;
    }
    for (const listener of noteListeners) {
        listener({ layer, strength, midiNote, delaySec: startTime - currentTime });
    }
}
