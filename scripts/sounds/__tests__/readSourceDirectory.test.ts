import { readSourceDirectory } from "../import/readSourceDirectory";
import { renderTone } from "./signals";
import { createTemporaryDirectory } from "./temporaryDirectory";

function readFiles(relativePaths) {
    const decodeFakeFile = (filePath) => renderTone(filePath.endsWith("A4.wav") ? 69 : 60, 1);
    return readSourceDirectory(createTemporaryDirectory(relativePaths), decodeFakeFile);
}

test("files with the same name on the same layer form one instrument", () => {
    const instruments = readFiles(["bells/Zither C4.flac", "pluck/Zither A4.wav", "pluck/zither_c4.AIFF"]);
    expect(instruments.map(({ layer, id, recordings }) => [layer, id, recordings.length])).toEqual([
        ["bells", "zither", 1],
        ["pluck", "zither", 2],
    ]);
});

test("recordings ascend in pitch", () => {
    const [{ recordings }] = readFiles(["pluck/Zither A4.wav", "pluck/Zither C4.wav"]);
    expect(recordings.map((recording) => Math.round(recording.midiNote))).toEqual([60, 69]);
});

test.each([".DS_Store", "pulse/._Drum.wav", "__MACOSX/pulse/Drum.wav", "pulse/Drum.wav.asd", "notes.txt"])(
    "%s is skipped",
    (relativePath) => {
        expect(readFiles(["pulse/Drum.wav", relativePath]).flatMap(({ recordings }) => recordings)).toHaveLength(1);
    },
);

test("the error names every unusable file with its cause", () => {
    expect(() => readFiles(["field/Rain.mp3", "pluck/Zither.wav", "pulse/Drum.wav"])).toThrow(
        /^field.Rain\.mp3: the format must be WAV, AIFF or FLAC\npluck.Zither\.wav: .* needs a note in its name.*$/,
    );
});

test("a directory without audio files is rejected", () => {
    expect(() => readFiles(["notes.txt"])).toThrow("contains no WAV, AIFF or FLAC file");
});
