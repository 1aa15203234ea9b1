import { ObservableHint, type OpaqueObject, observable, observe } from "@legendapp/state";
import type { Href } from "expo-router";
import { formatKeyName } from "@/music/spelling";
import type { LockScreenState, SoundMetadata } from "@/services/audio/audioServices";
import { getServices } from "@/services/services";
import { media$, stopMedia } from "@/systems/playback/media";
import { playbackStatus$, stopSoundscape } from "@/systems/playback/transport";
import { getCoverAsset } from "@/systems/soundscape/covers";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import { recording$ } from "@/systems/takes/recording";
import { combineDisposers, type Disposer } from "@/utils/disposers";

export interface NowPlaying extends SoundMetadata {
    /** Pathname of the screen that controls the sound. The strip opens it, and hides while it shows. */
    href: Href;
    stop: () => void;
}

export const nowPlaying$ = observable<OpaqueObject<NowPlaying> | null>(null);

const toolkitSound$ = observable<OpaqueObject<NowPlaying> | null>(null);

/** Shows a continuous toolkit sound in the strip and on the lock screen. Pass null when it stops. */
export function registerToolkitSound(sound: NowPlaying | null): void {
    toolkitSound$.set(sound && ObservableHint.opaque(sound));
}

function getSoundscapeActivity(): string {
    if (playbackStatus$.get() === "paused") {
        return "Paused";
    }
    return recording$.isActive.get() ? "Recording" : "Soundscape";
}

/** Reads single fields, so that a slider move does not recompute its observers. */
function getSoundscapeSound(): NowPlaying | null {
    if (playbackStatus$.get() === "stopped") {
        return null;
    }
    const keyName = formatKeyName({ root: soundscape$.mix.root.get(), scale: soundscape$.mix.scale.get() });
    return {
        title: soundscape$.name.get(),
        subtitle: `${getSoundscapeActivity()} · ${keyName}`,
        artwork: getCoverAsset(soundscape$.coverId.get()),
        href: "/soundscape",
        stop: stopSoundscape,
    };
}

function getMediaSound(): NowPlaying | null {
    const item = media$.item.get();
    return item && media$.status.get() !== "failed" ? { ...item, stop: stopMedia } : null;
}

export function stopNowPlaying(): void {
    nowPlaying$.peek()?.stop();
}

/** The media player shows its own lock-screen controls. */
function getLockScreenState(): LockScreenState | null {
    const soundscapeSound = getSoundscapeSound();
    const sound = soundscapeSound ?? toolkitSound$.get();
    if (!sound) {
        return null;
    }
    const { title, subtitle, artwork } = sound;
    return { title, subtitle, artwork, isPlaying: !soundscapeSound || playbackStatus$.get() === "playing" };
}

/** Derives the strip and the lock screen from the same state, so they always agree. */
export function observeNowPlaying(): Disposer {
    return combineDisposers([
        observe(() => {
            const sound = getSoundscapeSound() ?? toolkitSound$.get() ?? getMediaSound();
            nowPlaying$.set(sound && ObservableHint.opaque(sound));
        }),
        observe(() => {
            void getServices().audioSession.setLockScreen(getLockScreenState());
        }),
    ]);
}
