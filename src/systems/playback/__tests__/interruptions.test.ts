import { fakeServices } from "@test/fakes/fakeServices";
import { advanceAudio, playSoundscapeFor, runPlaybackSystem } from "@test/playbackSystem";
import { playbackStatus$, playSoundscape, toggleSoundscape } from "@/systems/playback/transport";

const CALL_BEGAN = { type: "interruptionBegan" };
const CALL_ENDED = { type: "interruptionEnded", shouldResume: true };
const OTHER_APP_ENDED = { type: "interruptionEnded", shouldResume: false };
const UNPLUGGED = { type: "outputDisconnected" };
const PLAY = { type: "playCommand" };
const PAUSE = { type: "pauseCommand" };
const STOP = { type: "stopCommand" };

runPlaybackSystem();

async function emitEvents(events) {
    for (const event of events) {
        fakeServices.audioSession.emit(event);
        await advanceAudio(1);
    }
}

describe.each([
    ["a call", "paused", [CALL_BEGAN]],
    ["the end of a call", "playing", [CALL_BEGAN, CALL_ENDED]],
    ["the end of a call that began twice", "playing", [CALL_BEGAN, CALL_BEGAN, CALL_ENDED]],
    ["another app's music", "paused", [CALL_BEGAN, OTHER_APP_ENDED]],
    ["an unplug", "paused", [UNPLUGGED]],
    ["an unplug during a call", "paused", [CALL_BEGAN, UNPLUGGED, CALL_ENDED]],
    ["a call while paused", "paused", [PAUSE, CALL_BEGAN, CALL_ENDED]],
    ["Pause on the lock screen", "paused", [PAUSE]],
    ["Play on the lock screen", "playing", [PAUSE, PLAY]],
    ["Stop on the lock screen", "stopped", [STOP]],
    ["Stop during a call", "stopped", [CALL_BEGAN, STOP, CALL_ENDED]],
])("after %s", (_description, expectedStatus, events) => {
    beforeEach(async () => {
        await playSoundscapeFor(1);
        await emitEvents(events);
    });

    test(`the soundscape is ${expectedStatus}`, () => {
        expect(playbackStatus$.peek()).toBe(expectedStatus);
        expect(fakeServices.audioDriver.isRunning).toBe(expectedStatus === "playing");
    });

    test("the lock screen agrees", () => {
        const expectedIsPlaying = { playing: true, paused: false, stopped: undefined }[expectedStatus];

        expect(fakeServices.audioSession.lockScreen?.isPlaying).toBe(expectedIsPlaying);
    });
});

test("Play in the app resumes after an unplug", async () => {
    await playSoundscapeFor(1);
    await emitEvents([UNPLUGGED]);

    toggleSoundscape();
    await advanceAudio();

    expect(playbackStatus$.peek()).toBe("playing");
});

test("a call that begins while starting delays the start until it ends", async () => {
    playSoundscape();

    await emitEvents([CALL_BEGAN]);
    expect(playbackStatus$.peek()).toBe("paused");

    await emitEvents([CALL_ENDED]);
    expect(playbackStatus$.peek()).toBe("playing");
});
