import { ALL_KEYS } from "@test/music/allKeys";
import { listChords } from "@/music/chords";
import { getProgression } from "@/music/progressions";
import { formatNoteName } from "@/music/spelling";
import { voiceChord, voiceDrone, voiceProgression } from "@/music/voicing";

const C_MAJOR = { root: 0, scale: "major" };

function formatVoicing(voicing) {
    return voicing.map((midiNote) => formatNoteName(midiNote)).join(" ");
}

test("a chord is voiced in root position", () => {
    expect(formatVoicing(voiceChord(listChords(C_MAJOR, true)[4], C_MAJOR))).toBe("G4 B4 D5 F5");
});

test("the chord row ascends strictly in all 168 keys", () => {
    for (const key of ALL_KEYS) {
        const rootNotes = listChords(key, false).map((chord) => voiceChord(chord, key)[0]);

        expect(rootNotes.filter((rootNote, index) => rootNote <= rootNotes[index - 1])).toEqual([]);
    }
});

test("C G Am F keeps its common tones and moves the other voices by step, over the roots", () => {
    expect(voiceProgression(getProgression(C_MAJOR, 0, false)).map(formatVoicing)).toEqual([
        "C3 G3 C4 E4",
        "G2 G3 B3 D4",
        "A2 A3 C4 E4",
        "F2 A3 C4 F4",
    ]);
});

test.each([0, 1, 2, 3])("no upper voice of progression %d leaps more than a fourth in any key", (progressionIndex) => {
    for (const key of ALL_KEYS) {
        const voicings = voiceProgression(getProgression(key, progressionIndex, false));
        const leaps = voicings.flatMap((voicing, chordIndex) =>
            voicing
                .map((midiNote, voiceIndex) => Math.abs(midiNote - voicings.at(chordIndex - 1)[voiceIndex]))
                .slice(1),
        );

        expect(Math.max(...leaps)).toBeLessThanOrEqual(5);
    }
});

test.each([
    ["minor", "D3 A3 D4"],
    ["locrian", "D3 D4"],
    ["whole_tone", "D3 D4"],
])("the drone of D %s is %s", (scale, expectedNotes) => {
    expect(formatVoicing(voiceDrone({ root: 2, scale }))).toBe(expectedNotes);
});
