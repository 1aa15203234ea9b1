import { parseArgs } from "node:util";

/** Reads the one argument of the scripts that need the native engine. */
export function parseNativeAudioDirectory(): string {
    const { values } = parseArgs({ options: { "native-audio-directory": { type: "string" } } });
    const directory = values["native-audio-directory"];
    if (!directory) {
        throw new Error("--native-audio-directory is required");
    }
    return directory;
}
