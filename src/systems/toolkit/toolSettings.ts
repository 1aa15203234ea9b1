import type { Observable } from "@legendapp/state";
import { z } from "zod";
import { mixSchema } from "@/audio/soundscape/mix";
import { KEYBOARD_LAYER_IDS } from "@/audio/toolkit/keyboard";
import { FREQUENCY } from "@/music/frequency";
import { PROGRESSIONS_PER_SCALE } from "@/music/progressions";
import { MAX_BEATS_PER_BAR, TEMPO } from "@/music/tempo";
import { createPersistedState } from "@/systems/storage/persistedState";

export const MIN_KEYBOARD_OCTAVE = 2;
export const MAX_KEYBOARD_OCTAVE = 5;

const toolSettingsSchema = z.object({
    bpm: z.number().min(TEMPO.minimum).max(TEMPO.maximum),
    beatsPerBar: z.int().min(1).max(MAX_BEATS_PER_BAR),
    copyUnit: z.enum(["ms", "Hz"]),
    key: mixSchema.pick({ root: true, scale: true }),
    hasSevenths: z.boolean(),
    progressionIndex: z.int().min(0).lt(PROGRESSIONS_PER_SCALE),
    instrument: z.object({ layer: z.enum(KEYBOARD_LAYER_IDS), id: z.string() }),
    /** The lower of the keyboard's two octaves. */
    keyboardOctave: z.int().min(MIN_KEYBOARD_OCTAVE).max(MAX_KEYBOARD_OCTAVE),
    frequencyHz: z.number().min(FREQUENCY.minimum).max(FREQUENCY.maximum),
    pitchInputMode: z.enum(["frequency", "note"]),
});

export type ToolSettings = z.infer<typeof toolSettingsSchema>;

/** key and instrument are always replaced whole, so a component can select them. */
export const toolSettings$: Observable<ToolSettings> = createPersistedState({
    key: "toolSettings",
    schema: toolSettingsSchema,
    initialValue: {
        bpm: 120,
        beatsPerBar: 4,
        copyUnit: "ms",
        key: { root: 2, scale: "minor" },
        hasSevenths: false,
        progressionIndex: 0,
        instrument: { layer: "pluck", id: "felt" },
        keyboardOctave: 4,
        frequencyHz: 440,
        pitchInputMode: "frequency",
    },
});
