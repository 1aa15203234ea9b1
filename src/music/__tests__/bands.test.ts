import { findBand, getBandAxisPosition } from "@/music/bands";

test.each([
    [60, "sub", "low"],
    [250, "low", "lowMid"],
    [500, "lowMid", "mid"],
    [2000, "mid", "highMid"],
    [6000, "highMid", "air"],
])("%d Hz ends the %s band and belongs to the %s band", (edgeHz, expectedLowerId, expectedUpperId) => {
    expect([findBand(edgeHz - 0.01).id, findBand(edgeHz).id]).toEqual([expectedLowerId, expectedUpperId]);
});

test.each([
    [20, 0],
    [500, 3 / 6],
    [1000, 3.5 / 6],
    [20_000, 1],
])("%d Hz is at %d on the band axis", (frequencyHz, expectedPosition) => {
    expect(getBandAxisPosition(frequencyHz)).toBeCloseTo(expectedPosition, 9);
});
