import { parseArgs } from "node:util";
import { LAYER_IDS, type LayerId } from "@/audio/soundscape/mix";
import { createSeededRandom } from "@/utils/random";
import type { SourceInstrument } from "./bank/encodeInstrument";
import { updateBank } from "./bank/updateBank";
import { BELLS_DESIGNS } from "./instruments/bells";
import type { InstrumentDesign } from "./instruments/design";
import { DRONE_DESIGNS } from "./instruments/drone";
import { DUST_DESIGNS } from "./instruments/dust";
import { FIELD_DESIGNS } from "./instruments/field";
import { GLOW_DESIGNS } from "./instruments/glow";
import { PAD_DESIGNS } from "./instruments/pad";
import { PLUCK_DESIGNS } from "./instruments/pluck";
import { PULSE_DESIGNS } from "./instruments/pulse";
import { SUB_DESIGNS } from "./instruments/sub";
import { TECH_DESIGNS } from "./instruments/tech";

const DESIGNS: Record<LayerId, InstrumentDesign[]> = {
    sub: SUB_DESIGNS,
    drone: DRONE_DESIGNS,
    pad: PAD_DESIGNS,
    glow: GLOW_DESIGNS,
    pluck: PLUCK_DESIGNS,
    bells: BELLS_DESIGNS,
    pulse: PULSE_DESIGNS,
    tech: TECH_DESIGNS,
    field: FIELD_DESIGNS,
    dust: DUST_DESIGNS,
};

function parseLayer(name: string): LayerId {
    const layer = LAYER_IDS.find((layerId) => layerId === name);
    if (!layer) {
        throw new Error(`--layer must be one of ${LAYER_IDS.join(", ")}, received "${name}"`);
    }
    return layer;
}

function renderInstrument(layer: LayerId, { id, label, recordings }: InstrumentDesign): SourceInstrument {
    console.log(`Rendering ${layer}/${id}`);
    return {
        id,
        layer,
        label,
        recordings: recordings.map(({ midiNote, render }, index) => ({
            midiNote,
            // Seeding by name keeps a recording the same when other instruments change.
            signal: render(createSeededRandom(...Buffer.from(`${layer}/${id}`), index)),
        })),
    };
}

updateBank(() => {
    const { values } = parseArgs({ options: { layer: { type: "string", multiple: true, default: [...LAYER_IDS] } } });
    const layers = [...new Set(values.layer)].map(parseLayer);
    return layers.flatMap((layer) => DESIGNS[layer].map((design) => renderInstrument(layer, design)));
});
