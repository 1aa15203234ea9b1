import type { DecodedBank } from "@/audio/graph/decodedBank";
import { loadWebAudioBank } from "../../scripts/render/renderWebAudio";

let bankPromise: Promise<DecodedBank> | null = null;

/** Decodes the bundled bank, once per test file. */
export function loadTestBank(): Promise<DecodedBank> {
    bankPromise ??= loadWebAudioBank();
    return bankPromise;
}
