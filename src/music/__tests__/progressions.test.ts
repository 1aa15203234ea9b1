import { getProgression, PROGRESSIONS_PER_SCALE } from "@/music/progressions";
import { SCALE_IDS } from "@/music/scales";

function listChordRoots(scale) {
    return Array.from({ length: PROGRESSIONS_PER_SCALE }, (_, progressionIndex) =>
        getProgression({ root: 2, scale }, progressionIndex, false).map((chord) => chord.pitchClasses[0]),
    );
}

test("the first progression of D minor is Dm B♭ F C", () => {
    const chords = getProgression({ root: 2, scale: "minor" }, 0, false);

    expect(chords.map(({ name }) => name)).toEqual(["Dm", "B♭", "F", "C"]);
});

test.each(SCALE_IDS)("%s has four different progressions", (scale) => {
    expect(new Set(listChordRoots(scale).map(String)).size).toBe(4);
});

test("every progression is the tonic and three more chords", () => {
    for (const chordRoots of SCALE_IDS.flatMap(listChordRoots)) {
        expect(chordRoots).toEqual([2, expect.any(Number), expect.any(Number), expect.any(Number)]);
    }
});

test("no chord follows itself, even where the loop restarts", () => {
    for (const chordRoots of SCALE_IDS.flatMap(listChordRoots)) {
        expect(chordRoots.filter((chordRoot, index) => chordRoot === chordRoots.at(index - 1))).toEqual([]);
    }
});
