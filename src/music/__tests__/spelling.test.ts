import { ALL_KEYS } from "@test/music/allKeys";
import { Note } from "tonal";
import { SCALES } from "@/music/scales";
import { formatKeyName, formatNoteName, formatSpokenName, getDegreeNames, getScaleNoteNames } from "@/music/spelling";

test.each([
    [5, "major", "F G A B♭ C D E"],
    [1, "major", "D♭ E♭ F G♭ A♭ B♭ C"],
    [1, "minor", "C♯ D♯ E F♯ G♯ A B"],
    [6, "major", "F♯ G♯ A♯ B C♯ D♯ E♯"],
    [3, "minor", "E♭ F G♭ A♭ B♭ C♭ D♭"],
    [10, "locrian", "A♯ B C♯ D♯ E F♯ G♯"],
    [0, "blues", "C E♭ F G♭ G B♭"],
    [3, "blues", "E♭ G♭ A♭ A B♭ D♭"],
    [11, "whole_tone", "B C♯ D♯ F G A"],
])("root %d %s is spelled %s", (root, scale, expectedNames) => {
    expect(getScaleNoteNames({ root, scale }).join(" ")).toBe(expectedNames);
});

test.each([
    [2, "dorian", "D Dorian"],
    [3, "major", "E♭ Major"],
    [6, "harmonic_minor", "F♯ Harmonic minor"],
])("root %d %s is named %s", (root, scale, expectedName) => {
    expect(formatKeyName({ root, scale })).toBe(expectedName);
});

test("no key is written with a double accidental", () => {
    expect(ALL_KEYS.flatMap(getScaleNoteNames).filter((name) => !/^[A-G][♯♭]?$/.test(name))).toEqual([]);
});

test("the written notes of all 168 keys ascend through the pitches of their scale", () => {
    expect(ALL_KEYS).toHaveLength(168);
    for (const key of ALL_KEYS) {
        const midiNotes = SCALES[key.scale].semitones.map((semitones) => 60 + key.root + semitones);
        const names = midiNotes.map((midiNote) => formatNoteName(midiNote, key));

        expect(names.map((name) => Note.midi(name.replace("♯", "#").replace("♭", "b")))).toEqual(midiNotes);
    }
});

test.each([
    ["dorian", "1 2 ♭3 4 5 6 ♭7"],
    ["lydian", "1 2 3 ♯4 5 6 7"],
    ["blues", "1 ♭3 4 ♭5 5 ♭7"],
])("the degrees of %s are %s", (scaleId, expectedNames) => {
    expect(getDegreeNames(scaleId).join(" ")).toBe(expectedNames);
});

test("middle C is C4", () => {
    expect(formatNoteName(60)).toBe("C4");
});

test("a black key outside the key is a sharp", () => {
    expect(formatNoteName(61, { root: 5, scale: "major" })).toBe("C♯4");
});

test.each([
    ["B♭4", "B flat 4"],
    ["F♯ Dorian", "F sharp Dorian"],
    ["E♭", "E flat"],
])("%s is spoken as %s", (name, expectedText) => {
    expect(formatSpokenName(name)).toBe(expectedText);
});
