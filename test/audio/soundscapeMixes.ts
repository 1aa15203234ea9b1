import { CONTROL_IDS, type ControlValues, type Mix } from "@/audio/soundscape/mix";
import { DEFAULT_PRESET } from "@/audio/soundscape/presets";
import { createRecord } from "@/utils/createRecord";

const NEUTRAL_MACROS: Partial<ControlValues> = { density: 50, space: 0, tone: 50, width: 100, tapeSpeed: 100 };

export const PITCHED_LEVELS = { sub: 60, drone: 60, pad: 60, glow: 60, pluck: 60, bells: 60 };
export const UNPITCHED_LEVELS = { pulse: 60, tech: 60, field: 60, dust: 60 };

/** A dry mix in C minor without animation. Layers that values omits are off. */
export function createTestMix(values: Partial<ControlValues>, overrides: Partial<Mix> = {}): Mix {
    const controls = createRecord(CONTROL_IDS, (id) => ({
        value: values[id] ?? NEUTRAL_MACROS[id] ?? 0,
        isAnimated: false,
    }));
    return { ...DEFAULT_PRESET.mix, root: 0, scale: "minor", pulseBpm: 60, gainDb: 0, controls, ...overrides };
}
