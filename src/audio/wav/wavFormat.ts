import { SAMPLE_RATE } from "@/audio/sampleRate";

const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 2;
const BYTES_PER_SAMPLE = 3;
const FULL_SCALE = 2 ** 23;

export const BYTES_PER_FRAME = CHANNEL_COUNT * BYTES_PER_SAMPLE;
const WAV_HEADER_BYTE_COUNT = 44;

/** Both channels have the same length. */
export interface StereoBlock {
    left: Float32Array;
    right: Float32Array;
}

/** Returns the size of a file of frameCount frames, which is also the offset of the frame with that index. */
export function getWavByteCount(frameCount: number): number {
    return WAV_HEADER_BYTE_COUNT + frameCount * BYTES_PER_FRAME;
}

/** Counts the complete frames in a file of byteCount bytes. */
export function getWavFrameCount(byteCount: number): number {
    return Math.max(0, Math.floor((byteCount - WAV_HEADER_BYTE_COUNT) / BYTES_PER_FRAME));
}

/** Returns the header of a 24-bit 48 kHz stereo file. */
export function createWavHeader(frameCount: number): Uint8Array<ArrayBuffer> {
    const header = new Uint8Array(WAV_HEADER_BYTE_COUNT);
    const view = new DataView(header.buffer);
    const textEncoder = new TextEncoder();

    header.set(textEncoder.encode("RIFF"), 0);
    view.setUint32(4, getWavByteCount(frameCount) - 8, true);
    header.set(textEncoder.encode("WAVE"), 8);

    header.set(textEncoder.encode("fmt "), 12);
    view.setUint32(16, 16, true);
    view.setUint16(20, PCM_FORMAT_TAG, true);
    view.setUint16(22, CHANNEL_COUNT, true);
    view.setUint32(24, SAMPLE_RATE, true);
    view.setUint32(28, SAMPLE_RATE * BYTES_PER_FRAME, true);
    view.setUint16(32, BYTES_PER_FRAME, true);
    view.setUint16(34, BYTES_PER_SAMPLE * 8, true);

    header.set(textEncoder.encode("data"), 36);
    view.setUint32(40, frameCount * BYTES_PER_FRAME, true);
    return header;
}

/** Hermes interprets this loop 96,000 times a second, so it calls no function, including Math.round. */
function encodeChannel(samples: Float32Array, bytes: Uint8Array, firstByteOffset: number): void {
    const sampleCount = samples.length;
    for (let index = 0, offset = firstByteOffset; index < sampleCount; index++, offset += BYTES_PER_FRAME) {
        const scaled = samples[index] * FULL_SCALE;
        let value = (scaled < 0 ? scaled - 0.5 : scaled + 0.5) | 0;
        if (scaled > FULL_SCALE - 1) {
            value = FULL_SCALE - 1;
        } else if (scaled < -FULL_SCALE) {
            value = -FULL_SCALE;
        }
        bytes[offset] = value;
        bytes[offset + 1] = value >> 8;
        bytes[offset + 2] = value >> 16;
    }
}

/** Interleaves as little-endian 24-bit PCM. Samples beyond ±1 are clipped, and NaN becomes 0. */
export function encodePcm24({ left, right }: StereoBlock): Uint8Array<ArrayBuffer> {
    const bytes = new Uint8Array(left.length * BYTES_PER_FRAME);
    encodeChannel(left, bytes, 0);
    encodeChannel(right, bytes, BYTES_PER_SAMPLE);
    return bytes;
}

/** Ignores an incomplete last frame. */
export function decodePcm24(bytes: Uint8Array): StereoBlock {
    const decodeChannel = (firstByteOffset: number): Float32Array =>
        new Float32Array(Math.floor(bytes.length / BYTES_PER_FRAME)).map((_, frameIndex) => {
            const offset = firstByteOffset + frameIndex * BYTES_PER_FRAME;
            const signedValue = ((bytes[offset] << 8) | (bytes[offset + 1] << 16) | (bytes[offset + 2] << 24)) >> 8;
            return signedValue / FULL_SCALE;
        });
    return { left: decodeChannel(0), right: decodeChannel(BYTES_PER_SAMPLE) };
}
