import { observable } from "@legendapp/state";
import { createToolkitEngine, type ToolkitEngine, type ToolkitSounds } from "@/audio/toolkit/toolkitEngine";
import type { AudioConnection } from "@/systems/audio/audioConnection";
import { acquireAudio, releaseAudio, type SoundSource } from "@/systems/audio/audioRuntime";
import { createRecord } from "@/utils/createRecord";

export const CONTINUOUS_SOUND_IDS = ["metronome", "progression", "drone", "tone"] as const;

export type ContinuousSoundId = (typeof CONTINUOUS_SOUND_IDS)[number];

type SoundCommand = (sounds: ToolkitSounds) => void;

export const isSoundOn$ = observable(createRecord(CONTINUOUS_SOUND_IDS, () => false));

/** Fractional index of the progression's sounding chord, updated on each tick. */
export const progressionPosition$ = observable(0);

const enginesByConnection = new WeakMap<AudioConnection, ToolkitEngine>();
const pendingCommands: SoundCommand[] = [];
let runningEngine: ToolkitEngine | null = null;

const toolkitSource: SoundSource = {
    onRunning(connection) {
        runningEngine = enginesByConnection.get(connection) ?? createToolkitEngine(connection);
        enginesByConnection.set(connection, runningEngine);
        runningEngine.connect();
        for (const command of pendingCommands.splice(0)) {
            command(runningEngine.sounds);
        }
    },

    onTick() {
        runningEngine?.tick();
        if (runningEngine?.isActive()) {
            progressionPosition$.set(runningEngine.sounds.progression.getPosition());
        } else {
            releaseToolkitAudio();
        }
    },

    // Unlike the soundscape, a click or a test tone would be startling after a call, so no tool resumes.
    onPause: releaseToolkitAudio,
    onStop: releaseToolkitAudio,
};

function releaseToolkitAudio(): void {
    runningEngine?.disconnect();
    runningEngine = null;
    pendingCommands.length = 0;
    stopContinuousSounds();
    releaseAudio(toolkitSource);
}

export function stopContinuousSounds(): void {
    isSoundOn$.set(createRecord(CONTINUOUS_SOUND_IDS, () => false));
}

/** Runs command at once if audio is running. Otherwise it starts audio and runs the commands in order afterwards. */
export function runSoundCommand(command: SoundCommand): void {
    if (runningEngine) {
        command(runningEngine.sounds);
    } else {
        pendingCommands.push(command);
        acquireAudio(toolkitSource);
    }
}

/** Runs a command that only ends sound, and therefore does not start audio if the toolkit is silent already. */
export function runReleaseCommand(command: SoundCommand): void {
    if (runningEngine || pendingCommands.length > 0) {
        runSoundCommand(command);
    }
}

export function fadeOutSound(soundId: keyof ToolkitSounds): void {
    runReleaseCommand((sounds) => sounds[soundId].stop());
}

/** Reads the audio clock, because a tick is longer than a fast beat. */
export function getMetronomeBeatIndex(): number | null {
    return runningEngine?.sounds.metronome.getBeatIndex() ?? null;
}
