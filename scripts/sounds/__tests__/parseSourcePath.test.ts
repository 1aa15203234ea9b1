import { parseSourcePath } from "../import/parseSourcePath";

test.each([
    ["pad/Cello C4.wav", 60],
    ["pad/Cello C#3.aif", 49],
    ["pad/Cello C♯3.aif", 49],
    ["pad/Cello D♭3.aif", 49],
    ["pad/Bb2.WAV", 46],
    ["pad/bb2.wav", 46],
    ["pad/CELLO BB2.WAV", 46],
    ["pad/b2.wav", 47],
    ["pad/cello_eb3_mf_01.flac", 51],
    ["pad/CelloC3.wav", 48],
    ["pad/B3 Organ C4.wav", 60],
    ["dust/Tape A1.wav", null],
])("the note of %s is %s", (relativePath, expectedMidiNote) => {
    expect(parseSourcePath(relativePath).namedMidiNote).toBe(expectedMidiNote);
});

test.each([
    ["pad/Cello C#3.aif", "Cello"],
    ["pad/felt_piano-C3_take 2.wav", "Felt piano"],
    ["pad/C3 Cello.wav", "Cello"],
    ["pad/Cello (C3).wav", "Cello"],
    ["pad/01 - Cello C3.wav", "Cello"],
    ["pad/Juno 106 C3.wav", "Juno 106"],
    ["pad/Tape Choir/Sample C3.wav", "Tape Choir"],
    ["pad/Bb2.wav", "Pad"],
    ["field/Harbour 02.wav", "Harbour"],
    ["field/Harbour (2).wav", "Harbour"],
    ["field/Harbour take 3.wav", "Harbour"],
])("the label of %s is %s", (relativePath, expectedLabel) => {
    expect(parseSourcePath(relativePath).label).toBe(expectedLabel);
});

test.each([
    ["Pads", "pad"],
    ["06_Bell", "bells"],
    ["Field Recordings", "field"],
])("the directory %s is the %s layer", (directory, expectedLayer) => {
    expect(parseSourcePath(`${directory}/Sound C3.wav`).layer).toBe(expectedLayer);
});

test.each([
    ["Forêt d'été", "foret_d_ete"],
    ["雨", "tt4"],
])("the id of %s is the Android resource name %s", (name, expectedId) => {
    expect(parseSourcePath(`field/${name}.wav`).id).toBe(expectedId);
});

test.each([
    ["Cello C3.wav", "directory named after its layer"],
    ["strings/Cello C3.wav", "directory named after its layer"],
    ["pad/Cello.wav", "needs a note in its name"],
    ["pad/Pad1.wav", "needs a note in its name"],
    [`field/${"a".repeat(41)}.wav`, "1 to 40 characters"],
])("%s is rejected", (relativePath, expectedMessage) => {
    expect(() => parseSourcePath(relativePath)).toThrow(expectedMessage);
});
