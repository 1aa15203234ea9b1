import { observable } from "@legendapp/state";
import type { DecodedBank } from "@/audio/graph/decodedBank";
import type { AudioStream } from "@/services/audio/audioServices";
import { getServices } from "@/services/services";
import { type AudioConnection, createAudioConnection } from "@/systems/audio/audioConnection";
import { audioSettings$ } from "@/systems/audio/audioSettings";
import { loadSoundBank, unloadSoundBank } from "@/systems/audio/soundBank";
import { presentToast } from "@/systems/overlays/toast";
import { createTaskQueue } from "@/utils/taskQueue";

export interface SoundSource {
    /** The context runs: after acquireAudio, and again after a pause. */
    onRunning(connection: AudioConnection): void;
    /** Called every TICK_INTERVAL_SEC after onRunning. */
    onTick(): void;
    /** The output is muted and the context is about to suspend. A source that should not resume releases itself. */
    onPause(): void;
    /** The runtime has muted and released the source, after a failed start or stopAllSources. */
    onStop(): void;
}

type AudioStatus = "idle" | "active" | "paused";

/** The requested state. The context and the audio session follow it asynchronously. */
export const audioStatus$ = observable<AudioStatus>("idle");

const acquiredSources = new Set<SoundSource>();
const runningSources = new Set<SoundSource>();
const connections = new Map<SoundSource, AudioConnection>();
const enqueueTransition = createTaskQueue();

let stream: AudioStream | null = null;
/** Set from the end of a start until a pause or a suspension begins. */
let runningState: { stream: AudioStream; bank: DecodedBank } | null = null;
let isSessionActive = false;

function tickSources(): void {
    for (const source of runningSources) {
        source.onTick();
    }
}

function startWaitingSources(): void {
    for (const source of acquiredSources) {
        if (runningState && !runningSources.has(source)) {
            const connection = connections.get(source) ?? createAudioConnection(runningState.stream, runningState.bank);
            connections.set(source, connection);
            runningSources.add(source);
            connection.unmute();
            source.onRunning(connection);
        }
    }
}

async function closeStream(): Promise<void> {
    const closingStream = stream;
    stream = null;
    runningState = null;
    runningSources.clear();
    connections.clear();
    await closingStream?.close();
}

async function resumeStream(): Promise<AudioStream> {
    const { audioDriver } = getServices();
    stream ??= audioDriver.openStream(tickSources);
    try {
        await stream.resume();
    } catch {
        // Android closes a context's stream after a device error, and only a new context opens another.
        await closeStream();
        stream = audioDriver.openStream(tickSources);
        await stream.resume();
    }
    return stream;
}

/** The stream starts before decoding ends, because iOS refuses to start one once the phone is locked. */
async function startOutput(): Promise<void> {
    const bankPromise = loadSoundBank();
    isSessionActive = true;
    await getServices().audioSession.activate({ mixesWithOtherApps: audioSettings$.playsUnderOtherApps.peek() });
    const startedState = { stream: await resumeStream(), bank: await bankPromise };
    if (audioStatus$.peek() === "active") {
        runningState = startedState;
        startWaitingSources();
    }
}

/** A paused runtime keeps its session, so that it learns when the interruption ends. */
async function suspendOutput(): Promise<void> {
    runningState = null;
    await stream?.suspend();
    if (audioStatus$.peek() === "idle" && isSessionActive) {
        isSessionActive = false;
        await getServices().audioSession.deactivate();
    }
}

function handleStartFailure(error: unknown): void {
    console.warn("Audio output failed to start", error);
    if (acquiredSources.size > 0) {
        void stopAllSources();
        presentToast({ tone: "error", message: "Couldn’t start the sound. End any call and try again." });
    }
}

/** Transitions run one at a time and each reads the latest status, so any order of taps ends in the last one's state. */
export function applyAudioStatus(): Promise<void> {
    return enqueueTransition(() =>
        audioStatus$.peek() === "active"
            ? startOutput().catch(handleStartFailure)
            : suspendOutput().catch((error: unknown) => console.warn("Audio output failed to suspend", error)),
    );
}

function setAudioStatus(status: AudioStatus): Promise<void> {
    audioStatus$.set(status);
    return applyAudioStatus();
}

function stopSource(source: SoundSource): void {
    connections.get(source)?.mute();
    releaseAudio(source);
    source.onStop();
}

/** Calls source.onRunning synchronously if the context already runs. Acquiring a paused source resumes it. */
export function acquireAudio(source: SoundSource): void {
    if (audioStatus$.peek() === "paused" && !acquiredSources.has(source)) {
        // All sources share one clock, so resuming it for this source would also resume the paused ones.
        void stopAllSources();
    }
    acquiredSources.add(source);
    if (audioStatus$.peek() !== "active") {
        void setAudioStatus("active");
    }
    startWaitingSources();
}

/** Call once the source is silent. Releasing the last source suspends the context and ends the audio session. */
export function releaseAudio(source: SoundSource): void {
    runningSources.delete(source);
    if (acquiredSources.delete(source) && acquiredSources.size === 0) {
        void setAudioStatus("idle");
    }
}

export function pauseAudio(): void {
    if (audioStatus$.peek() !== "active") {
        return;
    }
    runningState = null;
    runningSources.clear();
    void setAudioStatus("paused");
    for (const source of acquiredSources) {
        connections.get(source)?.mute();
        source.onPause();
    }
}

export function resumeAudio(): void {
    if (audioStatus$.peek() === "paused") {
        void setAudioStatus("active");
    }
}

/** Stops without a fade, and resolves once the audio session has ended. */
export function stopAllSources(): Promise<void> {
    for (const source of acquiredSources) {
        stopSource(source);
    }
    return applyAudioStatus();
}

/** Frees the context and the decoded bank. */
export function closeAudio(): Promise<void> {
    void stopAllSources();
    unloadSoundBank();
    return enqueueTransition(closeStream);
}
