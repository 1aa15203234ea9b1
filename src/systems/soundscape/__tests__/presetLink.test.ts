import { encodeURL } from "js-base64";
import { BUILT_IN_PRESETS, DEFAULT_PRESET } from "@/audio/soundscape/presets";
import { randomizeMix } from "@/audio/soundscape/randomizeMix";
import { createPresetLink, parsePresetCode, parsePresetLink } from "@/systems/soundscape/presetLink";
import { createSeededRandom } from "@/utils/random";

const link = createPresetLink("Rain at 3 a.m. 🌧", DEFAULT_PRESET.mix);

test("every built-in preset and 100 dice rolls survive a link", () => {
    const random = createSeededRandom(1);
    const mixes = [
        ...BUILT_IN_PRESETS.map(({ mix }) => mix),
        ...Array.from({ length: 100 }, () => randomizeMix(random)),
    ];

    const parsedMixes = mixes.map((mix) => parsePresetLink(createPresetLink("Mix", mix)).mix);

    expect(parsedMixes).toEqual(JSON.parse(JSON.stringify(mixes)));
});

test("a link is found inside a pasted message", () => {
    expect(parsePresetLink(`Try this:\n ${link}. Good night!`).name).toBe("Rain at 3 a.m. 🌧");
});

test("a link cut off at any length is rejected", () => {
    const truncatedLinks = Array.from(link, (_, length) => link.slice(0, length));

    expect(truncatedLinks.filter(parsePresetLink)).toEqual([]);
});

test("a link with a value out of range is rejected", () => {
    expect(parsePresetLink(createPresetLink("Loud", { ...DEFAULT_PRESET.mix, gainDb: 60 }))).toBeNull();
});

test("a link named after a release takes that release's cover", () => {
    expect(parsePresetLink(createPresetLink("Low Sun", DEFAULT_PRESET.mix)).coverId).toBe("low-sun");
});

test("version 1 lists its values from sub to tape speed", () => {
    const payload = {
        version: 1,
        name: "Stored",
        values: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15],
        animated: ["dust"],
        instruments: ["a", "b", "c", "d", "e", "f", "g", "h", "rain", "j"],
        root: 2,
        scale: "dorian",
        pulseBpm: 60,
        gainDb: 0,
    };

    expect(parsePresetCode(encodeURL(JSON.stringify(payload))).mix).toMatchObject({
        controls: { sub: { value: 1 }, dust: { value: 10, isAnimated: true }, tapeSpeed: { value: 15 } },
        instrumentIds: { field: "rain" },
    });
});
