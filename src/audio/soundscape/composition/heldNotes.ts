import type { LayerId } from "@/audio/soundscape/mix";

const MINOR_SECOND = 1;
const MAJOR_SECOND = 2;
const MINOR_NINTH = 13;

/** Below A3, two notes a whole tone apart beat roughly. */
const LOWEST_NOTE_OF_MAJOR_SECOND = 57;

interface HeldNote {
    layer: LayerId;
    midiNote: number;
    releaseTime: number;
    endTime: number;
}

/** The sustained pitches of all layers, against which each new note is checked. */
export interface HeldNotes {
    add(note: HeldNote): void;
    removeLayer(layer: LayerId): void;
    removeEnded(time: number): void;
    /** Includes notes that are fading out. */
    listSounding(time: number): HeldNote[];
    listClashing(midiNote: number, time: number): HeldNote[];
}

function isClash(midiNote: number, held: HeldNote): boolean {
    switch (Math.abs(midiNote - held.midiNote)) {
        case MINOR_SECOND:
            return true;
        case MAJOR_SECOND:
            return Math.min(midiNote, held.midiNote) < LOWEST_NOTE_OF_MAJOR_SECOND;
        case MINOR_NINTH:
            // Over the pedal, a minor ninth is the color of the Phrygian second and the minor sixth.
            return held.layer !== "sub" && held.layer !== "drone";
        default:
            return false;
    }
}

export function createHeldNotes(): HeldNotes {
    let notes: HeldNote[] = [];
    const listSounding = (time: number): HeldNote[] => notes.filter(({ endTime }) => endTime > time);

    return {
        add(note) {
            notes.push(note);
        },
        removeLayer(layer) {
            notes = notes.filter((note) => note.layer !== layer);
        },
        removeEnded(time) {
            notes = listSounding(time);
        },
        listSounding,
        listClashing: (midiNote, time) => listSounding(time).filter((held) => isClash(midiNote, held)),
    };
}
