import { composeNotes } from "@test/audio/composeNotes";
import { createTestMix } from "@test/audio/soundscapeMixes";
import { composeAnswer, createPhraseSource } from "@/audio/soundscape/composition/motifs";
import { BUILT_IN_PRESETS, DEFAULT_PRESET } from "@/audio/soundscape/presets";
import { createSeededRandom } from "@/utils/random";

const HOUR_SEC = 3600;

/** Coarser than the random onset delay, which would otherwise make every run unique. */
const TIMING_RESOLUTION_SEC = 0.25;

function countRecurringRuns(notes, runLength) {
    const runs = notes.slice(runLength - 1).map((_, startIndex) =>
        notes
            .slice(startIndex, startIndex + runLength)
            .map(({ midiNote, startTime }) => {
                const offset = Math.round((startTime - notes[startIndex].startTime) / TIMING_RESOLUTION_SEC);
                return `${midiNote}@${offset}`;
            })
            .join(),
    );
    return runs.length - new Set(runs).size;
}

test.each(BUILT_IN_PRESETS)("no run of 16 pitched notes recurs in an hour of $name", ({ mix }) => {
    const notes = composeNotes(HOUR_SEC, { 0: mix }).filter(({ midiNote }) => midiNote !== null);

    expect(notes.length).toBeGreaterThan(500);
    expect(countRecurringRuns(notes, 16)).toBe(0);
});

test("no run of 16 notes recurs in an hour of the pluck alone at full density", () => {
    expect(countRecurringRuns(composeNotes(HOUR_SEC, { 0: createTestMix({ pluck: 60, density: 100 }) }), 16)).toBe(0);
});

test("short figures do return within five minutes", () => {
    expect(countRecurringRuns(composeNotes(300, { 0: createTestMix({ pluck: 60 }) }), 3)).toBeGreaterThan(3);
});

test("new motifs replace the opening ones", () => {
    const composePhrase = createPhraseSource(createSeededRandom(1));
    const phrases = Array.from({ length: 30 }, () => JSON.stringify(composePhrase()));

    expect(phrases.slice(20).filter((phrase) => phrases.slice(0, 10).includes(phrase))).toEqual([]);
});

test("an answer has the last pitches of its call", () => {
    const call = [0, 2, 5, 7].map((semitones) => ({ semitones, stepCount: 1 }));

    const answer = composeAnswer(call, 2, createSeededRandom(1));

    expect(answer.map(({ semitones }) => semitones).sort()).toEqual([5, 7]);
});

test("after their entry, pluck and bells never strike together", () => {
    const notes = composeNotes(600, { 0: createTestMix({ pluck: 60, bells: 60, density: 100 }) });

    const gapsSec = notes.slice(1).map((note, index) => note.startTime - notes[index].startTime);

    expect(notes.filter(({ layer }) => layer === "bells").length).toBeGreaterThan(50);
    expect(Math.min(...gapsSec)).toBeGreaterThan(0.4);
});

test("the same seed composes the same piece", () => {
    expect(composeNotes(60, { 0: DEFAULT_PRESET.mix }, 7)).toEqual(composeNotes(60, { 0: DEFAULT_PRESET.mix }, 7));
});

test("another seed composes another piece", () => {
    expect(composeNotes(60, { 0: DEFAULT_PRESET.mix }, 7)).not.toEqual(composeNotes(60, { 0: DEFAULT_PRESET.mix }, 8));
});
