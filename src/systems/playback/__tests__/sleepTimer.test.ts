import { fakeServices } from "@test/fakes/fakeServices";
import { advanceAudio, playSoundscapeFor, runPlaybackSystem } from "@test/playbackSystem";
import { isInForeground$ } from "@/systems/connection/connection";
import { setSleepTimer, sleepTimer$ } from "@/systems/playback/sleepTimer";
import { getSoundscapePlayer, playbackStatus$, stopSoundscape } from "@/systems/playback/transport";

runPlaybackSystem();

test("15 minutes fades from 14:30", async () => {
    await playSoundscapeFor(1);
    const fadeOut = jest.spyOn(getSoundscapePlayer().engine, "fadeOut");
    setSleepTimer(15);

    await advanceAudio(14 * 60 + 29.75);
    expect(fadeOut).not.toHaveBeenCalled();

    await advanceAudio(10);
    expect(fadeOut.mock.calls).toEqual([[30]]);
});

test("15 minutes stops at 15:00, also in the background", async () => {
    await playSoundscapeFor(1);
    setSleepTimer(15);
    isInForeground$.set(false);

    await advanceAudio(15 * 60 - 0.25);
    expect(playbackStatus$.peek()).toBe("playing");

    await advanceAudio(0.25);
    expect(playbackStatus$.peek()).toBe("stopped");
});

test("a timer that is set while stopped counts from Play", async () => {
    setSleepTimer(15);
    await advanceAudio(60);

    await playSoundscapeFor(10);

    expect(sleepTimer$.peek()).toEqual({ minutes: 15, remainingSec: 890 });
});

test.each([
    ["the same context", 0],
    ["a new context", 1],
])("a pause suspends the timer, and it continues on %s", async (_context, resumeFailureCount) => {
    setSleepTimer(1);
    await playSoundscapeFor(10);
    fakeServices.audioSession.emit({ type: "pauseCommand" });
    await advanceAudio(120);
    fakeServices.audioDriver.resumeFailureCount = resumeFailureCount;

    await playSoundscapeFor(5);

    expect(sleepTimer$.remainingSec.peek()).toBe(45);
});

test("Stop clears the timer", async () => {
    setSleepTimer(15);
    await playSoundscapeFor(1);

    stopSoundscape();

    expect(sleepTimer$.minutes.peek()).toBeNull();
});

test("the remaining time catches up when the app returns to the foreground", async () => {
    setSleepTimer(15);
    isInForeground$.set(false);
    await playSoundscapeFor(100);

    isInForeground$.set(true);

    expect(sleepTimer$.remainingSec.peek()).toBe(800);
});
