import { fakeServices } from "@test/fakes/fakeServices";
import { advanceAudio, playSoundscapeFor, runPlaybackSystem } from "@test/playbackSystem";
import { nowPlaying$, stopNowPlaying } from "@/systems/playback/nowPlaying";
import { playbackStatus$ } from "@/systems/playback/transport";
import { getHighlightedChord, playChord, resetKeyboard, setTouchNote } from "@/systems/toolkit/scalesTool";
import { startToolkitSystem } from "@/systems/toolkit/startToolkitSystem";
import { CONTINUOUS_SOUND_IDS, getMetronomeBeatIndex, isSoundOn$ } from "@/systems/toolkit/toolkitAudio";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";

let stopToolkitSystem: () => void;

runPlaybackSystem();

beforeEach(() => {
    stopToolkitSystem = startToolkitSystem();
});

afterEach(() => stopToolkitSystem());

async function playSoundFor(soundId, durationSec) {
    isSoundOn$[soundId].set(true);
    await advanceAudio(durationSec);
}

test("changing a setting starts no audio", async () => {
    toolSettings$.bpm.set(90);
    await advanceAudio();

    expect(fakeServices.audioSession.isActive).toBe(false);
});

test.each(CONTINUOUS_SOUND_IDS)("the %s plays until it is stopped", async (soundId) => {
    await playSoundFor(soundId, 600);

    expect(isSoundOn$[soundId].get()).toBe(true);
});

test.each(CONTINUOUS_SOUND_IDS)("stopping the %s ends the audio session", async (soundId) => {
    await playSoundFor(soundId, 1);

    isSoundOn$[soundId].set(false);
    await advanceAudio(5);

    expect(fakeServices.audioSession.isActive).toBe(false);
});

test("a sound that is stopped before audio has started does not play on", async () => {
    isSoundOn$.drone.set(true);
    isSoundOn$.drone.set(false);
    await advanceAudio(5);

    expect(fakeServices.audioDriver.isRunning).toBe(false);
});

test("the metronome follows a tempo change", async () => {
    toolSettings$.bpm.set(20);
    await playSoundFor("metronome", 1);

    toolSettings$.bpm.set(120);
    await advanceAudio(0.5);

    expect(getMetronomeBeatIndex()).toBe(1);
});

test("the highlighted chord follows the progression", async () => {
    await playSoundFor("progression", 9);

    expect(getHighlightedChord().name).toBe("B♭");
});

test("a key change restarts the progression on the new tonic", async () => {
    await playSoundFor("progression", 9);

    toolSettings$.key.set({ root: 7, scale: "lydian" });
    await advanceAudio(1);

    expect(getHighlightedChord().name).toBe("G");
});

test("starting another sound does not restart the progression", async () => {
    await playSoundFor("progression", 9);

    await playSoundFor("drone", 1);
    await playSoundscapeFor(1);

    expect(getHighlightedChord().name).toBe("B♭");
});

test("audio keeps running between chords, so that the next one is not delayed", async () => {
    playChord(0);
    await advanceAudio(15);

    expect(fakeServices.audioDriver.isRunning).toBe(true);
});

test("an unused keyboard ends the audio session", async () => {
    playChord(0);
    await advanceAudio(30);

    expect(fakeServices.audioSession.isActive).toBe(false);
});

test("leaving the keyboard ends the audio session without that wait", async () => {
    playChord(0);

    resetKeyboard();
    await advanceAudio(5);

    expect(fakeServices.audioSession.isActive).toBe(false);
});

test("the now-playing strip names every running sound", async () => {
    await playSoundFor("metronome", 1);
    await playSoundFor("drone", 1);

    expect(nowPlaying$.get()).toMatchObject({ title: "Metronome + Drone", subtitle: "120 BPM · D Minor" });
});

test("the strip's Stop ends every running sound", async () => {
    await playSoundFor("metronome", 1);
    await playSoundFor("drone", 1);

    stopNowPlaying();

    expect(nowPlaying$.get()).toBeNull();
});

test("a tool plays over the soundscape", async () => {
    await playSoundscapeFor(1);

    await playSoundFor("metronome", 1);

    expect([playbackStatus$.get(), getMetronomeBeatIndex()]).toEqual(["playing", 1]);
});

test("a tone does not resume after a call", async () => {
    await playSoundFor("tone", 1);

    fakeServices.audioSession.emit({ type: "interruptionBegan" });
    fakeServices.audioSession.emit({ type: "interruptionEnded", shouldResume: true });
    await advanceAudio(1);

    expect([isSoundOn$.tone.get(), fakeServices.audioDriver.isRunning]).toEqual([false, false]);
});

test("lifting a finger during a call does not restart audio", async () => {
    setTouchNote(0, 60);
    await advanceAudio(1);
    fakeServices.audioSession.emit({ type: "interruptionBegan" });

    setTouchNote(0, undefined);
    await advanceAudio();

    expect(fakeServices.audioDriver.isRunning).toBe(false);
});

test("a sound can be started again after headphones were unplugged", async () => {
    await playSoundFor("metronome", 1);
    fakeServices.audioSession.emit({ type: "outputDisconnected" });

    await playSoundFor("metronome", 0.25);

    expect(getMetronomeBeatIndex()).toBe(0);
});
