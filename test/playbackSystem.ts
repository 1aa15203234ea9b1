import { fakeServices } from "@test/fakes/fakeServices";
import { isInForeground$ } from "@/systems/connection/connection";
import { startPlaybackSystem } from "@/systems/playback/startPlaybackSystem";
import { playSoundscape } from "@/systems/playback/transport";
import { startRecording, stopRecording } from "@/systems/takes/recording";
import { takes$ } from "@/systems/takes/takes";

/** Lets pending audio transitions finish, then runs the audio clock for durationSec. */
export function advanceAudio(durationSec = 0) {
    return fakeServices.audioDriver.advance(durationSec);
}

/** Starts the playback system before each test of the calling file, and stops it afterwards. */
export function runPlaybackSystem() {
    let stopPlaybackSystem: () => void;
    beforeEach(() => {
        stopPlaybackSystem = startPlaybackSystem();
    });
    afterEach(async () => {
        isInForeground$.set(true);
        stopPlaybackSystem();
        await advanceAudio();
    });
}

export async function playSoundscapeFor(durationSec: number) {
    playSoundscape();
    await advanceAudio(durationSec);
}

export async function recordTake(durationSec: number) {
    startRecording();
    await advanceAudio(durationSec);
    stopRecording();
    return takes$.peek()[0];
}
