import { findNoteAt, layOutKeys } from "@/screens/toolkit/scales/keyboardLayout";

test("the black keys are those of a piano", () => {
    const pattern = layOutKeys(60, 1).map(({ isBlack }) => (isBlack ? "b" : "w"));

    expect(pattern.join("")).toBe("wbwbwwbwbwbw".repeat(2));
});

test.each([1, 2])("in %d row(s), a touch near the front of any key finds that key", (rowCount) => {
    const keys = layOutKeys(60, rowCount);

    const foundNotes = keys.map(({ left, top, width, height }) =>
        findNoteAt(keys, left + width / 2, top + 0.9 * height),
    );

    expect(foundNotes).toEqual(keys.map(({ midiNote }) => midiNote));
});

test("of two rows, the upper has the higher octave", () => {
    const keys = layOutKeys(60, 2);

    expect([findNoteAt(keys, 0.01, 0.1), findNoteAt(keys, 0.01, 0.9)]).toEqual([72, 60]);
});

test("a touch outside the keyboard finds no key", () => {
    expect(findNoteAt(layOutKeys(60, 1), 0.5, 1.1)).toBeUndefined();
});
