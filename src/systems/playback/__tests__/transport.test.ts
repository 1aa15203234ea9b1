import { fakeServices } from "@test/fakes/fakeServices";
import { advanceAudio, playSoundscapeFor, runPlaybackSystem } from "@test/playbackSystem";
import fc from "fast-check";
import { closeAudio } from "@/systems/audio/audioRuntime";
import { isInForeground$ } from "@/systems/connection/connection";
import { liveValues$, subscribeToNotes } from "@/systems/playback/liveFeed";
import { setSleepTimer, sleepTimer$ } from "@/systems/playback/sleepTimer";
import {
    getSoundscapePlayer,
    playbackStatus$,
    playSoundscape,
    stopSoundscape,
    toggleSoundscape,
} from "@/systems/playback/transport";
import { referenceHz$ } from "@/systems/settings/tuning";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import { recording$, startRecording } from "@/systems/takes/recording";
import { combineDisposers } from "@/utils/disposers";

runPlaybackSystem();

test("Play reports starting until the context runs", async () => {
    playSoundscape();
    expect(playbackStatus$.peek()).toBe("starting");

    await advanceAudio();
    expect(playbackStatus$.peek()).toBe("playing");
});

test("Stop keeps the context running for the fade", async () => {
    await playSoundscapeFor(2);

    stopSoundscape();
    await advanceAudio(0.5);

    expect([playbackStatus$.peek(), fakeServices.audioDriver.isRunning]).toEqual(["stopped", true]);
});

test("after Stop the context is suspended, the session ended and the lock screen cleared", async () => {
    await playSoundscapeFor(2);

    stopSoundscape();
    await advanceAudio(2);

    expect(fakeServices.audioDriver.isRunning).toBe(false);
    expect(fakeServices.audioSession).toMatchObject({ isActive: false, lockScreen: null });
});

test("Play during the fade of a Stop keeps playing", async () => {
    await playSoundscapeFor(2);
    stopSoundscape();
    await advanceAudio(0.25);

    await playSoundscapeFor(5);

    expect([playbackStatus$.peek(), fakeServices.audioDriver.isRunning]).toEqual(["playing", true]);
});

test("any burst of taps during decoding, resuming and fading ends in the state of the last tap", async () => {
    const delayArbitrary = fc.record({ microtaskCount: fc.nat(24), audioSec: fc.constantFrom(0, 0, 0, 0.25, 2) });
    const property = fc.asyncProperty(fc.array(delayArbitrary, { minLength: 1 }), async (delays) => {
        await closeAudio();
        for (const { microtaskCount, audioSec } of delays) {
            toggleSoundscape();
            for (let index = 0; index < microtaskCount; index++) {
                await Promise.resolve();
            }
            if (audioSec > 0) {
                await advanceAudio(audioSec);
            }
        }
        await advanceAudio(3);

        const shouldPlay = delays.length % 2 === 1;
        expect(playbackStatus$.peek()).toBe(shouldPlay ? "playing" : "stopped");
        expect(fakeServices.audioDriver.isRunning).toBe(shouldPlay);
        expect(fakeServices.audioSession.isActive).toBe(shouldPlay);
    });
    await fc.assert(property, { seed: 7, numRuns: 60 });
});

test("a failed start returns to stopped", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    fakeServices.audioDriver.resumeFailureCount = 2;

    await playSoundscapeFor(1);

    expect(playbackStatus$.peek()).toBe("stopped");
});

describe("while a slider is dragged", () => {
    function dragPadSlider() {
        soundscape$.mix.controls.pad.isAnimated.set(false);
        for (let value = 100; value >= 7; value--) {
            soundscape$.mix.controls.pad.value.set(value);
        }
    }

    test("the engine gets the first change at once and the rest as one", async () => {
        await playSoundscapeFor(1);
        const setMix = jest.spyOn(getSoundscapePlayer().engine, "setMix");

        dragPadSlider();
        expect(setMix).toHaveBeenCalledTimes(1);

        await advanceAudio(1);
        expect(setMix).toHaveBeenCalledTimes(2);
    });

    test("the engine ends at the last value", async () => {
        await playSoundscapeFor(1);

        dragPadSlider();
        await advanceAudio(0.25);

        expect(liveValues$.peek().pad).toBe(7);
    });
});

test("a mix that changed while stopped applies from the start of the next piece", async () => {
    await playSoundscapeFor(1);
    stopSoundscape();
    await advanceAudio(2);
    soundscape$.mix.controls.pad.set({ value: 3, isAnimated: false });
    soundscape$.mix.controls.pad.value.set(4);

    await playSoundscapeFor(0);

    expect(liveValues$.peek().pad).toBe(4);
});

test("the engine follows the tuning reference", async () => {
    await playSoundscapeFor(1);
    const setReferenceHz = jest.spyOn(getSoundscapePlayer().engine, "setReferenceHz");

    referenceHz$.set(432);

    expect(setReferenceHz).toHaveBeenCalledWith(432);
});

test("a note is announced less than a second before it sounds", async () => {
    const delaysSec = [];
    const unsubscribe = subscribeToNotes(({ delaySec }) => delaysSec.push(delaySec));

    await playSoundscapeFor(30);
    unsubscribe();

    expect(delaysSec.length).toBeGreaterThan(5);
    expect(delaysSec.filter((delaySec) => delaySec < 0 || delaySec >= 1)).toEqual([]);
});

test("playing and recording with a sleep timer in the background notifies no observer", async () => {
    startRecording();
    setSleepTimer(15);
    await advanceAudio(1);
    isInForeground$.set(false);
    const listener = jest.fn();
    const unsubscribe = combineDisposers([
        subscribeToNotes(listener),
        ...[liveValues$, sleepTimer$, recording$].map((state$) => state$.onChange(listener)),
    ]);

    await advanceAudio(30);
    unsubscribe();

    expect(listener).not.toHaveBeenCalled();
});

test("playing and recording with a sleep timer uses no JavaScript timer", async () => {
    jest.useFakeTimers();

    startRecording();
    setSleepTimer(15);
    await advanceAudio(2);

    expect(jest.getTimerCount()).toBe(0);
    jest.useRealTimers();
});
