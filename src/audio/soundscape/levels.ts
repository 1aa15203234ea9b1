import { type ControlValues, LAYER_IDS, type LayerId, MAX_CONTROL_VALUE } from "@/audio/soundscape/mix";
import { convertDecibelsToGain } from "@/utils/math";

/** The common loudness of presets and dice. */
export const TARGET_LOUDNESS_LUFS = -20;

/** A louder mix is turned down as a whole, which keeps its peaks out of the limiter. */
const MAX_LOUDNESS_LUFS = -16;

const TAPER_DB_PER_STEP = 0.28;

/** Below this level the taper fades linearly, so that it reaches silence at 0 without a step. */
const TAPER_KNEE_LEVEL = 10;

/** The typical rise in loudness from tone 50 to 100. Below 50, the added bass offsets the lost treble. */
const BRIGHT_TONE_GAIN_DB = 3;

interface LayerLoudness {
    /** The loudness to which each recording is leveled. It sets the balance between layers. */
    voiceLufs: number;
    /** The measured, ungated loudness of the layer alone at level 100 and density 50. */
    soloLufs: number;
    /** The measured rise of soloLufs from density 0 to 100. */
    densityRangeDb: number;
}

export const LAYER_LOUDNESS: Record<LayerId, LayerLoudness> = {
    sub: { voiceLufs: -22, soloLufs: -22.7, densityRangeDb: 0 },
    drone: { voiceLufs: -20.5, soloLufs: -20.1, densityRangeDb: 0.8 },
    pad: { voiceLufs: -21.2, soloLufs: -18.7, densityRangeDb: 2 },
    glow: { voiceLufs: -20, soloLufs: -21.7, densityRangeDb: 4.4 },
    pluck: { voiceLufs: -8, soloLufs: -18.7, densityRangeDb: 4.9 },
    bells: { voiceLufs: -10.5, soloLufs: -23.7, densityRangeDb: 5.7 },
    pulse: { voiceLufs: -18, soloLufs: -24.2, densityRangeDb: 0.3 },
    tech: { voiceLufs: -20, soloLufs: -22.3, densityRangeDb: 2 },
    field: { voiceLufs: -21, soloLufs: -19.7, densityRangeDb: 0 },
    dust: { voiceLufs: -27, soloLufs: -25.8, densityRangeDb: 0 },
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
    const brightness = Math.max(0, (2 * values.tone) / MAX_CONTROL_VALUE - 1);
    return 10 * Math.log10(power) + brightness * BRIGHT_TONE_GAIN_DB;
}

/** Returns gainDb as a gain, reduced where the mix would exceed the maximum loudness. */
export function getMixGain(values: ControlValues, gainDb: number): number {
    return convertDecibelsToGain(Math.min(gainDb, MAX_LOUDNESS_LUFS - estimateLoudnessLufs(values)));
}
