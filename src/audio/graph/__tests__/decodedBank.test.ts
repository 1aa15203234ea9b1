import { findInstrument, getLevelingGain, selectRecording } from "@/audio/graph/decodedBank";

const harp = { id: "harp", layer: "pluck", recordings: [{ midiNote: 48 }, { midiNote: 60 }, { midiNote: 72 }] };
const kalimba = { id: "kalimba", layer: "pluck", recordings: [] };
const bank = [{ id: "choir", layer: "pad", recordings: [] }, harp, kalimba];

test("an instrument is found by layer and id", () => {
    expect(findInstrument(bank, "pluck", "kalimba")).toBe(kalimba);
});

test("an unknown id selects the layer's first instrument", () => {
    expect(findInstrument(bank, "pluck", "choir")).toBe(harp);
});

test("a note uses the nearest recording, resampled to its pitch", () => {
    const { recording, playbackRate } = selectRecording(harp, 67, 440);

    expect(recording.midiNote).toBe(72);
    expect(playbackRate).toBeCloseTo(0.7492, 4);
});

test("the reference frequency scales the playback rate", () => {
    expect(selectRecording(harp, 60, 432).playbackRate).toBeCloseTo(432 / 440, 9);
});

test("a recording 20 dB above the target is leveled with a gain of 0.1", () => {
    expect(getLevelingGain({ loudnessLufs: -10 }, -30)).toBeCloseTo(0.1, 9);
});
