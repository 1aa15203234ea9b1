import { getLayerInstruments } from "@/audio/bank/manifest";
import { estimateLoudnessLufs, TARGET_LOUDNESS_LUFS } from "@/audio/soundscape/levels";
import {
    CONTROL_IDS,
    LAYER_IDS,
    type LayerId,
    MACRO_IDS,
    MAX_GAIN_DB,
    type MacroId,
    type Mix,
} from "@/audio/soundscape/mix";
import { PITCH_CLASSES, SCALE_IDS } from "@/music/scales";
import { createRecord } from "@/utils/createRecord";
import { clamp } from "@/utils/math";
import type { Random } from "@/utils/random";

/** One of these is always loud, so that every result has continuous harmony that a phone speaker reproduces. */
const FOUNDATION_LAYERS: readonly LayerId[] = ["drone", "pad", "glow"];

/** The extremes are left to the sliders. */
const MACRO_RANGES: Record<MacroId, [minimum: number, maximum: number]> = {
    density: [20, 85],
    space: [35, 95],
    tone: [30, 65],
    width: [55, 95],
    tapeSpeed: [30, 100],
};

const ANIMATION_PROBABILITY = 0.25;

function drawLevels(random: Random): Record<LayerId, number> {
    const foundationLayer = random.pick(FOUNDATION_LAYERS);
    const otherLayers = LAYER_IDS.filter((layer) => layer !== foundationLayer);
    const featuredLayers = random.sample(otherLayers, random.integer(2, 5));
    return createRecord(LAYER_IDS, (layer) => {
        if (layer === foundationLayer) {
            return random.integer(75, 100);
        }
        if (featuredLayers.includes(layer)) {
            return random.integer(40, 70);
        }
        return random.bool() ? random.integer(10, 30) : 0;
    });
}

/** Rolls the dice: 3 to 6 layers above 30 and the rest low or off, trimmed to the loudness of the presets. */
export function randomizeMix(random: Random): Mix {
    const values = {
        ...drawLevels(random),
        ...createRecord(MACRO_IDS, (macro) => random.integer(...MACRO_RANGES[macro])),
    };
    const gainDb = clamp(TARGET_LOUDNESS_LUFS - estimateLoudnessLufs(values), -MAX_GAIN_DB, MAX_GAIN_DB);
    return {
        root: random.pick(PITCH_CLASSES),
        scale: random.pick(SCALE_IDS),
        controls: createRecord(CONTROL_IDS, (controlId) => ({
            value: values[controlId],
            isAnimated: values[controlId] > 0 && random.bool(ANIMATION_PROBABILITY),
        })),
        instrumentIds: createRecord(LAYER_IDS, (layer) => random.pick(getLayerInstruments(layer)).id),
        pulseBpm: random.integer(52, 96),
        gainDb: Math.round(gainDb * 10) / 10,
    };
}
