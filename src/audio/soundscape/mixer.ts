import type { GainNode } from "react-native-audio-api";
import { type AudioEnvironment, createExplicitGain } from "@/audio/graph/audioEnvironment";
import { startKeepAlive } from "@/audio/graph/keepAlive";
import { createRampedGain } from "@/audio/graph/paramRamp";
import { createReverb } from "@/audio/graph/reverb";
import { getLevelGain, getMixGain } from "@/audio/soundscape/levels";
import { type ControlValues, LAYER_IDS, type LayerId, MAX_CONTROL_VALUE } from "@/audio/soundscape/mix";
import { createRecord } from "@/utils/createRecord";

const MIN_DECAY_SEC = 2.5;
const MAX_DECAY_SEC = 14;

/** Space crossfades dry to wet at constant power. At 100, this angle leaves the dry signal 7 dB below the wet. */
const MAX_WET_RADIANS = 1.15;

const NEAR_SEND_GAIN = 0.35;

/** A suspended context keeps the previous tail in the delays. It decays while the reverb fades back in. */
const REVERB_UNMUTE_SEC = 4;

/** Reverb blurs the sub and the dust, and field recordings bring a space of their own. */
const LAYER_DEPTHS: Record<LayerId, "dry" | "near" | "far"> = {
    sub: "dry",
    drone: "near",
    pad: "far",
    glow: "far",
    pluck: "far",
    bells: "far",
    pulse: "near",
    tech: "far",
    field: "near",
    dust: "dry",
};

interface Mixer {
    getLayerInput(layer: LayerId): GainNode;
    setValues(values: ControlValues, gainDb: number, rampSec: number): void;
    muteReverb(rampSec: number): void;
    unmuteReverb(): void;
}

/** Sums the layers at their levels, with reverb, into output, an explicit stereo gain. */
export function createMixer(audio: AudioEnvironment, output: GainNode): Mixer {
    const depthBuses = { dry: output, near: createExplicitGain(audio), far: createExplicitGain(audio) };
    const farDryGain = createRampedGain(audio, 1);
    const wetGain = createRampedGain(audio, 0);
    const reverbMuteGain = createRampedGain(audio, 0);
    const reverb = createReverb(audio, wetGain.node, MIN_DECAY_SEC);
    depthBuses.near.connect(output);
    depthBuses.near.connect(createExplicitGain(audio, NEAR_SEND_GAIN, 1)).connect(reverb.input);
    depthBuses.far.connect(farDryGain.node).connect(output);
    depthBuses.far.connect(reverb.input);
    wetGain.node.connect(reverbMuteGain.node).connect(output);

    const layerGains = createRecord(LAYER_IDS, (layer) => {
        const layerGain = createRampedGain(audio, 0);
        layerGain.node.connect(depthBuses[LAYER_DEPTHS[layer]]);
        return layerGain;
    });
    const getLayerInput = (layer: LayerId): GainNode => layerGains[layer].node;
    startKeepAlive(audio.context, LAYER_IDS.map(getLayerInput));

    return {
        getLayerInput,

        setValues(values, gainDb, rampSec) {
            const mixGain = getMixGain(values, gainDb);
            for (const layer of LAYER_IDS) {
                layerGains[layer].rampTo(mixGain * getLevelGain(values[layer]), rampSec);
            }
            const space = values.space / MAX_CONTROL_VALUE;
            farDryGain.rampTo(Math.cos(space * MAX_WET_RADIANS), rampSec);
            wetGain.rampTo(Math.sin(space * MAX_WET_RADIANS), rampSec);
            reverb.setDecay(MIN_DECAY_SEC * (MAX_DECAY_SEC / MIN_DECAY_SEC) ** space, rampSec);
        },

        muteReverb: (rampSec) => reverbMuteGain.rampTo(0, rampSec),
        unmuteReverb: () => reverbMuteGain.rampTo(1, REVERB_UNMUTE_SEC),
    };
}
