import { type AudioEnvironment, TICK_INTERVAL_SEC } from "@/audio/graph/audioEnvironment";
import { SAMPLE_RATE } from "@/audio/sampleRate";

export const TICK_FRAME_COUNT = TICK_INTERVAL_SEC * SAMPLE_RATE;

/** Builds a graph on audio and returns the function to call on each tick. */
export type GraphBuilder = (audio: AudioEnvironment) => () => void;
