import { readFile } from "node:fs/promises";
import path from "node:path";
import type { BaseAudioContext } from "react-native-audio-api";
import { INSTRUMENTS } from "@/audio/bank/manifest";
import { type DecodedBank, decodeBank } from "@/audio/graph/decodedBank";

const SOUNDS_DIRECTORY = path.join(__dirname, "../../assets/sounds");

/** Decodes every bundled recording. The buffers work in any context of the same implementation. */
export function loadBank(context: BaseAudioContext): Promise<DecodedBank> {
    return decodeBank(INSTRUMENTS, async (fileName) => {
        const bytes = new Uint8Array(await readFile(path.join(SOUNDS_DIRECTORY, fileName)));
        return context.decodeAudioData(bytes.buffer).catch((cause: unknown) => {
            throw new Error(`${fileName} cannot be decoded`, { cause });
        });
    });
}
