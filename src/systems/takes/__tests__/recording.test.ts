import { fakeServices } from "@test/fakes/fakeServices";
import { advanceAudio, recordTake, runPlaybackSystem } from "@test/playbackSystem";
import { createWavHeader } from "@/audio/wav/wavFormat";
import { BLOCK_FRAME_COUNT } from "@/audio/wav/wavWriter";
import { isInForeground$ } from "@/systems/connection/connection";
import { toast$ } from "@/systems/overlays/toast";
import { setSleepTimer } from "@/systems/playback/sleepTimer";
import { playbackStatus$, stopSoundscape } from "@/systems/playback/transport";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import { recording$, startRecording, stopRecording } from "@/systems/takes/recording";
import { getTakeDurationSec, takes$ } from "@/systems/takes/takes";
import { createSeededRandom } from "@/utils/random";

runPlaybackSystem();

function getRoundedDurationsSec() {
    return takes$.peek().map((take) => Math.round(getTakeDurationSec(take)));
}

test("Record starts the soundscape and counts the elapsed time", async () => {
    startRecording();
    await advanceAudio(3.5);

    expect(playbackStatus$.peek()).toBe("playing");
    expect(recording$.peek()).toEqual({ isActive: true, elapsedSec: 3 });
});

test("ending a take leaves the soundscape playing", async () => {
    await recordTake(1);

    expect(playbackStatus$.peek()).toBe("playing");
});

test("a take equals the captured blocks, sample for sample", async () => {
    const random = createSeededRandom(1);
    const capturedValues = [];
    fakeServices.audioDriver.createCapturedBlock = () => {
        const values = Array.from({ length: 2 * BLOCK_FRAME_COUNT }, () => random.integer(-(2 ** 23), 2 ** 23 - 1));
        capturedValues.push(...values);
        const samples = Float32Array.from(values, (value) => value / 2 ** 23);
        return {
            left: samples.filter((_, index) => index % 2 === 0),
            right: samples.filter((_, index) => index % 2 === 1),
        };
    };

    const take = await recordTake(1);

    const data = Buffer.from(fakeServices.takeFiles.readFile(take.path)).subarray(44);
    const storedValues = Array.from({ length: data.length / 3 }, (_, index) => data.readIntLE(3 * index, 3));
    expect(storedValues).toHaveLength(5 * 2 * BLOCK_FRAME_COUNT);
    expect(storedValues).toEqual(capturedValues);
});

test("the default name gives the preset and key, and a repeat is numbered", async () => {
    soundscape$.name.set("Corona");
    soundscape$.mix.assign({ root: 2, scale: "dorian" });

    const names = [(await recordTake(1)).name, (await recordTake(1)).name];

    expect(names).toEqual(["Corona in D Dorian", "Corona in D Dorian 2"]);
});

test("the stored path is relative and ends in the take's name", async () => {
    const { id, name, path } = await recordTake(1);

    expect(path).toBe(`takes/${id}/${name}.wav`);
});

test("a take that is stopped before any audio leaves no file", () => {
    startRecording();
    stopRecording();

    expect([takes$.peek(), fakeServices.takeFiles.getPaths()]).toEqual([[], []]);
});

test.each([
    ["the same context", 0],
    ["a new context", 1],
])("a take continues after a call, on %s", async (_context, resumeFailureCount) => {
    startRecording();
    await advanceAudio(2);
    fakeServices.audioSession.emit({ type: "interruptionBegan" });
    await advanceAudio(60);
    fakeServices.audioDriver.resumeFailureCount = resumeFailureCount;

    fakeServices.audioSession.emit({ type: "interruptionEnded", shouldResume: true });
    await advanceAudio(3);
    stopRecording();

    expect(getRoundedDurationsSec()).toEqual([5]);
});

test("stopping the soundscape saves the take", async () => {
    startRecording();
    await advanceAudio(2);

    stopSoundscape();

    expect(getRoundedDurationsSec()).toEqual([2]);
});

test("the sleep timer saves the take with a notice", async () => {
    setSleepTimer(1);
    startRecording();

    await advanceAudio(61);

    expect(getRoundedDurationsSec()).toEqual([60]);
    expect(toast$.peek().message).toMatch(/sleep timer ended the recording/);
});

test("at exactly 60 minutes only the recording ends, with a notice", async () => {
    // An hour is 1.04 GB, so the bytes are discarded.
    fakeServices.takeFiles.openFile = () => ({ writeBytes() {}, close() {} });
    startRecording();

    await advanceAudio(3601);

    expect(takes$.peek().map(getTakeDurationSec)).toEqual([3600]);
    expect(toast$.peek().message).toMatch(/60-minute limit/);
    expect(playbackStatus$.peek()).toBe("playing");
});

describe.each([
    ["under 200 MB free", { availableByteCount: 199_999_999 }, /less than 200 MB is free/],
    ["with a write error", { isReadOnly: true }, /couldn’t write to storage/],
])("%s", (_condition, fileSystemState, expectedMessage) => {
    async function failWhileRecording() {
        startRecording();
        await advanceAudio(3);
        Object.assign(fakeServices.takeFiles, fileSystemState);
        await advanceAudio(5);
    }

    test("only the recording ends, with a notice", async () => {
        await failWhileRecording();

        expect([recording$.isActive.peek(), playbackStatus$.peek()]).toEqual([false, "playing"]);
        expect(toast$.peek().message).toMatch(expectedMessage);
    });

    test("the audio so far is kept as a complete file", async () => {
        await failWhileRecording();

        const [{ path, frameCount }] = takes$.peek();
        expect(getRoundedDurationsSec()).toEqual([3]);
        expect(fakeServices.takeFiles.readFile(path).subarray(0, 44)).toEqual(createWavHeader(frameCount));
    });

    test("a notice on a locked phone waits until the app is opened", async () => {
        isInForeground$.set(false);
        await failWhileRecording();
        expect(toast$.peek()).toBeNull();

        isInForeground$.set(true);
        expect(toast$.peek().message).toMatch(expectedMessage);
    });

    test("Record refuses with the reason", () => {
        Object.assign(fakeServices.takeFiles, fileSystemState);

        startRecording();

        expect(recording$.isActive.peek()).toBe(false);
        expect(toast$.peek().message).toMatch(expectedMessage);
    });
});

test("exactly 200 MB free is enough", async () => {
    fakeServices.takeFiles.availableByteCount = 200_000_000;

    await recordTake(3);

    expect(getRoundedDurationsSec()).toEqual([3]);
});
