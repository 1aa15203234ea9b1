import { type MusicalKey, PITCH_CLASSES, SCALE_IDS } from "@/music/scales";

export const ALL_KEYS: readonly MusicalKey[] = SCALE_IDS.flatMap((scale) =>
    PITCH_CLASSES.map((root) => ({ root, scale })),
);
