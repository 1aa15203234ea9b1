import type { LayerId } from "@/audio/soundscape/mix";

/** The engine loops a sustained note, plays a one-shot once, and overlaps random excerpts of a looped texture. */
export type RecordingKind = "sustained" | "oneShot" | "texture";

export const RECORDING_KINDS: Record<LayerId, RecordingKind> = {
    sub: "sustained",
    drone: "sustained",
    pad: "sustained",
    glow: "sustained",
    pluck: "oneShot",
    bells: "oneShot",
    pulse: "oneShot",
    tech: "texture",
    field: "texture",
    dust: "texture",
};
