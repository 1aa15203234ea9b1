import { MIN_RAMP_SEC } from "@/audio/graph/paramRamp";
import { createDrone, type Drone } from "@/audio/toolkit/drone";
import { createKeyboard, type Keyboard } from "@/audio/toolkit/keyboard";
import { createMetronome, type Metronome } from "@/audio/toolkit/metronome";
import { createProgressionPlayer, type ProgressionPlayer } from "@/audio/toolkit/progressionPlayer";
import { createTestTone, type TestTone } from "@/audio/toolkit/testTone";
import { createToolkitMixer, REVERB_DECAY_SEC } from "@/audio/toolkit/toolkitMixer";
import type { ToolkitSoundOptions } from "@/audio/toolkit/toolkitSound";

export interface ToolkitSounds {
    metronome: Metronome;
    tone: TestTone;
    keyboard: Keyboard;
    progression: ProgressionPlayer;
    drone: Drone;
}

export interface ToolkitEngine {
    sounds: ToolkitSounds;
    /** Call before starting a sound. The context must be running. */
    connect(): void;
    /** Cuts off whatever still sounds. The native engine spends no CPU on a disconnected graph. */
    disconnect(): void;
    tick(): void;
    /** False once every sound and the reverb's tail have ended. */
    isActive(): boolean;
}

/** Create one engine per context, while the context is running. */
export function createToolkitEngine({ audio, bank, output }: ToolkitSoundOptions): ToolkitEngine {
    const mixer = createToolkitMixer(audio);
    const dryOptions = { audio, output: mixer.dryInput };
    const reverberantOptions = { audio, bank, output: mixer.reverberantInput };
    const sounds = {
        metronome: createMetronome(dryOptions),
        tone: createTestTone(dryOptions),
        keyboard: createKeyboard(reverberantOptions),
        progression: createProgressionPlayer(reverberantOptions),
        drone: createDrone(reverberantOptions),
    };
    const soundList = Object.values(sounds);
    const hasActiveSound = (): boolean => soundList.some((sound) => sound.isActive());
    let tailEndTime = 0;
    const isActive = (): boolean => hasActiveSound() || audio.context.currentTime < tailEndTime;

    return {
        sounds,
        isActive,

        connect() {
            mixer.unmuteReverb();
            mixer.output.connect(output);
        },

        disconnect() {
            if (isActive()) {
                mixer.muteReverb();
            }
            for (const sound of soundList) {
                sound.stop(MIN_RAMP_SEC);
            }
            mixer.output.disconnect();
        },

        tick() {
            for (const sound of soundList) {
                sound.tick();
            }
            if (hasActiveSound()) {
                tailEndTime = audio.context.currentTime + REVERB_DECAY_SEC;
            }
        },
    };
}
