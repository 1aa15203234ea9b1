import { appendTap, getTappedBpm } from "@/music/tapTempo";

function getBpmAfterTaps(...timestampsMs) {
    return getTappedBpm(timestampsMs.reduce(appendTap, []));
}

test("one tap gives no tempo", () => {
    expect(getBpmAfterTaps(0)).toBeNull();
});

test("the second tap gives a tempo", () => {
    expect(getBpmAfterTaps(0, 500)).toBe(120);
});

test("uneven taps give the tempo of their mean interval, to one decimal", () => {
    expect(getBpmAfterTaps(0, 640, 1310, 1950)).toBe(92.3);
});

test("only the last four intervals count", () => {
    expect(getBpmAfterTaps(0, 1900, 2700, 3100, 3500, 3900)).toBe(120);
});

test("a tap exactly 2 s after the previous one continues the series", () => {
    expect(getBpmAfterTaps(0, 2000)).toBe(30);
});

test("a tap after more than 2 s starts a new series", () => {
    expect(getBpmAfterTaps(0, 500, 2501, 3501)).toBe(60);
});

test("a timestamp that goes backward starts a new series", () => {
    expect(getBpmAfterTaps(9000, 9500, 100)).toBeNull();
});

test("taps 100 ms apart clamp to 300 BPM", () => {
    expect(getBpmAfterTaps(0, 100, 200)).toBe(300);
});
