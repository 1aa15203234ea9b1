import { observable } from "@legendapp/state";
import { createSoundscapeEngine, type SoundscapeEngine } from "@/audio/soundscape/engine";
import type { Mix } from "@/audio/soundscape/mix";
import type { AudioConnection } from "@/systems/audio/audioConnection";
import { acquireAudio, releaseAudio, type SoundSource } from "@/systems/audio/audioRuntime";
import { runInForeground } from "@/systems/playback/foreground";
import { liveValues$, publishNote } from "@/systems/playback/liveFeed";
import { referenceHz$ } from "@/systems/settings/tuning";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import { combineDisposers, type Disposer } from "@/utils/disposers";

/** AudioParam drops events beyond 64, so slider writes are throttled to 30 Hz. The next tick applies the last one. */
const MIN_MIX_UPDATE_INTERVAL_SEC = 1 / 30;

type PlaybackStatus = "stopped" | "starting" | "playing" | "paused";

interface Player {
    connection: AudioConnection;
    engine: SoundscapeEngine;
    /** Times on the connection's audio clock. */
    lastTickTime: number;
    lastMixUpdateTime: number;
    hasPendingMix: boolean;
}

export const playbackStatus$ = observable<PlaybackStatus>("stopped");

const tickListeners = new Set<(elapsedSec: number) => void>();
let player: Player | null = null;

/** The engine compares each mix with the previous one, and Legend State mutates its own in place. */
function copyMix(): Mix {
    return structuredClone(soundscape$.mix.peek());
}

function createPlayer(connection: AudioConnection): Player {
    const { audio, bank, output } = connection;
    const engine = createSoundscapeEngine({
        audio,
        bank,
        output,
        seed: Date.now(),
        mix: copyMix(),
        referenceHz: referenceHz$.peek(),
        onNote: (note) => publishNote(note, audio.context.currentTime),
    });
    return { connection, engine, lastTickTime: 0, lastMixUpdateTime: 0, hasPendingMix: false };
}

function publishLiveValues(): void {
    liveValues$.set(player && playbackStatus$.peek() !== "stopped" ? player.engine.getLiveValues() : null);
}

function applyPendingMix(target: Player): void {
    if (target.hasPendingMix) {
        target.hasPendingMix = false;
        target.lastMixUpdateTime = target.connection.audio.context.currentTime;
        target.engine.setMix(copyMix());
    }
}

function handleMixChange(): void {
    if (!player) {
        return;
    }
    player.hasPendingMix = true;
    if (player.connection.audio.context.currentTime - player.lastMixUpdateTime >= MIN_MIX_UPDATE_INTERVAL_SEC) {
        applyPendingMix(player);
    }
}

const soundscapeSource: SoundSource = {
    onRunning(connection) {
        if (player?.connection !== connection) {
            player = createPlayer(connection);
        }
        player.lastTickTime = connection.audio.context.currentTime;
        applyPendingMix(player);
        player.engine.start();
        playbackStatus$.set("playing");
        runInForeground(publishLiveValues);
    },

    onTick() {
        if (!player?.engine.isActive()) {
            releaseAudio(soundscapeSource);
            return;
        }
        const elapsedSec = player.connection.audio.context.currentTime - player.lastTickTime;
        player.lastTickTime += elapsedSec;
        applyPendingMix(player);
        player.engine.tick();
        if (playbackStatus$.peek() === "playing") {
            runInForeground(publishLiveValues);
            for (const listener of tickListeners) {
                listener(elapsedSec);
            }
        }
    },

    onPause() {
        if (playbackStatus$.peek() === "stopped") {
            releaseAudio(soundscapeSource);
        } else {
            playbackStatus$.set("paused");
        }
    },

    onStop: stopSoundscape,
};

/** Starts a new piece, or resumes a paused one. */
export function playSoundscape(): void {
    const status = playbackStatus$.peek();
    if (status === "stopped") {
        // The previous piece may still be fading out, and only a newly acquired source gets onRunning.
        releaseAudio(soundscapeSource);
    }
    if (status !== "playing") {
        playbackStatus$.set("starting");
        acquireAudio(soundscapeSource);
    }
}

export function stopSoundscape(): void {
    const status = playbackStatus$.peek();
    player?.engine.stop();
    playbackStatus$.set("stopped");
    runInForeground(publishLiveValues);
    // An audible piece fades out first, and onTick releases it afterwards.
    if (status === "starting" || status === "paused") {
        releaseAudio(soundscapeSource);
    }
}

export function toggleSoundscape(): void {
    const status = playbackStatus$.peek();
    if (status === "starting" || status === "playing") {
        stopSoundscape();
    } else {
        playSoundscape();
    }
}

/** Returns null before the first start. Both fields are replaced when the context is recreated. */
export function getSoundscapePlayer(): Pick<Player, "connection" | "engine"> | null {
    return player;
}

/** listener receives the audio time played since its last call, so it never counts a pause. */
export function subscribeToPlayedTime(listener: (elapsedSec: number) => void): Disposer {
    tickListeners.add(listener);
    return () => tickListeners.delete(listener);
}

export function observeSoundscapeSettings(): Disposer {
    return combineDisposers([
        soundscape$.mix.onChange(handleMixChange),
        referenceHz$.onChange(({ value }) => player?.engine.setReferenceHz(value)),
    ]);
}
