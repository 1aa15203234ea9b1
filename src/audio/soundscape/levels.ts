import { type ControlValues, LAYER_IDS, type LayerId, MAX_CONTROL_VALUE } from "@/audio/soundscape/mix";
import { convertDecibelsToGain } from "@/utils/math";

/** The common loudness of presets and dice. */
export const TARGET_LOUDNESS_LUFS = -20;

/** A louder mix is turned down as a whole, which keeps its peaks out of the limiter. */
const MAX_LOUDNESS_LUFS = -16;

const TAPER_DB_PER_STEP = 0.28;

/** Below this level the taper fades linearly, so that it reaches silence at 0 without a step. */
const TAPER_KNEE_LEVEL = 10;

interface LayerLoudness {
    /** Integrated loudness of the layer alone at level 100 and density 50. */
    soloLufs: number;
    /** The loudness to which each recording is leveled in order to reach soloLufs. */
    voiceLufs: number;
    /** Rise of the layer's loudness from density 0 to 100. */
    densityRangeDb: number;
}

export const LAYER_LOUDNESS: Record<LayerId, LayerLoudness> = {
    sub: { soloLufs: -23, voiceLufs: -22, densityRangeDb: 0 },
    drone: { soloLufs: -20, voiceLufs: -21, densityRangeDb: 1 },
    pad: { soloLufs: -18, voiceLufs: -22, densityRangeDb: 2 },
    glow: { soloLufs: -20, voiceLufs: -21, densityRangeDb: 4 },
    pluck: { soloLufs: -16, voiceLufs: -10, densityRangeDb: 2 },
    bells: { soloLufs: -18, voiceLufs: -12, densityRangeDb: 2 },
    pulse: { soloLufs: -21, voiceLufs: -15, densityRangeDb: 0 },
    tech: { soloLufs: -22, voiceLufs: -22, densityRangeDb: 2 },
    field: { soloLufs: -19, voiceLufs: -21, densityRangeDb: 0 },
    dust: { soloLufs: -25, voiceLufs: -27, densityRangeDb: 0 },
};

/** Maps a layer's level to a gain, by equal decibel steps. */
export function getLevelGain(level: number): number {
    const kneeGain = Math.min(1, level / TAPER_KNEE_LEVEL);
    return kneeGain * convertDecibelsToGain((level - MAX_CONTROL_VALUE) * TAPER_DB_PER_STEP);
}

/** Estimates integrated loudness before gainDb. Layers are uncorrelated, so their powers add. */
export function estimateLoudnessLufs(values: ControlValues): number {
    const densityOffset = values.density / MAX_CONTROL_VALUE - 0.5;
    const power = LAYER_IDS.reduce((sum, layer) => {
        const { soloLufs, densityRangeDb } = LAYER_LOUDNESS[layer];
        const gain = getLevelGain(values[layer]) * convertDecibelsToGain(soloLufs + densityOffset * densityRangeDb);
        return sum + gain ** 2;
    }, 0);
    return 10 * Math.log10(power);
}

/** Returns gainDb as a gain, reduced where the mix would exceed the maximum loudness. */
export function getMixGain(values: ControlValues, gainDb: number): number {
    return convertDecibelsToGain(Math.min(gainDb, MAX_LOUDNESS_LUFS - estimateLoudnessLufs(values)));
}
