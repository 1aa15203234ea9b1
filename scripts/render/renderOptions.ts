import { parseArgs } from "node:util";
import { z } from "zod";
import { CONTROL_IDS, type Mix, mixSchema } from "@/audio/soundscape/mix";
import { BUILT_IN_PRESETS, DEFAULT_PRESET } from "@/audio/soundscape/presets";

/** The render is held in memory, at 23 MB a minute. */
const MAX_DURATION_SEC = 3600;

export interface RenderOptions {
    mix: Mix;
    durationSec: number;
    seed: number;
    outputPath: string;
    nativeAudioDirectory: string | undefined;
}

const flagSchema = z.object({
    "duration-seconds": z.coerce.number().min(1).max(MAX_DURATION_SEC),
    seed: z.coerce.number().int(),
    output: z.string("a path for the WAV file is required"),
});

function findPresetMix(nameOrId: string): Mix {
    const preset = BUILT_IN_PRESETS.find(({ id, name }) => [id, name.toLowerCase()].includes(nameOrId.toLowerCase()));
    if (!preset) {
        const names = BUILT_IN_PRESETS.map(({ name }) => name).join(", ");
        throw new Error(`--preset must be one of ${names}, received "${nameOrId}"`);
    }
    return preset.mix;
}

function parseAssignment(assignment: string): [string, unknown] {
    const [, controlId, value] = assignment.match(/^(\w+)=(\d+)$/) ?? [];
    if (!CONTROL_IDS.some((id) => id === controlId)) {
        throw new Error(`--set must be CONTROL=0..100 with one of ${CONTROL_IDS.join(", ")}, received "${assignment}"`);
    }
    return [controlId, { value: Number(value), isAnimated: false }];
}

function parseOrThrow<Output>(schema: z.ZodType<Output>, input: unknown): Output {
    const result = schema.safeParse(input);
    if (!result.success) {
        throw new Error(z.prettifyError(result.error));
    }
    return result.data;
}

export function parseRenderOptions(args: string[]): RenderOptions {
    const { values } = parseArgs({
        args,
        options: {
            preset: { type: "string", default: DEFAULT_PRESET.name },
            "duration-seconds": { type: "string", default: "60" },
            seed: { type: "string", default: "1" },
            output: { type: "string" },
            root: { type: "string" },
            scale: { type: "string" },
            set: { type: "string", multiple: true, default: [] },
            "native-audio-directory": { type: "string" },
        },
    });
    const flags = parseOrThrow(flagSchema, values);
    const presetMix = findPresetMix(values.preset);
    return {
        mix: parseOrThrow(mixSchema, {
            ...presetMix,
            root: Number(values.root ?? presetMix.root),
            scale: values.scale ?? presetMix.scale,
            controls: { ...presetMix.controls, ...Object.fromEntries(values.set.map(parseAssignment)) },
        }),
        durationSec: flags["duration-seconds"],
        seed: flags.seed,
        outputPath: flags.output,
        nativeAudioDirectory: values["native-audio-directory"],
    };
}
