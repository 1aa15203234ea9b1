import { fakeServices } from "@test/fakes/fakeServices";
import { playSoundscapeFor, runPlaybackSystem } from "@test/playbackSystem";
import { playMedia } from "@/systems/playback/media";
import { nowPlaying$, registerToolkitSound, stopNowPlaying } from "@/systems/playback/nowPlaying";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import { startRecording } from "@/systems/takes/recording";

const METRONOME = { title: "Metronome", subtitle: "120 BPM", href: "/tempo", stop: () => registerToolkitSound(null) };

runPlaybackSystem();

beforeEach(() => {
    registerToolkitSound(null);
    soundscape$.name.set("Corona");
    soundscape$.mix.assign({ root: 2, scale: "dorian" });
});

test("nothing shows while nothing plays", () => {
    expect(nowPlaying$.get()).toBeNull();
});

test("the strip and the lock screen show the soundscape's preset and key", async () => {
    await playSoundscapeFor(1);

    const expected = { title: "Corona", subtitle: "Soundscape · D Dorian" };
    expect(nowPlaying$.get()).toMatchObject(expected);
    expect(fakeServices.audioSession.lockScreen).toMatchObject(expected);
});

test("the strip says that a take is recording", () => {
    startRecording();

    expect(nowPlaying$.get().subtitle).toBe("Recording · D Dorian");
});

test("a slider move updates neither the strip nor the lock screen", async () => {
    await playSoundscapeFor(1);
    const [shownSound, lockScreen] = [nowPlaying$.get(), fakeServices.audioSession.lockScreen];

    soundscape$.mix.controls.pad.value.set(1);

    expect(nowPlaying$.get()).toBe(shownSound);
    expect(fakeServices.audioSession.lockScreen).toBe(lockScreen);
});

test("Stop in the strip stops the soundscape first and then the toolkit sound", async () => {
    registerToolkitSound(METRONOME);
    await playSoundscapeFor(1);

    stopNowPlaying();
    expect(nowPlaying$.get().title).toBe("Metronome");

    stopNowPlaying();
    expect(nowPlaying$.get()).toBeNull();
});

test("a preview shows in the strip and leaves the lock screen to its player", async () => {
    await playMedia([{ id: "1", uri: "https://media.test/1.mp3", title: "First Light", href: "/music" }]);

    expect([nowPlaying$.get().title, fakeServices.audioSession.lockScreen]).toEqual(["First Light", null]);
});
