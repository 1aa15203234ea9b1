import type { BaseAudioContext, GainNode } from "react-native-audio-api";

/** Period of the tick that drives every sound source. */
export const TICK_INTERVAL_SEC = 0.25;

/** How far ahead a tick schedules notes. The next tick may be 0.5 s late before any note is. */
export const LOOK_AHEAD_SEC = 0.85;

/** A context with the GainNode class of the same implementation, since createGain() takes no channel options. */
export interface AudioEnvironment {
    context: BaseAudioContext;
    GainNode: typeof GainNode;
}

/**
 * Creates a gain with its own output buffer. The native engine processes other nodes in place, in their input's buffer,
 * so a node that feeds two others and the first node of each branch must be explicit gains.
 */
export function createExplicitGain(audio: AudioEnvironment, gain = 1, channelCount: 1 | 2 = 2): GainNode {
    return new audio.GainNode(audio.context, { gain, channelCount, channelCountMode: "explicit" });
}
