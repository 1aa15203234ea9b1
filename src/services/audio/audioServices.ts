import type { ImageProps } from "expo-image";
import type { AudioBuffer, GainNode } from "react-native-audio-api";
import type { AudioEnvironment } from "@/audio/graph/audioEnvironment";
import type { StereoBlock } from "@/audio/wav/wavFormat";
import type { WritableFile } from "@/audio/wav/wavWriter";
import type { Disposer } from "@/utils/disposers";

/** One audio context with its clock. It starts suspended. */
export interface AudioStream {
    audio: AudioEnvironment;
    resume(): Promise<void>;
    suspend(): Promise<void>;
    close(): Promise<void>;
    /** Delivers consecutive blocks of the signal at source, which must be an explicit stereo gain. */
    startCapture(source: GainNode, onBlock: (block: StereoBlock) => void): Disposer;
}

export interface AudioDriver {
    /** onTick is called every TICK_INTERVAL_SEC while the stream runs, also in the background. */
    openStream(onTick: () => void): AudioStream;
    /** Decodes a file of the bundled bank. The buffer works in any stream. */
    decodeSound(fileName: string): Promise<AudioBuffer>;
}

export type AudioSessionEvent =
    | { type: "interruptionBegan" | "outputDisconnected" | "playCommand" | "pauseCommand" | "stopCommand" }
    | { type: "interruptionEnded"; shouldResume: boolean };

export interface SoundMetadata {
    title: string;
    subtitle: string;
    artwork: ImageProps["source"];
}

export interface LockScreenState extends SoundMetadata {
    isPlaying: boolean;
}

export interface AudioSession {
    activate(options: { mixesWithOtherApps: boolean }): Promise<void>;
    deactivate(): Promise<void>;
    /** null hides the controls. On Android they are also the foreground service that keeps the app running. */
    setLockScreen(state: LockScreenState | null): Promise<void>;
    subscribe(listener: (event: AudioSessionEvent) => void): Disposer;
}

export interface MediaSource extends SoundMetadata {
    uri: string;
}

export type MediaPlayerEvent =
    | { type: "playing" | "paused" | "ended" | "failed" }
    | { type: "progress"; positionSec: number; durationSec: number };

/** Streams a file or URL, so a take is never loaded into memory. */
export interface MediaPlayer {
    play(): void;
    pause(): void;
    seek(positionSec: number): void;
    /** Starts playing source in place of the current one. */
    replaceSource(source: MediaSource): void;
    /** No event follows. */
    release(): void;
}

export interface TakeFile {
    path: string;
    byteCount: number;
    /** Milliseconds since the epoch. */
    modifiedAt: number;
}

/** Paths are relative to the document directory, whose location changes when iOS updates the app. */
export interface TakeFiles {
    /** Lists the files in the subdirectories of directoryPath. */
    listFiles(directoryPath: string): Promise<TakeFile[]>;
    /** Creates the file and its directories if they are missing, and keeps existing content. */
    openFile(path: string): WritableFile;
    readBytes(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
    /** Both paths are in the same directory. */
    renameFile(path: string, newPath: string): void;
    /** Also deletes the file's directory. A missing file is not an error. */
    deleteFile(path: string): void;
    getUri(path: string): Promise<string>;
    getAvailableByteCount(): number;
    shareFile(path: string): Promise<void>;
}

export interface AudioServices {
    audioDriver: AudioDriver;
    audioSession: AudioSession;
    /** The player starts paused. */
    openMediaPlayer: (source: MediaSource, onEvent: (event: MediaPlayerEvent) => void) => MediaPlayer;
    takeFiles: TakeFiles;
}
