import { composeNotes } from "@test/audio/composeNotes";
import { createTestMix, PITCHED_LEVELS, UNPITCHED_LEVELS } from "@test/audio/soundscapeMixes";
import fc from "fast-check";
import { CHORD_PALETTES } from "@/audio/soundscape/composition/chordPalettes";
import { getPitchClass, isInKey, PITCH_CLASSES, SCALE_IDS, SCALES } from "@/music/scales";

const ALL_KEYS = PITCH_CLASSES.flatMap((root) => SCALE_IDS.map((scale) => ({ root, scale })));

const sortDistinct = (numbers) => [...new Set(numbers)].sort((first, second) => first - second);

function listDegrees(values, key, durationSec = 300) {
    const notes = composeNotes(durationSec, { 0: createTestMix(values, key) });
    return sortDistinct(notes.map(({ midiNote }) => getPitchClass(midiNote - key.root)));
}

test.each([0, 37, 72, 100])("no pitch is outside the scale in any of the 168 keys at tape speed %d", (tapeSpeed) => {
    const foreignNotes = ALL_KEYS.flatMap((key, seed) =>
        composeNotes(120, { 0: createTestMix({ ...PITCHED_LEVELS, density: 80, tapeSpeed }, key) }, seed).filter(
            ({ midiNote }) => !isInKey(midiNote, key),
        ),
    );

    expect(ALL_KEYS).toHaveLength(168);
    expect(foreignNotes).toEqual([]);
});

test("after any change of key and tape speed, every new pitch is in the new key", () => {
    const mixArbitrary = fc
        .tuple(fc.integer({ min: 0, max: 100 }), fc.constantFrom(...ALL_KEYS))
        .map(([tapeSpeed, key]) => createTestMix({ ...PITCHED_LEVELS, tapeSpeed }, key));

    fc.assert(
        fc.property(mixArbitrary, mixArbitrary, (firstMix, secondMix) => {
            const earlierNoteCount = composeNotes(10, { 0: firstMix }).length;
            const newNotes = composeNotes(60, { 0: firstMix, 10: secondMix }).slice(earlierNoteCount);
            expect(newNotes.filter(({ midiNote }) => !isInKey(midiNote, secondMix))).toEqual([]);
        }),
        { seed: 1 },
    );
});

test.each(SCALE_IDS)("the chords of %s hold every note of the scale and no other", (scale) => {
    const { tonic, departures } = CHORD_PALETTES[scale];

    expect(sortDistinct([tonic, ...Object.values(departures)].flat())).toEqual(SCALES[scale].semitones);
});

test.each(SCALE_IDS)("the pad sounds every note of %s within 15 minutes", (scale) => {
    expect(listDegrees({ pad: 60 }, { root: 2, scale }, 900)).toEqual(SCALES[scale].semitones);
});

test.each([0, 45, 100])("the sub plays only the root at tape speed %d", (tapeSpeed) => {
    const degrees = PITCH_CLASSES.flatMap((root) => listDegrees({ sub: 60, tapeSpeed }, { root, scale: "dorian" }));

    expect(sortDistinct(degrees)).toEqual([0]);
});

test.each([
    ["dorian", [0, 7]],
    ["hirajoshi", [0, 7]],
    ["locrian", [0]],
    ["whole_tone", [0]],
])("the drone adds the fifth only if the scale has it: %s", (scale, expectedDegrees) => {
    expect(listDegrees({ drone: 60, tapeSpeed: 70 }, { root: 4, scale })).toEqual(expectedDegrees);
});

test("a key change starts every sustained layer anew with a crossfade of 2 to 4 s", () => {
    const mixes = { 0: createTestMix(PITCHED_LEVELS), 10: createTestMix(PITCHED_LEVELS, { root: 2, scale: "dorian" }) };

    const entries = composeNotes(11, mixes).filter(({ startTime, sustain }) => startTime === 10 && sustain);

    expect(new Set(entries.map(({ layer }) => layer))).toEqual(new Set(["sub", "drone", "pad", "glow"]));
    expect(entries.filter(({ sustain }) => sustain.attackSec < 2 || sustain.attackSec > 4)).toEqual([]);
});

test("neither pitched layers nor a key change alter the unpitched events", () => {
    const values = { ...PITCHED_LEVELS, ...UNPITCHED_LEVELS };
    const notes = composeNotes(120, {
        0: createTestMix(values),
        10: createTestMix(values, { root: 7, scale: "blues" }),
    });

    expect(notes.filter(({ midiNote }) => midiNote === null)).toEqual(
        composeNotes(120, { 0: createTestMix(UNPITCHED_LEVELS) }),
    );
});
