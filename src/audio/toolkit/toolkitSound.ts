import type { GainNode } from "react-native-audio-api";
import type { AudioEnvironment } from "@/audio/graph/audioEnvironment";
import type { DecodedBank } from "@/audio/graph/decodedBank";

export interface ToolkitSoundOptions {
    audio: AudioEnvironment;
    bank: DecodedBank;
    /** An explicit stereo gain. */
    output: GainNode;
}

export interface ToolkitSound {
    /** Fades out, by default at the sound's own pace. Keep calling tick() until isActive() returns false. */
    stop(fadeSec?: number): void;
    /** Call every TICK_INTERVAL_SEC. No sound has a timer of its own. */
    tick(): void;
    /** False once the sound has ended and its nodes are freed. */
    isActive(): boolean;
}

/** A sound that lasts until it is stopped. */
export interface ContinuousSound<Settings> extends ToolkitSound {
    /** Starts the sound, or changes it without a gap. The context must be running. */
    play(settings: Settings): void;
}
