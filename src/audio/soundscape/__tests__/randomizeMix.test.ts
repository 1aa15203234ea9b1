import { estimateLoudnessLufs } from "@/audio/soundscape/levels";
import { getSetValues, isPitchedLayer, LAYER_IDS, mixSchema } from "@/audio/soundscape/mix";
import { randomizeMix } from "@/audio/soundscape/randomizeMix";
import { createSeededRandom } from "@/utils/random";

const random = createSeededRandom(1);
const mixes = Array.from({ length: 500 }, () => randomizeMix(random));

const listLoudLayers = (mix) => LAYER_IDS.filter((layer) => mix.controls[layer].value > 30);

test("every result is a valid mix", () => {
    expect(mixes.filter((mix) => !mixSchema.safeParse(mix).success)).toEqual([]);
});

test("3 to 6 layers are above 30", () => {
    expect(new Set(mixes.map((mix) => listLoudLayers(mix).length))).toEqual(new Set([3, 4, 5, 6]));
});

test("at least one layer above 30 is pitched", () => {
    expect(mixes.filter((mix) => !listLoudLayers(mix).some(isPitchedLayer))).toEqual([]);
});

test("all 12 roots and 14 scales occur", () => {
    expect(new Set(mixes.map(({ root }) => root)).size).toBe(12);
    expect(new Set(mixes.map(({ scale }) => scale)).size).toBe(14);
});

test("gainDb brings the estimated loudness to -20 LUFS", () => {
    const errorsDb = mixes.map((mix) => Math.abs(estimateLoudnessLufs(getSetValues(mix)) + mix.gainDb + 20));

    expect(Math.max(...errorsDb)).toBeLessThan(0.1);
});
