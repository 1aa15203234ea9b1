import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { replaceLayers } from "../bank/storage";
import { createTemporaryDirectory } from "./temporaryDirectory";

function createInstrument(layer, id, overrides = {}) {
    const recording = { fileName: `${id}.flac`, midiNote: null, loudnessLufs: -20, frameCount: 48_000 };
    return { id, layer, label: id, recordings: [{ ...recording, bytes: Buffer.from(id), ...overrides }] };
}

function createBank() {
    const directory = createTemporaryDirectory(["manifest.json"], "[]");
    replaceLayers(directory, [createInstrument("field", "rain"), createInstrument("dust", "tape")]);
    return directory;
}

function readContents(directory) {
    return Object.fromEntries(
        readdirSync(directory).map((name) => [name, readFileSync(path.join(directory, name), "utf8")]),
    );
}

test("a replaced layer loses its previous files", () => {
    const directory = createBank();
    replaceLayers(directory, [createInstrument("field", "harbour")]);
    expect(readdirSync(directory).sort()).toEqual(["harbour.flac", "index.ts", "manifest.json", "tape.flac"]);
});

test("other layers keep their files byte for byte", () => {
    const directory = createBank();
    replaceLayers(directory, [createInstrument("field", "harbour")]);
    expect(readContents(directory)["tape.flac"]).toBe("tape");
});

test("the manifest lists instruments in layer order, without audio data", () => {
    const directory = createBank();
    replaceLayers(directory, [createInstrument("field", "harbour")]);
    expect(JSON.parse(readContents(directory)["manifest.json"])).toEqual([
        createInstrument("field", "harbour", { bytes: undefined }),
        createInstrument("dust", "tape", { bytes: undefined }),
    ]);
});

test.each([
    ["30 MB bundled", { bytes: Buffer.alloc(30e6) }],
    ["120 MB decoded", { frameCount: 30e6 }],
])("a bank over %s, retained layers included, is refused without a change", (_, overrides) => {
    const directory = createBank();
    const expectedContents = readContents(directory);
    expect(() => replaceLayers(directory, [createInstrument("field", "harbour", overrides)])).toThrow("The limits are");
    expect(readContents(directory)).toEqual(expectedContents);
});
