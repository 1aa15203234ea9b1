import { type LayerId, PITCHED_LAYER_IDS } from "@/audio/soundscape/mix";

/** The engine repeats a loop end to end, plays a one-shot once, and overlaps random excerpts of a texture. */
export type RecordingKind = "loop" | "oneShot" | "texture";

export const RECORDING_KINDS: Record<LayerId, RecordingKind> = {
    sub: "loop",
    drone: "loop",
    pad: "loop",
    glow: "loop",
    pluck: "oneShot",
    bells: "oneShot",
    pulse: "oneShot",
    tech: "texture",
    field: "texture",
    dust: "texture",
};

export function isPitchedLayer(layer: LayerId): boolean {
    return PITCHED_LAYER_IDS.some((pitchedLayer) => pitchedLayer === layer);
}
