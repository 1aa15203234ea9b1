import type { Line, LineContext } from "@/audio/soundscape/composition/line";
import { createSustainedLine, type SustainedLineSpec } from "@/audio/soundscape/composition/sustainedLine";

const AMBIENCE_SHAPE = { strength: [0.85, 1], fadeSec: [2.5, 4], holdSec: [10, 17] } as const;
const AMBIENCE_SPECS: readonly SustainedLineSpec[] = [
    { ...AMBIENCE_SHAPE, pan: -1 },
    { ...AMBIENCE_SHAPE, pan: 1 },
];

const TECH_SHAPE = { strength: [0.6, 1], fadeSec: [2, 4], holdSec: [5, 11] } as const;
const TECH_SPECS: readonly SustainedLineSpec[] = [
    { ...TECH_SHAPE, pan: -0.75, restSec: [0, 8] },
    { ...TECH_SHAPE, pan: 0.75, restSec: [4, 22] },
];

/** Each side overlaps segments from random recordings and offsets, so the texture is wide and no loop is heard. */
function createTextureLines(context: LineContext, specs: readonly SustainedLineSpec[]): Line[] {
    return specs.map((spec) => createSustainedLine(context, spec, () => ({ midiNote: null })));
}

/** A continuous texture, for field and dust. */
export function createAmbienceLines(context: LineContext): Line[] {
    return createTextureLines(context, AMBIENCE_SPECS);
}

/** A texture that drifts in and out. */
export function createTechLines(context: LineContext): Line[] {
    return createTextureLines(context, TECH_SPECS);
}
