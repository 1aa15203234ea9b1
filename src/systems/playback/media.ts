import { observable } from "@legendapp/state";
import type { Href } from "expo-router";
import type { MediaPlayer, MediaPlayerEvent, MediaSource } from "@/services/audio/audioServices";
import { getServices } from "@/services/services";
import { audioStatus$, stopAllSources } from "@/systems/audio/audioRuntime";
import { isInForeground$ } from "@/systems/connection/connection";
import { requestConfirmation } from "@/systems/overlays/confirmation";
import { presentToast } from "@/systems/overlays/toast";
import { recording$ } from "@/systems/takes/recording";
import { combineDisposers, type Disposer } from "@/utils/disposers";

/** A take or a track preview. */
interface MediaItem extends MediaSource {
    id: string;
    /** The screen that the now-playing strip opens. */
    href: Href;
}

type MediaStatus = "stopped" | "loading" | "playing" | "paused" | "failed";

interface MediaState {
    /** null while stopped. */
    item: MediaItem | null;
    status: MediaStatus;
    positionSec: number;
    /** 0 until the item plays. */
    durationSec: number;
}

export const media$ = observable<MediaState>({ item: null, status: "stopped", positionSec: 0, durationSec: 0 });

let player: MediaPlayer | null = null;
let upcomingItems: MediaItem[] = [];

/** Tracks media$, so a row that calls it in useValue renders only when its own status changes. */
export function getMediaStatus(itemId: string): MediaStatus {
    return media$.item.id.get() === itemId ? media$.status.get() : "stopped";
}

function releasePlayer(): void {
    player?.release();
    player = null;
}

export function stopMedia(): void {
    releasePlayer();
    media$.set({ item: null, status: "stopped", positionSec: 0, durationSec: 0 });
}

function playNextItem(): void {
    const item = upcomingItems.shift();
    if (item) {
        media$.set({ item, status: "loading", positionSec: 0, durationSec: 0 });
        player?.replaceSource(item);
    } else {
        stopMedia();
    }
}

function handlePlayerEvent(event: MediaPlayerEvent): void {
    // A loading player still reports the pause and the position of its previous item.
    const isLoading = media$.status.peek() === "loading";
    switch (event.type) {
        case "playing":
            media$.status.set("playing");
            break;
        case "paused":
            if (!isLoading) {
                media$.status.set("paused");
            }
            break;
        case "progress":
            if (!isLoading && isInForeground$.peek()) {
                media$.assign({ positionSec: event.positionSec, durationSec: event.durationSec });
            }
            break;
        case "ended":
            playNextItem();
            break;
        case "failed":
            releasePlayer();
            media$.status.set("failed");
            presentToast({ tone: "error", message: `Couldn’t play “${media$.item.title.peek()}”. Try again.` });
            break;
    }
}

/**
 * Call before a video, a preview, a take or a call. It asks first if a take is recording, and resolves to false if the
 * user declines. It resolves after the audio session has ended, because expo-video configures its own.
 */
export async function stopOtherSound(): Promise<boolean> {
    const isAllowed =
        !recording$.isActive.peek() ||
        (await requestConfirmation({
            title: "Stop recording?",
            message: "This stops the soundscape. What you have recorded so far is saved in Takes.",
            confirmLabel: "Stop and continue",
            cancelLabel: "Keep recording",
        }));
    if (isAllowed) {
        stopMedia();
        await stopAllSources();
    }
    return isAllowed;
}

/** Plays items in order, the first one from positionSec. */
export async function playMedia([item, ...nextItems]: readonly MediaItem[], positionSec = 0): Promise<void> {
    // A sound that starts while the session is ending is the later request, so it wins.
    if (!item || !(await stopOtherSound()) || audioStatus$.peek() !== "idle") {
        return;
    }
    releasePlayer();
    upcomingItems = nextItems;
    media$.set({ item, status: "loading", positionSec, durationSec: 0 });
    player = getServices().openMediaPlayer(item, handlePlayerEvent);
    player.seek(positionSec);
    player.play();
}

export function pauseMedia(): void {
    if (player) {
        player.pause();
        media$.status.set("paused");
    }
}

export function resumeMedia(): void {
    if (player) {
        player.play();
        media$.status.set("playing");
    }
}

export function seekMedia(positionSec: number): void {
    if (player) {
        player.seek(positionSec);
        media$.positionSec.set(positionSec);
    }
}

export function observeMediaInterruptions(): Disposer {
    return combineDisposers([
        audioStatus$.onChange(({ value: status }) => {
            if (status === "active") {
                stopMedia();
            }
        }),
        // expo-video pauses for a call by itself, but not for an unplug on Android.
        getServices().audioSession.subscribe((event) => {
            if (event.type === "outputDisconnected") {
                pauseMedia();
            }
        }),
    ]);
}
