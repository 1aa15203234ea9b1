import { fakeServices } from "@test/fakes/fakeServices";
import { advanceAudio, playSoundscapeFor, runPlaybackSystem } from "@test/playbackSystem";
import { answerConfirmation } from "@/systems/overlays/confirmation";
import { toast$ } from "@/systems/overlays/toast";
import {
    getMediaStatus,
    media$,
    pauseMedia,
    playMedia,
    resumeMedia,
    seekMedia,
    stopOtherSound,
} from "@/systems/playback/media";
import { playbackStatus$, playSoundscape } from "@/systems/playback/transport";
import { recording$, startRecording } from "@/systems/takes/recording";
import { takeCount$ } from "@/systems/takes/takes";

const ITEMS = ["first", "second"].map((id) => ({ id, uri: `https://media.test/${id}.mp3`, title: id, href: "/music" }));

runPlaybackSystem();

describe("a queue", () => {
    beforeEach(() => playMedia(ITEMS));

    test("plays its first item", () => {
        expect(fakeServices.mediaPlayer).toMatchObject({ isPlaying: true, source: { uri: ITEMS[0].uri } });
        expect([getMediaStatus("first"), getMediaStatus("second")]).toEqual(["playing", "stopped"]);
    });

    test("advances when an item ends", () => {
        fakeServices.mediaPlayer.emit({ type: "ended" });

        expect(fakeServices.mediaPlayer.source.uri).toBe(ITEMS[1].uri);
        expect(getMediaStatus("second")).toBe("playing");
    });

    test("releases the player after its last item", () => {
        fakeServices.mediaPlayer.emit({ type: "ended" });
        fakeServices.mediaPlayer.emit({ type: "ended" });

        expect([media$.status.peek(), fakeServices.mediaPlayer.source]).toEqual(["stopped", null]);
    });

    test("reports the player's position", () => {
        fakeServices.mediaPlayer.emit({ type: "progress", positionSec: 12, durationSec: 30 });

        expect(media$.peek()).toMatchObject({ positionSec: 12, durationSec: 30 });
    });

    test("pauses and resumes", () => {
        pauseMedia();
        expect([media$.status.peek(), fakeServices.mediaPlayer.isPlaying]).toEqual(["paused", false]);

        resumeMedia();
        expect([media$.status.peek(), fakeServices.mediaPlayer.isPlaying]).toEqual(["playing", true]);
    });

    test("seeks", () => {
        seekMedia(20);

        expect([media$.positionSec.peek(), fakeServices.mediaPlayer.positionSec]).toEqual([20, 20]);
    });

    test("pauses when headphones are unplugged", () => {
        fakeServices.audioSession.emit({ type: "outputDisconnected" });

        expect(fakeServices.mediaPlayer.isPlaying).toBe(false);
    });

    test("names an item that cannot be played", () => {
        fakeServices.mediaPlayer.emit({ type: "failed" });

        expect(getMediaStatus("first")).toBe("failed");
        expect(toast$.peek().message).toBe("Couldn’t play “first”. Try again.");
    });

    test("stops when the soundscape starts", () => {
        playSoundscape();

        expect(fakeServices.mediaPlayer.source).toBeNull();
    });
});

test("a preview opens only after the soundscape's audio session has ended", async () => {
    await playSoundscapeFor(1);
    const sessionStates = [];
    fakeServices.openMediaPlayer = (source, onEvent) => {
        sessionStates.push({ status: playbackStatus$.peek(), isActive: fakeServices.audioSession.isActive });
        return fakeServices.mediaPlayer.open(source, onEvent);
    };

    await playMedia(ITEMS);

    expect(sessionStates).toEqual([{ status: "stopped", isActive: false }]);
});

test("Play right after a tap on a preview wins", async () => {
    const pendingPreview = playMedia(ITEMS);

    await playSoundscapeFor(1);
    await pendingPreview;

    expect([playbackStatus$.peek(), media$.status.peek()]).toEqual(["playing", "stopped"]);
});

describe("stopOtherSound", () => {
    test("stops the soundscape without asking", async () => {
        await playSoundscapeFor(1);

        expect(await stopOtherSound()).toBe(true);
        expect(playbackStatus$.peek()).toBe("stopped");
    });

    test("leaves a recording running if the user declines", async () => {
        startRecording();
        await advanceAudio(1);

        const answer = stopOtherSound();
        answerConfirmation(false);

        expect(await answer).toBe(false);
        expect(recording$.isActive.peek()).toBe(true);
    });

    test("saves a recording if the user agrees", async () => {
        startRecording();
        await advanceAudio(1);

        const answer = stopOtherSound();
        answerConfirmation(true);

        expect(await answer).toBe(true);
        expect([playbackStatus$.peek(), takeCount$.get()]).toEqual(["stopped", 1]);
    });
});
