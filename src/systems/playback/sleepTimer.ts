import { observable } from "@legendapp/state";
import type { SoundscapeEngine } from "@/audio/soundscape/engine";
import { runInForeground } from "@/systems/playback/foreground";
import {
    getSoundscapePlayer,
    playbackStatus$,
    stopSoundscape,
    subscribeToPlayedTime,
} from "@/systems/playback/transport";
import { endRecording } from "@/systems/takes/recording";
import { combineDisposers, type Disposer } from "@/utils/disposers";

const FADE_OUT_SEC = 30;

interface SleepTimer {
    /** null while the timer is off. */
    minutes: number | null;
    /** Whole seconds, updated in the foreground only. */
    remainingSec: number;
}

export const sleepTimer$ = observable<SleepTimer>({ minutes: null, remainingSec: 0 });

let remainingSec = 0;
let fadingEngine: SoundscapeEngine | undefined;

function publishRemainingTime(): void {
    sleepTimer$.remainingSec.set(Math.ceil(remainingSec));
}

/** null turns the timer off. A timer that is set while stopped counts from the next Play. */
export function setSleepTimer(minutes: number | null): void {
    fadingEngine?.cancelFadeOut();
    fadingEngine = undefined;
    remainingSec = (minutes ?? 0) * 60;
    sleepTimer$.set({ minutes, remainingSec });
}

function advanceSleepTimer(elapsedSec: number): void {
    if (sleepTimer$.minutes.peek() === null) {
        return;
    }
    remainingSec -= elapsedSec;
    if (remainingSec <= 0) {
        endRecording("sleepTimer");
        stopSoundscape();
        return;
    }
    const engine = getSoundscapePlayer()?.engine;
    if (remainingSec <= FADE_OUT_SEC && fadingEngine !== engine) {
        fadingEngine = engine;
        engine?.fadeOut(remainingSec);
    }
    runInForeground(publishRemainingTime);
}

export function runSleepTimer(): Disposer {
    return combineDisposers([
        subscribeToPlayedTime(advanceSleepTimer),
        playbackStatus$.onChange(({ value: status }) => {
            if (status === "stopped") {
                setSleepTimer(null);
            }
        }),
        () => setSleepTimer(null),
    ]);
}
