import { createFakeAudioDriver } from "@test/fakes/fakeAudioDriver";
import { createFakeAudioSession } from "@test/fakes/fakeAudioSession";
import { createFakeMediaPlayer } from "@test/fakes/fakeMediaPlayer";
import { createFakeTakeFiles } from "@test/fakes/fakeTakeFiles";

export function createFakeAudioServices() {
    const mediaPlayer = createFakeMediaPlayer();
    return {
        audioDriver: createFakeAudioDriver(),
        audioSession: createFakeAudioSession(),
        mediaPlayer,
        openMediaPlayer: mediaPlayer.open,
        takeFiles: createFakeTakeFiles(),
    };
}
