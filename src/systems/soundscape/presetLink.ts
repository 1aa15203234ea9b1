import { decode as decodeBase64, encodeURL as encodeBase64Url } from "js-base64";
import { z } from "zod";
import { CONTROL_IDS, LAYER_IDS, type Mix } from "@/audio/soundscape/mix";
import { BUILT_IN_PRESETS } from "@/audio/soundscape/presets";
import { type Preset, presetSchema } from "@/systems/soundscape/preset";
import { createRecord } from "@/utils/createRecord";

const LINK_PREFIX = "slowlight://preset/";
const LINK_PATTERN = new RegExp(`${LINK_PREFIX}([\\w-]+)`, "i");

/** Lists in the order of CONTROL_IDS and LAYER_IDS keep the link short. Changing either order needs a new version. */
const payloadSchema = z.looseObject({
    version: z.literal(1),
    name: z.string(),
    values: z.array(z.number()),
    animated: z.array(z.string()),
    instruments: z.array(z.string()),
});

export function createPresetLink(name: string, { controls, instrumentIds, ...settings }: Mix): string {
    const payload: z.infer<typeof payloadSchema> = {
        version: 1,
        name,
        values: CONTROL_IDS.map((id) => controls[id].value),
        animated: CONTROL_IDS.filter((id) => controls[id].isAnimated),
        instruments: LAYER_IDS.map((id) => instrumentIds[id]),
        ...settings,
    };
    return LINK_PREFIX + encodeBase64Url(JSON.stringify(payload));
}

/** Returns null if code, the last segment of a link, is damaged. */
export function parsePresetCode(code: string): Preset | null {
    try {
        const { name, values, animated, instruments, ...settings } = payloadSchema.parse(
            JSON.parse(decodeBase64(code)),
        );
        const controls = createRecord(CONTROL_IDS, (id) => ({
            value: values[CONTROL_IDS.indexOf(id)],
            isAnimated: animated.includes(id),
        }));
        const instrumentIds = createRecord(LAYER_IDS, (id) => instruments[LAYER_IDS.indexOf(id)]);
        const coverId = BUILT_IN_PRESETS.find((preset) => preset.name === name)?.id ?? null;
        return presetSchema.parse({ id: null, name, coverId, mix: { ...settings, controls, instrumentIds } });
    } catch {
        return null;
    }
}

/** Reads the first preset link in text, which may be a whole shared message. */
export function parsePresetLink(text: string): Preset | null {
    const code = LINK_PATTERN.exec(text)?.[1];
    return code ? parsePresetCode(code) : null;
}
