import { SEMITONES_PER_OCTAVE } from "@/music/scales";

export const KEYBOARD_OCTAVE_COUNT = 2;

const WHITE_KEYS_PER_OCTAVE = 7;

/** The center of each pitch class's key in white-key widths. A black key is centered on the edge of two white keys. */
const KEY_CENTERS = [0.5, 1, 1.5, 2, 2.5, 3.5, 4, 4.5, 5, 5.5, 6, 6.5];

/** Relative to a white key. Black keys are wider than a piano's, because a finger cannot feel them. */
const BLACK_KEY_WIDTH = 0.72;
const BLACK_KEY_HEIGHT = 0.58;

const ROW_GAP = 0.04;

/** Coordinates are fractions of the keyboard's width and height. */
export interface KeyLayout {
    midiNote: number;
    isBlack: boolean;
    left: number;
    top: number;
    width: number;
    height: number;
}

/** Lays out the keys in ascending order from lowestNote, which is a C. Of two rows, the upper has the higher octave. */
export function layOutKeys(lowestNote: number, rowCount: 1 | 2): KeyLayout[] {
    const octavesPerRow = KEYBOARD_OCTAVE_COUNT / rowCount;
    const whiteKeyWidth = 1 / (octavesPerRow * WHITE_KEYS_PER_OCTAVE);
    const rowHeight = (1 - (rowCount - 1) * ROW_GAP) / rowCount;

    return Array.from({ length: KEYBOARD_OCTAVE_COUNT * SEMITONES_PER_OCTAVE }, (_, keyIndex) => {
        const octaveIndex = Math.floor(keyIndex / SEMITONES_PER_OCTAVE);
        const rowIndex = rowCount - 1 - Math.floor(octaveIndex / octavesPerRow);
        const center =
            (octaveIndex % octavesPerRow) * WHITE_KEYS_PER_OCTAVE + KEY_CENTERS[keyIndex % SEMITONES_PER_OCTAVE];
        const isBlack = Number.isInteger(center);
        const width = whiteKeyWidth * (isBlack ? BLACK_KEY_WIDTH : 1);
        return {
            midiNote: lowestNote + keyIndex,
            isBlack,
            left: center * whiteKeyWidth - width / 2,
            top: rowIndex * (rowHeight + ROW_GAP),
            width,
            height: rowHeight * (isBlack ? BLACK_KEY_HEIGHT : 1),
        };
    });
}

/** Returns the note of the topmost key at a point, or undefined outside the keys. */
export function findNoteAt(keys: readonly KeyLayout[], x: number, y: number): number | undefined {
    const hitKeys = keys.filter(
        ({ left, top, width, height }) => x >= left && x <= left + width && y >= top && y <= top + height,
    );
    return (hitKeys.find(({ isBlack }) => isBlack) ?? hitKeys.at(0))?.midiNote;
}
