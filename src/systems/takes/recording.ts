import { observable } from "@legendapp/state";
import { SAMPLE_RATE } from "@/audio/sampleRate";
import type { StereoBlock } from "@/audio/wav/wavFormat";
import { createWavWriter, type WavWriter, type WritableFile } from "@/audio/wav/wavWriter";
import { formatKeyName } from "@/music/spelling";
import { getServices } from "@/services/services";
import type { AudioConnection } from "@/systems/audio/audioConnection";
import { presentToast } from "@/systems/overlays/toast";
import { runInForeground } from "@/systems/playback/foreground";
import { getSoundscapePlayer, playbackStatus$, playSoundscape } from "@/systems/playback/transport";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import { getEndNotice, type RecordingEndReason, START_FAILURE_NOTICES } from "@/systems/takes/recordingNotices";
import { createTakePath } from "@/systems/takes/takePath";
import { createUniqueTakeName, storeTake, type Take } from "@/systems/takes/takes";
import { createUuid } from "@/utils/createUuid";
import type { Disposer } from "@/utils/disposers";

const MAX_FRAME_COUNT = 60 * 60 * SAMPLE_RATE;
const MIN_AVAILABLE_BYTE_COUNT = 200_000_000;

interface Recorder {
    take: Omit<Take, "frameCount" | "peaks">;
    file: WritableFile;
    writer: WavWriter;
    /** Missing until the soundscape plays. */
    capture?: { connection: AudioConnection; stop: Disposer };
}

/** elapsedSec counts whole seconds of written audio, and is updated in the foreground only. */
export const recording$ = observable({ isActive: false, elapsedSec: 0 });

let recorder: Recorder | null = null;

function getElapsedSec(): number {
    return Math.floor((recorder?.writer.getFrameCount() ?? 0) / SAMPLE_RATE);
}

function publishElapsedTime(): void {
    recording$.elapsedSec.set(getElapsedSec());
}

function isStorageLow(): boolean {
    return getServices().takeFiles.getAvailableByteCount() < MIN_AVAILABLE_BYTE_COUNT;
}

function createRecorder(): Recorder {
    const id = createUuid();
    const name = createUniqueTakeName(`${soundscape$.name.peek()} in ${formatKeyName(soundscape$.mix.peek())}`);
    const path = createTakePath(id, name);
    const file = getServices().takeFiles.openFile(path);
    const take = { id, name, path, coverId: soundscape$.coverId.peek(), createdAt: Date.now() };
    return { take, file, writer: createWavWriter(file, MAX_FRAME_COUNT) };
}

function writeBlock(writer: WavWriter, block: StereoBlock): void {
    const previousElapsedSec = getElapsedSec();
    try {
        writer.appendBlock(block);
    } catch {
        endRecording("writeError");
        return;
    }
    if (getElapsedSec() === previousElapsedSec) {
        return;
    }
    runInForeground(publishElapsedTime);
    if (writer.getFrameCount() >= MAX_FRAME_COUNT) {
        endRecording("durationLimit");
    } else if (isStorageLow()) {
        endRecording("lowStorage");
    }
}

/** Captures once the soundscape plays, again if its context is recreated, and ends the take when it stops. */
export function followPlaybackStatus(): void {
    const status = playbackStatus$.peek();
    const connection = getSoundscapePlayer()?.connection;
    if (status === "stopped") {
        endRecording("stopped");
    } else if (status === "playing" && recorder && connection && recorder.capture?.connection !== connection) {
        const { writer } = recorder;
        recorder.capture?.stop();
        recorder.capture = { connection, stop: connection.startCapture((block) => writeBlock(writer, block)) };
    }
}

/** Also starts or resumes the soundscape. */
export function startRecording(): void {
    if (recorder) {
        return;
    }
    if (isStorageLow()) {
        presentToast(START_FAILURE_NOTICES.lowStorage);
        return;
    }
    try {
        recorder = createRecorder();
    } catch {
        presentToast(START_FAILURE_NOTICES.writeError);
        return;
    }
    recording$.set({ isActive: true, elapsedSec: 0 });
    playSoundscape();
    followPlaybackStatus();
}

/** Keeps the audio so far as a take, and leaves the soundscape playing. */
export function endRecording(reason: RecordingEndReason): void {
    if (!recorder) {
        return;
    }
    const { take, file, writer, capture } = recorder;
    const frameCount = writer.getFrameCount();
    recorder = null;
    recording$.set({ isActive: false, elapsedSec: 0 });
    capture?.stop();
    try {
        file.close();
    } catch (error) {
        // Every counted frame is already written, so the take is kept.
        console.warn(`Closing ${take.path} failed`, error);
    }
    if (frameCount > 0) {
        storeTake({ ...take, frameCount, peaks: writer.getPeaks() });
    } else {
        getServices().takeFiles.deleteFile(take.path);
    }
    runInForeground(() => presentToast(getEndNotice(reason, frameCount > 0)));
}

export function stopRecording(): void {
    endRecording("stopped");
}
