import { createWavHeader } from "@/audio/wav/wavFormat";
import { BLOCK_FRAME_COUNT, createWavWriter } from "@/audio/wav/wavWriter";

function createBlock(level) {
    return { left: new Float32Array(BLOCK_FRAME_COUNT), right: new Float32Array(BLOCK_FRAME_COUNT).fill(level) };
}

function writeBlocks(levels, maxFrameCount) {
    const writes = new Map();
    const writer = createWavWriter({ writeBytes: (offset, bytes) => writes.set(offset, bytes) }, maxFrameCount);
    for (const level of levels) {
        writer.appendBlock(createBlock(level));
    }
    const byteCount = Math.max(...[...writes].map(([offset, bytes]) => offset + bytes.length));
    return { writer, header: writes.get(0), byteCount };
}

test("the header is current after each block", () => {
    expect(writeBlocks([0, 0], 48_000).header).toEqual(createWavHeader(2 * BLOCK_FRAME_COUNT));
});

test("the last block is cut at maxFrameCount", () => {
    expect(writeBlocks([0, 0], 10_000)).toMatchObject({ header: createWavHeader(10_000), byteCount: 44 + 60_000 });
});

test("the peaks follow the level, relative to the loudest block", () => {
    const peaks = writeBlocks([0.1, -0.4], 48_000).writer.getPeaks();

    expect(peaks).toEqual([...Array(96).fill(25), ...Array(96).fill(100)]);
});

test("one loud block of a long take shows in the peaks", () => {
    const levels = Array(384).fill(0).with(301, 0.5);

    expect(
        writeBlocks(levels, 384 * BLOCK_FRAME_COUNT)
            .writer.getPeaks()
            .indexOf(100),
    ).toBe(150);
});

test("the peaks of silence are zero", () => {
    expect(writeBlocks([0], 48_000).writer.getPeaks()).toEqual(Array(192).fill(0));
});
