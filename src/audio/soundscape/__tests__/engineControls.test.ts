import { renderSoundscape } from "@test/audio/renderSoundscape";
import { countClicks, measureCorrelation, measurePeak, measureRmsDb, sliceSeconds } from "@test/audio/signalAnalysis";
import { createTestMix, PITCHED_LEVELS } from "@test/audio/soundscapeMixes";
import { CONTROL_IDS, LAYER_IDS } from "@/audio/soundscape/mix";
import { BUILT_IN_PRESETS } from "@/audio/soundscape/presets";
import { createRecord } from "@/utils/createRecord";

const setValues = (values, overrides) => (engine) => engine.setMix(createTestMix(values, overrides));

/** The level of the first difference against the signal, which rises by 6 dB for each octave of pitch. */
function measureBrightnessDb(samples) {
    return measureRmsDb(samples.subarray(1).map((sample, index) => sample - samples[index])) - measureRmsDb(samples);
}

test("animated layers at 0 are silent and create no voices", async () => {
    const mix = createTestMix({});
    const controls = { ...mix.controls, ...createRecord(LAYER_IDS, () => ({ value: 0, isAnimated: true })) };
    const onNote = jest.fn();

    const { left } = await renderSoundscape({ ...mix, controls }, 10, {}, { onNote });

    expect(measurePeak(left)).toBe(0);
    expect(onNote).not.toHaveBeenCalled();
});

test("a layer moved to 0 is silent within 0.2 s", async () => {
    const { left } = await renderSoundscape(createTestMix({ pad: 80 }), 3, { 2: setValues({ pad: 0 }) });

    expect(measurePeak(sliceSeconds(left, 2.2))).toBeLessThan(1e-6);
});

test("a change of several controls crossfades instead", async () => {
    const { left } = await renderSoundscape(createTestMix({ sub: 80 }), 6, { 2: setValues({ sub: 0, density: 20 }) });

    expect(measurePeak(sliceSeconds(left, 3.5, 4))).toBeGreaterThan(0.01);
    expect(measurePeak(sliceSeconds(left, 5.1))).toBeLessThan(1e-6);
});

test("live values include animation while the set value stays", async () => {
    const mix = createTestMix({});
    mix.controls.pad = { value: 50, isAnimated: true };
    const liveValues = [];

    await renderSoundscape(mix, 10, { 9: (engine) => liveValues.push(engine.getLiveValues().pad) });

    expect(Math.abs(liveValues[0] - 50)).toBeGreaterThan(1);
    expect(mix.controls.pad.value).toBe(50);
});

test("width 0 is mono", async () => {
    const { left, right } = await renderSoundscape(createTestMix({ pad: 70, field: 70, space: 70, width: 0 }), 3);

    expect(measureCorrelation(left, right)).toBeCloseTo(1, 9);
});

test("at width 100 a texture differs between left and right", async () => {
    const { left, right } = await renderSoundscape(createTestMix({ field: 70 }), 3);

    expect(Math.abs(measureCorrelation(left, right))).toBeLessThan(0.2);
});

test("more space leaves a louder tail, and space 0 leaves none", async () => {
    async function measureTailDb(space) {
        const { left } = await renderSoundscape(createTestMix({ pad: 80, space }), 6, { 2: setValues({ space }) });
        return measureRmsDb(sliceSeconds(left, 5));
    }

    expect(await measureTailDb(0)).toBeLessThan(-120);
    expect(await measureTailDb(100)).toBeGreaterThan((await measureTailDb(50)) + 12);
});

test.each([
    ["from the start", createTestMix({ field: 70, tapeSpeed: 0 }), {}],
    ["while it sounds", createTestMix({ field: 70 }), { 0.25: setValues({ field: 70, tapeSpeed: 0 }) }],
])("half tape speed lowers a texture by an octave %s", async (_, mix, actions) => {
    const fullSpeed = await renderSoundscape(createTestMix({ field: 70 }), 4);
    const halfSpeed = await renderSoundscape(mix, 8, actions);

    const dropDb =
        measureBrightnessDb(sliceSeconds(fullSpeed.left, 2)) - measureBrightnessDb(sliceSeconds(halfSpeed.left, 4));
    expect(Math.abs(dropDb - 6)).toBeLessThan(1);
});

test("everything at 100 with the highest gainDb peaks below -2 dBFS", async () => {
    const mix = createTestMix(
        createRecord(CONTROL_IDS, () => 100),
        { gainDb: 12 },
    );

    const { left, right } = await renderSoundscape(mix, 12);

    expect(20 * Math.log10(Math.max(measurePeak(left), measurePeak(right)))).toBeLessThan(-2);
});

test("start, slider jumps, a key change, a preset change and stop do not click", async () => {
    const values = { ...PITCHED_LEVELS, tone: 100 };
    const { root, scale, instrumentIds } = BUILT_IN_PRESETS[0].mix;

    const { left } = await renderSoundscape(createTestMix(values), 12, {
        2: setValues({ ...values, sub: 100 }),
        2.5: setValues({ ...values, sub: 0 }),
        3: setValues(values),
        3.5: setValues({ ...values, width: 0 }),
        4: setValues(values),
        4.5: setValues({ ...values, tapeSpeed: 0 }),
        5: setValues(values, { root: 6 }),
        5.25: setValues(values, { root: 7 }),
        7: setValues({ ...values, pad: 90, glow: 0 }, { root, scale, instrumentIds }),
        11: (engine) => engine.stop(),
    });

    expect(countClicks(left)).toBe(0);
});
