import { formatByteCount, formatCount, formatDuration } from "@/utils/format";

test.each([
    [0, "0:00"],
    [59.9, "0:59"],
    [760, "12:40"],
    [3605, "1:00:05"],
    [-1, "0:00"],
])("%d seconds read %s", (durationSeconds, expectedText) => {
    expect(formatDuration(durationSeconds)).toBe(expectedText);
});

test.each([
    [0, "0 B"],
    [2_880_044, "2.9 MB"],
    [412_300_000, "412 MB"],
    [999_900_000, "1 GB"],
])("%d bytes read %s", (byteCount, expectedText) => {
    expect(formatByteCount(byteCount)).toBe(expectedText);
});

test("only a count of one takes the singular", () => {
    expect([0, 1, 2].map((count) => formatCount(count, "track"))).toEqual(["0 tracks", "1 track", "2 tracks"]);
});
