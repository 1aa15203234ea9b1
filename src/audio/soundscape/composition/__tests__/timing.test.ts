import { composeNotes } from "@test/audio/composeNotes";
import { createTestMix, PITCHED_LEVELS, UNPITCHED_LEVELS } from "@test/audio/soundscapeMixes";
import { createComposer } from "@/audio/soundscape/composition/composer";
import { getSetValues, LAYER_IDS, PITCHED_LAYER_IDS } from "@/audio/soundscape/mix";
import { getPulseBpmForHeardBpm, getTapeRate } from "@/audio/soundscape/tapeSpeed";

const composeSolo = (layer, values, overrides) =>
    composeNotes(900, { 0: createTestMix({ [layer]: 60, ...values }, overrides) });
const getMean = (numbers) => numbers.reduce((sum, number) => sum + number) / numbers.length;
const listGapsSec = (notes) => notes.slice(1).map((note, index) => note.startTime - notes[index].startTime);

describe("tape speed", () => {
    test.each([
        [0, 0.5],
        [50, 0.75],
        [100, 1],
    ])("%d is a rate of %d", (tapeSpeed, expectedRate) => {
        expect(getTapeRate(tapeSpeed)).toBe(expectedRate);
    });

    test.each(PITCHED_LAYER_IDS)("half speed lowers the %s by about an octave", (layer) => {
        const getMeanPitch = (tapeSpeed) => getMean(composeSolo(layer, { tapeSpeed }).map(({ midiNote }) => midiNote));

        expect(Math.abs(getMeanPitch(100) - getMeanPitch(0) - 12)).toBeLessThan(2);
    });

    test.each(["sub", "field", "pulse"])("half speed doubles the event times of the %s", (layer) => {
        const getSixthStartTime = (tapeSpeed) => composeSolo(layer, { tapeSpeed, density: 0 })[5].startTime;

        expect(getSixthStartTime(0)).toBeCloseTo(2 * getSixthStartTime(100), 6);
    });
});

describe("pulse", () => {
    test("follows the tempo of the mix", () => {
        expect(getMean(listGapsSec(composeSolo("pulse", { density: 0 }, { pulseBpm: 80 })))).toBeCloseTo(0.75, 6);
    });

    test.each([
        [92.5, 100],
        [120, 40],
        [300, 0],
        [20, 100],
    ])("can be set to be heard at %d BPM at tape speed %d", (heardBpm, tapeSpeed) => {
        const pulseBpm = getPulseBpmForHeardBpm(heardBpm, tapeSpeed);

        const gapsSec = listGapsSec(composeSolo("pulse", { density: 0, tapeSpeed }, { pulseBpm }));

        expect(60 / Math.min(...gapsSec)).toBeCloseTo(heardBpm, 4);
        expect(60 / Math.max(...gapsSec)).toBeCloseTo(heardBpm, 4);
    });

    test("shares its grid with the pluck", () => {
        const notes = composeSolo("pluck", {}, { pulseBpm: 100 });

        expect(Math.max(...notes.map(({ startTime }) => startTime % 0.6))).toBeLessThan(0.05);
    });
});

describe("density", () => {
    test.each(["drone", "pad", "glow", "pluck", "bells", "pulse", "tech"])(
        "raises the event rate of the %s",
        (layer) => {
            expect(composeSolo(layer, { density: 100 }).length).toBeGreaterThan(
                1.4 * composeSolo(layer, { density: 0 }).length,
            );
        },
    );

    test.each([
        [0, 3],
        [100, 5],
    ])("%d builds up to %d pad voices", (density, expectedVoiceCount) => {
        expect(composeSolo("pad", { density }).filter(({ startTime }) => startTime < 12)).toHaveLength(
            expectedVoiceCount,
        );
    });

    test.each(["sub", "drone", "pad", "field", "dust"])("0 leaves no gap in the %s", (layer) => {
        const notes = composeSolo(layer, { density: 0 });
        const isCovered = (time) =>
            notes.some((note) => note.startTime < time && time < note.startTime + note.sustain.durationSec);

        expect(notes.filter(({ startTime }) => startTime > 0 && !isCovered(startTime))).toEqual([]);
    });

    test.each(["glow", "pluck", "bells", "pulse", "tech"])("0 still plays the %s at least every 35 s", (layer) => {
        expect(Math.max(...listGapsSec(composeSolo(layer, { density: 0 })))).toBeLessThan(35);
    });
});

test("bells rest less when no sustained layer accompanies them", () => {
    const countBells = (pad) => composeSolo("bells", { pad }).filter(({ layer }) => layer === "bells").length;

    expect(countBells(0)).toBeGreaterThan(1.5 * countBells(60));
});

test.each(LAYER_IDS)("the %s plays within a second of being raised from 0", (layer) => {
    const [firstNote] = composeNotes(12, { 0: createTestMix({}), 10: createTestMix({ [layer]: 60 }) });

    expect(firstNote.startTime).toBeLessThanOrEqual(11);
});

test("a window after a long gap does not make up for the missed notes", () => {
    const mix = createTestMix({ ...PITCHED_LEVELS, ...UNPITCHED_LEVELS, density: 100 });
    const composer = createComposer(1, 0);
    composer.compose({ mix, values: getSetValues(mix), startTime: 0, endTime: 1 });

    const { notes } = composer.compose({ mix, values: getSetValues(mix), startTime: 20, endTime: 20.2 });

    const oneShotLayers = notes.filter(({ sustain }) => !sustain).map(({ layer }) => layer);
    expect(oneShotLayers).toEqual([...new Set(oneShotLayers)]);
    expect(Math.min(...notes.map(({ startTime }) => startTime))).toBe(20);
});
