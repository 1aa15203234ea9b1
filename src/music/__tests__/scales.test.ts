import { isInKey, SCALES } from "@/music/scales";

test.each([
    ["major", "0 2 4 5 7 9 11"],
    ["minor", "0 2 3 5 7 8 10"],
    ["dorian", "0 2 3 5 7 9 10"],
    ["phrygian", "0 1 3 5 7 8 10"],
    ["lydian", "0 2 4 6 7 9 11"],
    ["mixolydian", "0 2 4 5 7 9 10"],
    ["locrian", "0 1 3 5 6 8 10"],
    ["harmonic_minor", "0 2 3 5 7 8 11"],
    ["melodic_minor", "0 2 3 5 7 9 11"],
    ["major_pentatonic", "0 2 4 7 9"],
    ["minor_pentatonic", "0 3 5 7 10"],
    ["hirajoshi", "0 2 3 7 8"],
    ["whole_tone", "0 2 4 6 8 10"],
    ["blues", "0 3 5 6 7 10"],
])("%s has the semitones %s", (scaleId, expectedSemitones) => {
    expect(SCALES[scaleId].semitones.join(" ")).toBe(expectedSemitones);
});

test("D Dorian holds the white keys, also below its root", () => {
    const midiNotes = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];

    expect(midiNotes.filter((midiNote) => isInKey(midiNote, { root: 2, scale: "dorian" }))).toEqual([
        0, 2, 4, 5, 7, 9, 11,
    ]);
});
