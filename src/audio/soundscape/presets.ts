import { CONTROL_IDS, type ControlId, LAYER_IDS, type LayerId, type MacroId, type Mix } from "@/audio/soundscape/mix";
import { createRecord } from "@/utils/createRecord";

export interface BuiltInPreset {
    /** The file stem of the release's cover. */
    id: string;
    name: string;
    description: string;
    /** A sleep preset has no pulse and no tech. */
    isForSleep: boolean;
    mix: Mix;
}

interface MixDefinition extends Pick<Mix, "root" | "scale" | "pulseBpm" | "gainDb"> {
    layers: Record<LayerId, [instrumentId: string, level: number]>;
    macros: Record<MacroId, number>;
    animated: ControlId[];
}

function defineMix({ layers, macros, animated, ...settings }: MixDefinition): Mix {
    const values = { ...createRecord(LAYER_IDS, (layer) => layers[layer][1]), ...macros };
    return {
        ...settings,
        controls: createRecord(CONTROL_IDS, (id) => ({ value: values[id], isAnimated: animated.includes(id) })),
        instrumentIds: createRecord(LAYER_IDS, (layer) => layers[layer][0]),
    };
}

export const BUILT_IN_PRESETS: readonly BuiltInPreset[] = [
    {
        id: "low-sun",
        name: "Low Sun",
        description: "Warm strings and felt piano on a quiet shore",
        isForSleep: true,
        mix: defineMix({
            root: 5,
            scale: "major",
            layers: {
                sub: ["round", 45],
                drone: ["bowed", 52],
                pad: ["strings", 80],
                glow: ["glass", 40],
                pluck: ["felt", 52],
                bells: ["celesta", 0],
                pulse: ["heartbeat", 0],
                tech: ["radio", 0],
                field: ["shore", 56],
                dust: ["tape", 30],
            },
            macros: { density: 34, space: 66, tone: 42, width: 86, tapeSpeed: 84 },
            animated: ["pad", "glow", "field"],
            pulseBpm: 56,
            gainDb: 2.3,
        }),
    },
    {
        id: "corona",
        name: "Corona",
        description: "A slow ring of light, with harp and far-off radio",
        isForSleep: false,
        mix: defineMix({
            root: 2,
            scale: "dorian",
            layers: {
                sub: ["round", 48],
                drone: ["ember", 72],
                pad: ["analog", 84],
                glow: ["shimmer", 60],
                pluck: ["harp", 35],
                bells: ["chime", 42],
                pulse: ["mallet", 0],
                tech: ["radio", 18],
                field: ["wind", 55],
                dust: ["vinyl", 26],
            },
            macros: { density: 55, space: 72, tone: 54, width: 85, tapeSpeed: 100 },
            animated: ["pad", "glow", "bells"],
            pulseBpm: 60,
            gainDb: 0.7,
        }),
    },
    {
        id: "treeline",
        name: "Treeline",
        description: "Kalimba and chimes beside a mountain stream",
        isForSleep: false,
        mix: defineMix({
            root: 7,
            scale: "major_pentatonic",
            layers: {
                sub: ["round", 30],
                drone: ["reed", 46],
                pad: ["strings", 62],
                glow: ["glass", 44],
                pluck: ["kalimba", 57],
                bells: ["chime", 54],
                pulse: ["brush", 0],
                tech: ["data", 0],
                field: ["stream", 67],
                dust: ["tape", 0],
            },
            macros: { density: 66, space: 46, tone: 56, width: 85, tapeSpeed: 100 },
            animated: ["glow", "field", "density"],
            pulseBpm: 66,
            gainDb: 2.8,
        }),
    },
    {
        id: "perihelion",
        name: "Perihelion",
        description: "Bright voices circling a soft, steady pulse",
        isForSleep: false,
        mix: defineMix({
            root: 4,
            scale: "lydian",
            layers: {
                sub: ["round", 56],
                drone: ["ember", 56],
                pad: ["choir", 72],
                glow: ["shimmer", 74],
                pluck: ["harp", 54],
                bells: ["celesta", 56],
                pulse: ["mallet", 66],
                tech: ["data", 36],
                field: ["wind", 0],
                dust: ["tape", 16],
            },
            macros: { density: 74, space: 62, tone: 60, width: 94, tapeSpeed: 100 },
            animated: ["glow", "tech", "tone"],
            pulseBpm: 96,
            gainDb: 0.5,
        }),
    },
    {
        id: "isobars",
        name: "Isobars",
        description: "Steady rain, low chords and singing bowls",
        isForSleep: true,
        mix: defineMix({
            root: 0,
            scale: "minor_pentatonic",
            layers: {
                sub: ["deep", 44],
                drone: ["bowed", 50],
                pad: ["analog", 72],
                glow: ["glass", 30],
                pluck: ["felt", 0],
                bells: ["bowl", 56],
                pulse: ["brush", 0],
                tech: ["radio", 0],
                field: ["rain", 82],
                dust: ["vinyl", 0],
            },
            macros: { density: 26, space: 58, tone: 40, width: 80, tapeSpeed: 70 },
            animated: ["drone", "pad"],
            pulseBpm: 50,
            gainDb: 2.2,
        }),
    },
    {
        id: "ember-range",
        name: "Ember Range",
        description: "Reeds and harp at dusk, on a worn record",
        isForSleep: false,
        mix: defineMix({
            root: 9,
            scale: "hirajoshi",
            layers: {
                sub: ["round", 38],
                drone: ["reed", 72],
                pad: ["strings", 52],
                glow: ["glass", 0],
                pluck: ["harp", 60],
                bells: ["bowl", 44],
                pulse: ["heartbeat", 56],
                tech: ["radio", 0],
                field: ["night", 52],
                dust: ["vinyl", 62],
            },
            macros: { density: 50, space: 60, tone: 48, width: 96, tapeSpeed: 80 },
            animated: ["drone", "pulse", "density"],
            pulseBpm: 64,
            gainDb: 2.7,
        }),
    },
    {
        id: "deep-field",
        name: "Deep Field",
        description: "A distant choir, slowed almost to stillness",
        isForSleep: true,
        mix: defineMix({
            root: 1,
            scale: "minor",
            layers: {
                sub: ["deep", 58],
                drone: ["ember", 56],
                pad: ["choir", 78],
                glow: ["glass", 74],
                pluck: ["felt", 0],
                bells: ["bowl", 42],
                pulse: ["heartbeat", 0],
                tech: ["radio", 0],
                field: ["wind", 30],
                dust: ["tape", 22],
            },
            macros: { density: 40, space: 96, tone: 44, width: 72, tapeSpeed: 44 },
            animated: ["drone", "glow", "space"],
            pulseBpm: 44,
            gainDb: 2.8,
        }),
    },
    {
        id: "night-ferry",
        name: "Night Ferry",
        description: "Engine hum, dark water and a late-night piano",
        isForSleep: false,
        mix: defineMix({
            root: 10,
            scale: "mixolydian",
            layers: {
                sub: ["deep", 58],
                drone: ["bowed", 66],
                pad: ["analog", 62],
                glow: ["shimmer", 26],
                pluck: ["felt", 60],
                bells: ["chime", 26],
                pulse: ["brush", 52],
                tech: ["radio", 52],
                field: ["shore", 58],
                dust: ["tape", 36],
            },
            macros: { density: 44, space: 60, tone: 46, width: 95, tapeSpeed: 58 },
            animated: ["tech", "field", "tapeSpeed"],
            pulseBpm: 84,
            gainDb: 2.4,
        }),
    },
];

/** Corona, the mix of a first launch. */
export const DEFAULT_PRESET: BuiltInPreset = BUILT_IN_PRESETS[1];
