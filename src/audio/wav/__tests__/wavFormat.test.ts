import fc from "fast-check";
import { OfflineAudioContext } from "node-web-audio-api";
import { createWavHeader, decodePcm24, encodePcm24 } from "@/audio/wav/wavFormat";

const PROPERTY_OPTIONS = { seed: 24, numRuns: 200 };
const QUANTIZATION_STEP = 2 ** -23;

const sampleArbitrary = fc.float({ min: -1, max: 1 - QUANTIZATION_STEP, noNaN: true });
const blockArbitrary = fc.array(fc.tuple(sampleArbitrary, sampleArbitrary), { minLength: 1 }).map((frames) => ({
    left: Float32Array.from(frames, ([left]) => left),
    right: Float32Array.from(frames, ([, right]) => right),
}));

function getMaxError(actual, expected) {
    return Math.max(...Array.from(expected, (sample, index) => Math.abs(actual[index] - sample)));
}

describe("encodePcm24", () => {
    test.each([
        [0, "000000"],
        [0.5, "000040"],
        [QUANTIZATION_STEP, "010000"],
        [-QUANTIZATION_STEP, "ffffff"],
        [-1, "000080"],
        [1, "ffff7f"],
        [1000, "ffff7f"],
        [-Infinity, "000080"],
        [NaN, "000000"],
    ])("encodes %p as %s", (sample, expectedHex) => {
        const bytes = encodePcm24({ left: Float32Array.of(sample), right: Float32Array.of(0) });

        expect(Buffer.from(bytes).toString("hex")).toBe(`${expectedHex}000000`);
    });

    test("an independent decoder reads every sample to within half a quantization step", async () => {
        const context = new OfflineAudioContext(2, 1, 48_000);
        const property = fc.asyncProperty(blockArbitrary, async (block) => {
            const file = Uint8Array.from([...createWavHeader(block.left.length), ...encodePcm24(block)]);

            const decoded = await context.decodeAudioData(file.buffer);

            expect(getMaxError(decoded.getChannelData(0), block.left)).toBeLessThanOrEqual(QUANTIZATION_STEP / 2);
            expect(getMaxError(decoded.getChannelData(1), block.right)).toBeLessThanOrEqual(QUANTIZATION_STEP / 2);
        });
        await fc.assert(property, PROPERTY_OPTIONS);
    });

    test("restores any bytes that decodePcm24 read", () => {
        const property = fc.property(fc.uint8Array({ minLength: 60, maxLength: 60 }), (bytes) => {
            expect(encodePcm24(decodePcm24(bytes))).toEqual(bytes);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });
});

describe("createWavHeader", () => {
    test("declares stereo 24-bit PCM at 48 kHz", () => {
        const header = Buffer.from(createWavHeader(0));

        expect({
            formatTag: header.readUInt16LE(20),
            channelCount: header.readUInt16LE(22),
            sampleRate: header.readUInt32LE(24),
            bytesPerSecond: header.readUInt32LE(28),
            bitDepth: header.readUInt16LE(34),
        }).toEqual({ formatTag: 1, channelCount: 2, sampleRate: 48_000, bytesPerSecond: 288_000, bitDepth: 24 });
    });

    test("declares both chunk sizes for any length up to an hour", () => {
        const property = fc.property(fc.nat(3600 * 48_000), (frameCount) => {
            const header = Buffer.from(createWavHeader(frameCount));

            expect([header.readUInt32LE(4), header.readUInt32LE(40)]).toEqual([36 + frameCount * 6, frameCount * 6]);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });
});
