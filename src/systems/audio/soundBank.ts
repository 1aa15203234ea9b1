import { INSTRUMENTS } from "@/audio/bank/manifest";
import { type DecodedBank, decodeBank } from "@/audio/graph/decodedBank";
import { getServices } from "@/services/services";

let bankPromise: Promise<DecodedBank> | null = null;

/** Decodes the bank once. After a failure, the next call decodes again. */
export function loadSoundBank(): Promise<DecodedBank> {
    if (!bankPromise) {
        bankPromise = decodeBank(INSTRUMENTS, getServices().audioDriver.decodeSound);
        bankPromise.catch(unloadSoundBank);
    }
    return bankPromise;
}

/** Call when a screen that can make sound opens, so that its first tap does not wait for decoding. */
export function preloadSoundBank(): void {
    void loadSoundBank();
}

export function unloadSoundBank(): void {
    bankPromise = null;
}
