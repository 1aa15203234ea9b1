import "./singleWorkerThread";
import { GainNode, OfflineAudioContext } from "node-web-audio-api";
import { type AudioEnvironment, TICK_INTERVAL_SEC } from "@/audio/graph/audioEnvironment";
import type { DecodedBank } from "@/audio/graph/decodedBank";
import { SAMPLE_RATE } from "@/audio/sampleRate";
import type { StereoBlock } from "@/audio/wav/wavFormat";
import { loadBank } from "./loadBank";
import { type GraphBuilder, TICK_FRAME_COUNT } from "./renderer";

/** Both libraries implement the Web Audio API, but their classes are nominally distinct types. */
function createEnvironment(context: OfflineAudioContext): AudioEnvironment {
    return { context, GainNode } as unknown as AudioEnvironment;
}

export function loadWebAudioBank(): Promise<DecodedBank> {
    return loadBank(createEnvironment(new OfflineAudioContext(1, 1, SAMPLE_RATE)).context);
}

/** node-web-audio-api prints a warning for `buffer = null`, which only the native engine needs. */
function ignoreNullBuffer(source: AudioBufferSourceNode): AudioBufferSourceNode {
    const prototype = Object.getPrototypeOf(source);
    return Object.defineProperty(source, "buffer", {
        get: () => Reflect.get(prototype, "buffer", source),
        set: (buffer: AudioBuffer | null) => buffer && Reflect.set(prototype, "buffer", buffer, source),
    });
}

/**
 * suspend() registers its time in a background task without acknowledgement, and panics if rendering starts first. An
 * empty render is queued behind that task.
 */
async function waitForPendingTask(): Promise<void> {
    await new OfflineAudioContext(1, 1, SAMPLE_RATE).startRendering();
}

/** Renders a graph on node-web-audio-api, pausing for each tick. */
export async function renderWebAudio(durationSec: number, buildGraph: GraphBuilder): Promise<StereoBlock> {
    const frameCount = Math.round(durationSec * SAMPLE_RATE);
    const tickCount = Math.ceil(frameCount / TICK_FRAME_COUNT);
    const context = new OfflineAudioContext(2, tickCount * TICK_FRAME_COUNT, SAMPLE_RATE);
    const createBufferSource = context.createBufferSource.bind(context);
    context.createBufferSource = () => ignoreNullBuffer(createBufferSource());

    const tick = buildGraph(createEnvironment(context));
    const ticks: Promise<void>[] = [];
    for (let tickIndex = 1; tickIndex < tickCount; tickIndex++) {
        const suspension = context.suspend(tickIndex * TICK_INTERVAL_SEC);
        ticks.push(suspension.then(tick).finally(() => context.resume()));
        await waitForPendingTask();
    }
    const [buffer] = await Promise.all([context.startRendering(), ...ticks]);

    const samples = { left: new Float32Array(frameCount), right: new Float32Array(frameCount) };
    buffer.copyFromChannel(samples.left, 0);
    buffer.copyFromChannel(samples.right, 1);
    return samples;
}
