import { createWaveformPeaks, getWindowPeak, PEAK_WINDOW_FRAME_COUNT, WAVEFORM_PEAK_COUNT } from "@/audio/wav/peaks";
import {
    BYTES_PER_FRAME,
    createWavHeader,
    decodePcm24,
    getWavByteCount,
    getWavFrameCount,
} from "@/audio/wav/wavFormat";
import type { TakeFile } from "@/services/audio/audioServices";
import { getServices } from "@/services/services";
import { presentToast } from "@/systems/overlays/toast";
import { VIEW_TAKES_ACTION } from "@/systems/takes/recordingNotices";
import { parseTakePath, TAKES_DIRECTORY } from "@/systems/takes/takePath";
import { removeTake, storeTake, takes$ } from "@/systems/takes/takes";

/** Reads short windows across the file: 1.2 MB, whatever its length. */
async function readPeaks(path: string, frameCount: number): Promise<number[]> {
    const windowPeaks: number[] = [];
    for (let index = 0; index < WAVEFORM_PEAK_COUNT; index++) {
        const offset = getWavByteCount(Math.floor((index * frameCount) / WAVEFORM_PEAK_COUNT));
        const bytes = await getServices().takeFiles.readBytes(path, offset, PEAK_WINDOW_FRAME_COUNT * BYTES_PER_FRAME);
        windowPeaks.push(getWindowPeak(decodePcm24(bytes), 0));
    }
    return createWaveformPeaks(windowPeaks);
}

async function recoverFile({ path, byteCount, modifiedAt }: TakeFile): Promise<void> {
    const { takeFiles } = getServices();
    const identity = parseTakePath(path);
    const frameCount = getWavFrameCount(byteCount);
    if (!identity) {
        return;
    }
    if (frameCount === 0) {
        takeFiles.deleteFile(path);
        return;
    }
    // The process may have ended between a block and its header update.
    const file = takeFiles.openFile(path);
    try {
        file.writeBytes(0, createWavHeader(frameCount));
    } finally {
        file.close();
    }
    const peaks = await readPeaks(path, frameCount);
    storeTake({ ...identity, path, coverId: null, frameCount, createdAt: modifiedAt, peaks });
    presentToast({ tone: "info", message: `Recovered “${identity.name}”`, action: VIEW_TAKES_ACTION });
}

/** Call at launch. Makes takes$ agree with the files, which restores a take that a crash cut off. */
export async function recoverTakes(): Promise<void> {
    const indexedTakes = [...takes$.peek()];
    const files = await getServices().takeFiles.listFiles(TAKES_DIRECTORY);
    const indexedPaths = new Set(indexedTakes.map(({ path }) => path));
    const storedPaths = new Set(files.map(({ path }) => path));

    for (const take of indexedTakes.filter(({ path }) => !storedPaths.has(path))) {
        removeTake(take.id);
    }
    for (const file of files.filter(({ path }) => !indexedPaths.has(path))) {
        // The file stays, so the next launch tries again.
        await recoverFile(file).catch((error: unknown) => console.warn(`Recovery of ${file.path} failed`, error));
    }
}
