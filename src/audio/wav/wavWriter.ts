import { createWaveformPeaks, getWindowPeak, PEAK_WINDOW_FRAME_COUNT } from "@/audio/wav/peaks";
import { createWavHeader, encodePcm24, getWavByteCount, type StereoBlock } from "@/audio/wav/wavFormat";

/** Length of a captured block: 171 ms. */
export const BLOCK_FRAME_COUNT = 8192;

export interface WritableFile {
    writeBytes(offset: number, bytes: Uint8Array<ArrayBuffer>): void;
    close(): void;
}

export interface WavWriter {
    /** Drops the frames beyond maxFrameCount. If it throws, the file still holds every earlier block. */
    appendBlock(block: StereoBlock): void;
    getFrameCount(): number;
    getPeaks(): number[];
}

/** Streams blocks into file and rewrites the header after each, so the file is a complete WAV at any moment. */
export function createWavWriter(file: WritableFile, maxFrameCount: number): WavWriter {
    const windowPeaks = new Float32Array(Math.ceil(maxFrameCount / PEAK_WINDOW_FRAME_COUNT));
    let windowCount = 0;
    let frameCount = 0;

    return {
        appendBlock({ left, right }) {
            const freeFrameCount = maxFrameCount - frameCount;
            const block = { left: left.subarray(0, freeFrameCount), right: right.subarray(0, freeFrameCount) };
            file.writeBytes(getWavByteCount(frameCount), encodePcm24(block));
            file.writeBytes(0, createWavHeader(frameCount + block.left.length));
            frameCount += block.left.length;
            for (let index = 0; index < block.left.length; index += PEAK_WINDOW_FRAME_COUNT) {
                windowPeaks[windowCount] = getWindowPeak(block, index);
                windowCount += 1;
            }
        },
        getFrameCount: () => frameCount,
        getPeaks: () => createWaveformPeaks(windowPeaks.subarray(0, windowCount)),
    };
}
