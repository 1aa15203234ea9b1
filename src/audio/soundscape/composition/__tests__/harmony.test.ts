import { composeNotes } from "@test/audio/composeNotes";
import { createTestMix, PITCHED_LEVELS } from "@test/audio/soundscapeMixes";
import { createProgression } from "@/audio/soundscape/composition/progression";
import { PITCH_CLASSES, SCALE_IDS } from "@/music/scales";
import { createSeededRandom } from "@/utils/random";

const D_DORIAN = { root: 2, scale: "dorian" };
const D_MINOR_SEVENTH = "0,2,5,9";

/** Returns the pitch classes of the chord at each second. */
function sampleChords(durationSec) {
    const progression = createProgression(createSeededRandom(1));
    return Array.from({ length: durationSec }, (_, time) => {
        progression.advance(D_DORIAN, 1, time);
        return PITCH_CLASSES.filter((pitchClass) => progression.isChordTone(pitchClass, time)).join();
    });
}

test("a progression opens on the tonic", () => {
    expect(new Set(sampleChords(24))).toEqual(new Set([D_MINOR_SEVENTH]));
});

test("a progression returns to the tonic within 100 s", () => {
    const tonicTimes = sampleChords(1800).flatMap((chord, time) => (chord === D_MINOR_SEVENTH ? [time] : []));
    const longestAbsenceSec = Math.max(...tonicTimes.slice(1).map((time, index) => time - tonicTimes[index]));

    expect(longestAbsenceSec).toBeGreaterThan(18);
    expect(longestAbsenceSec).toBeLessThan(100);
});

test.each(SCALE_IDS)("no two sustained notes a semitone apart overlap in %s", (scale) => {
    const mix = createTestMix({ ...PITCHED_LEVELS, density: 100, tapeSpeed: 60 }, { root: 5, scale });
    const notes = composeNotes(900, { 0: mix }).filter(({ sustain }) => sustain);
    const isSoundingAt = (note, time) => note.startTime <= time && time < note.startTime + note.sustain.durationSec;

    const clashingNotes = notes.filter((note) =>
        notes.some((other) => Math.abs(other.midiNote - note.midiNote) === 1 && isSoundingAt(other, note.startTime)),
    );

    expect(clashingNotes).toEqual([]);
});

test("sub, drone, pad and glow lie in ascending registers, at least a fifth apart", () => {
    const notes = composeNotes(900, { 0: createTestMix(PITCHED_LEVELS, D_DORIAN) });

    const meanPitches = ["sub", "drone", "pad", "glow"].map((layer) => {
        const pitches = notes.filter((note) => note.layer === layer).map(({ midiNote }) => midiNote);
        return pitches.reduce((sum, pitch) => sum + pitch) / pitches.length;
    });

    expect(Math.min(...meanPitches.slice(1).map((pitch, index) => pitch - meanPitches[index]))).toBeGreaterThan(7);
});
