import { fakeServices } from "@test/fakes/fakeServices";
import { advanceAudio, runPlaybackSystem } from "@test/playbackSystem";
import { acquireAudio, pauseAudio, releaseAudio, resumeAudio } from "@/systems/audio/audioRuntime";
import { audioSettings$ } from "@/systems/audio/audioSettings";
import { toast$ } from "@/systems/overlays/toast";

runPlaybackSystem();

function createSource() {
    return { onRunning: jest.fn(), onTick: jest.fn(), onPause: jest.fn(), onStop: jest.fn() };
}

async function startSource() {
    const source = createSource();
    acquireAudio(source);
    await advanceAudio();
    return source;
}

function getOutputState() {
    return {
        isContextRunning: fakeServices.audioDriver.isRunning,
        isSessionActive: fakeServices.audioSession.isActive,
    };
}

test("launch opens no context and no audio session", () => {
    expect([fakeServices.audioDriver.openedStreamCount, fakeServices.audioSession.isActive]).toEqual([0, false]);
});

test("a source ticks four times a second", async () => {
    const source = await startSource();

    await advanceAudio(2);

    expect(source.onTick).toHaveBeenCalledTimes(8);
});

test("a second source starts synchronously", async () => {
    await startSource();
    const secondSource = createSource();

    acquireAudio(secondSource);

    expect(secondSource.onRunning).toHaveBeenCalledTimes(1);
});

test("the context runs while any source remains", async () => {
    const firstSource = await startSource();
    await startSource();

    releaseAudio(firstSource);
    await advanceAudio();

    expect(getOutputState()).toEqual({ isContextRunning: true, isSessionActive: true });
});

test("releasing the last source suspends the context and ends the session", async () => {
    releaseAudio(await startSource());
    await advanceAudio();

    expect(getOutputState()).toEqual({ isContextRunning: false, isSessionActive: false });
});

test("a later start reuses the context and the decoded bank", async () => {
    releaseAudio(await startSource());
    await advanceAudio();
    const decodeSound = jest.spyOn(fakeServices.audioDriver, "decodeSound");

    await startSource();

    expect(fakeServices.audioDriver.openedStreamCount).toBe(1);
    expect(decodeSound).not.toHaveBeenCalled();
});

test("a source that is released before the context runs never starts", async () => {
    const source = createSource();

    acquireAudio(source);
    await Promise.resolve();
    releaseAudio(source);
    await advanceAudio();

    expect(source.onRunning).not.toHaveBeenCalled();
});

test("a pause suspends the context and keeps the session", async () => {
    await startSource();

    pauseAudio();
    await advanceAudio();

    expect(getOutputState()).toEqual({ isContextRunning: false, isSessionActive: true });
});

test.each(["interruptionBegan", "outputDisconnected"])("%s pauses every source", async (type) => {
    const sources = [await startSource(), await startSource()];

    fakeServices.audioSession.emit({ type });

    expect(sources.map(({ onPause }) => onPause.mock.calls.length)).toEqual([1, 1]);
});

test("a new source stops a paused one instead of resuming it", async () => {
    const pausedSource = await startSource();
    pauseAudio();

    await startSource();

    expect(pausedSource.onStop).toHaveBeenCalledTimes(1);
    expect(pausedSource.onRunning).toHaveBeenCalledTimes(1);
});

test("a context that cannot resume is replaced", async () => {
    const source = await startSource();
    pauseAudio();
    await advanceAudio();
    fakeServices.audioDriver.resumeFailureCount = 1;

    resumeAudio();
    await advanceAudio();

    const [[firstConnection], [secondConnection]] = source.onRunning.mock.calls;
    expect(secondConnection.audio).not.toBe(firstConnection.audio);
});

test("the setting to play under other apps applies to sound that is already playing", async () => {
    await startSource();
    expect(fakeServices.audioSession.mixesWithOtherApps).toBe(false);

    audioSettings$.playsUnderOtherApps.set(true);
    await advanceAudio();

    expect(fakeServices.audioSession.mixesWithOtherApps).toBe(true);
});

describe.each([
    ["decoding", () => jest.spyOn(fakeServices.audioDriver, "decodeSound").mockRejectedValueOnce(new Error("decode"))],
    ["the session", () => jest.spyOn(fakeServices.audioSession, "activate").mockRejectedValueOnce(new Error("busy"))],
    ["a new context", () => jest.replaceProperty(fakeServices.audioDriver, "resumeFailureCount", 2)],
])("when %s fails", (_step, injectFailure) => {
    beforeEach(() => {
        jest.spyOn(console, "warn").mockImplementation();
        injectFailure();
    });

    test("the source is stopped with a message", async () => {
        const source = await startSource();

        expect(source.onStop).toHaveBeenCalledTimes(1);
        expect(toast$.peek().message).toMatch(/Couldn’t start the sound/);
    });

    test("the runtime returns to idle", async () => {
        await startSource();

        expect(getOutputState()).toEqual({ isContextRunning: false, isSessionActive: false });
    });

    test("the next start succeeds", async () => {
        await startSource();

        expect((await startSource()).onRunning).toHaveBeenCalledTimes(1);
    });
});
