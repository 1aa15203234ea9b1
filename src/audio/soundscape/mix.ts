import { z } from "zod";
import { SCALE_IDS } from "@/music/scales";
import { createRecord } from "@/utils/createRecord";

export const PITCHED_LAYER_IDS = ["sub", "drone", "pad", "glow", "pluck", "bells"] as const;
export const UNPITCHED_LAYER_IDS = ["pulse", "tech", "field", "dust"] as const;
export const LAYER_IDS = [...PITCHED_LAYER_IDS, ...UNPITCHED_LAYER_IDS] as const;
export const MACRO_IDS = ["density", "space", "tone", "width", "tapeSpeed"] as const;
export const CONTROL_IDS = [...LAYER_IDS, ...MACRO_IDS] as const;

export type LayerId = (typeof LAYER_IDS)[number];
export type MacroId = (typeof MACRO_IDS)[number];
export type ControlId = (typeof CONTROL_IDS)[number];

export const MAX_CONTROL_VALUE = 100;
export const MAX_GAIN_DB = 12;

const controlSchema = z.object({
    value: z.int().min(0).max(MAX_CONTROL_VALUE),
    isAnimated: z.boolean(),
});

/** Every setting that a preset stores and the engine plays. */
export const mixSchema = z.object({
    root: z.int().min(0).max(11),
    scale: z.enum(SCALE_IDS),
    controls: z.record(z.enum(CONTROL_IDS), controlSchema),
    /** The bank instrument of each layer. An id that the bank lacks selects the layer's first instrument. */
    instrumentIds: z.record(z.enum(LAYER_IDS), z.string().max(40)),
    /** Tempo before tape speed. The upper bound is heard as 300 BPM at half speed. */
    pulseBpm: z.number().min(20).max(600),
    /** Output trim that brings the mix to the common loudness. */
    gainDb: z.number().min(-MAX_GAIN_DB).max(MAX_GAIN_DB),
});

export type Mix = z.infer<typeof mixSchema>;

/** Control values without their animate flags. Animation makes them fractional. */
export type ControlValues = Record<ControlId, number>;

export function isPitchedLayer(layer: LayerId): boolean {
    return PITCHED_LAYER_IDS.some((pitchedLayer) => pitchedLayer === layer);
}

export function getSetValues(mix: Pick<Mix, "controls">): ControlValues {
    return createRecord(CONTROL_IDS, (controlId) => mix.controls[controlId].value);
}
