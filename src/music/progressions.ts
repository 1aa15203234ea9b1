import { type Chord, listChords } from "@/music/chords";
import type { MusicalKey, ScaleId } from "@/music/scales";

export const PROGRESSIONS_PER_SCALE = 4;

/** Each digit is a position in the scale's chord row, counted from 1. */
const PROGRESSIONS: Record<ScaleId, readonly [string, string, string, string]> = {
    major: ["1564", "1642", "1364", "1465"],
    minor: ["1637", "1465", "1767", "1374"],
    dorian: ["1374", "1417", "1232", "1574"],
    phrygian: ["1217", "1232", "1672", "1427"],
    lydian: ["1232", "1275", "1562", "1372"],
    mixolydian: ["1747", "1574", "1675", "1247"],
    locrian: ["1232", "1562", "1472", "1365"],
    harmonic_minor: ["1645", "1415", "1465", "1564"],
    melodic_minor: ["1415", "1245", "1542", "1342"],
    major_pentatonic: ["1524", "1354", "1252", "1452"],
    minor_pentatonic: ["1253", "1525", "1324", "1423"],
    hirajoshi: ["1514", "1354", "1524", "1453"],
    whole_tone: ["1232", "1656", "1234", "1436"],
    blues: ["1263", "1345", "1316", "1243"],
};

export function getProgression(key: MusicalKey, progressionIndex: number, hasSevenths: boolean): Chord[] {
    const chords = listChords(key, hasSevenths);
    return [...PROGRESSIONS[key.scale][progressionIndex]].map((position) => chords[Number(position) - 1]);
}
