import { readdirSync } from "node:fs";
import path from "node:path";
import type { SourceInstrument } from "../bank/encodeInstrument";
import type { Signal } from "../dsp/signal";
import { parseSourcePath } from "./parseSourcePath";
import { prepareRecordings } from "./prepareRecordings";

const LOSSLESS_EXTENSION_PATTERN = /\.(wave?|aif[fc]?|flac)$/i;
/** These are reported instead of skipped, because the artist meant them to be imported. */
const OTHER_AUDIO_EXTENSION_PATTERN = /\.(mp3|m4a|aac|ogg|opus|wma|caf)$/i;

function listAudioFiles(directory: string): string[] {
    return readdirSync(directory, { recursive: true, encoding: "utf8" })
        .filter((filePath) => !filePath.split(path.sep).some((name) => name.startsWith(".") || name === "__MACOSX"))
        .filter((filePath) => LOSSLESS_EXTENSION_PATTERN.test(filePath) || OTHER_AUDIO_EXTENSION_PATTERN.test(filePath))
        .sort(new Intl.Collator("en", { numeric: true }).compare);
}

/** Groups the audio files under `directory` into instruments. The error lists every unusable file with its cause. */
export function readSourceDirectory(directory: string, decodeFile: (filePath: string) => Signal): SourceInstrument[] {
    const relativePaths = listAudioFiles(directory);
    if (relativePaths.length === 0) {
        throw new Error(`${directory} contains no WAV, AIFF or FLAC file`);
    }
    const instruments = new Map<string, SourceInstrument>();
    const errorMessages: string[] = [];
    for (const relativePath of relativePaths) {
        try {
            if (!LOSSLESS_EXTENSION_PATTERN.test(relativePath)) {
                throw new Error("the format must be WAV, AIFF or FLAC");
            }
            const { id, layer, label, namedMidiNote } = parseSourcePath(relativePath);
            const decoded = decodeFile(path.join(directory, relativePath));
            const instrument = instruments.get(`${layer}/${id}`) ?? { id, layer, label, recordings: [] };
            instrument.recordings.push(...prepareRecordings(decoded, layer, namedMidiNote));
            instrument.recordings.sort((first, second) => (first.midiNote ?? 0) - (second.midiNote ?? 0));
            instruments.set(`${layer}/${id}`, instrument);
        } catch (error) {
            errorMessages.push(`${relativePath}: ${(error as Error).message}`);
        }
    }
    if (errorMessages.length > 0) {
        throw new Error(errorMessages.join("\n"));
    }
    return [...instruments.values()];
}
