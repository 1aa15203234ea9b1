import { z } from "zod";
import { mixSchema } from "@/audio/soundscape/mix";
import { countCodePoints } from "@/utils/text";

export const MAX_PRESET_NAME_LENGTH = 40;

export const presetSchema = z.object({
    /** Id of a built-in or saved preset, or null for a mix from the dice or a link. */
    id: z.string().nullable(),
    name: z
        .string()
        .trim()
        .min(1)
        .refine((name) => countCodePoints(name) <= MAX_PRESET_NAME_LENGTH),
    /** Id of the built-in preset whose cover it shows. */
    coverId: z.string().nullable(),
    mix: mixSchema,
});

export type Preset = z.infer<typeof presetSchema>;
