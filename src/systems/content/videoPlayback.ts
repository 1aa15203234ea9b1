import { observable } from "@legendapp/state";
import type { Video } from "@/api/generated";
import { getServices } from "@/services/services";
import { isOnline$ } from "@/systems/connection/connection";
import { openWebPage } from "@/systems/links/openLink";
import { stopOtherSound } from "@/systems/playback/media";
import { nowPlaying$ } from "@/systems/playback/nowPlaying";
import { combineDisposers, type Disposer } from "@/utils/disposers";
import { openRoute } from "@/utils/navigation";

/** The video or vault item whose player is mounted. A deep link leaves it unset, so nothing starts by itself. */
export const startedVideoId$ = observable<string | null>(null);

export type PlayableVideo = Pick<Video, "id" | "title" | "thumbnail" | "url" | "playback">;

/** Stops other sound, then mounts the video's player or, for a page URL, opens the page. */
export async function startVideo({ id, url, playback }: PlayableVideo): Promise<void> {
    if (!(await stopOtherSound())) {
        return;
    }
    if (playback === "inline") {
        startedVideoId$.set(id);
    } else {
        await openWebPage(url);
    }
}

export function endVideo(id: string): void {
    if (startedVideoId$.peek() === id) {
        startedVideoId$.set(null);
    }
}

/** Reports when a playing video must pause: another sound has started, or headphones were unplugged. */
export function subscribeToVideoInterruptions(onInterruption: () => void): Disposer {
    return combineDisposers([
        nowPlaying$.onChange(({ value: nowPlaying }) => nowPlaying && onInterruption()),
        // On Android, expo-video would keep playing through the speaker.
        getServices().audioSession.subscribe(({ type }) => type === "outputDisconnected" && onInterruption()),
    ]);
}

/** Offline it only opens the video's screen, which gives the reason. */
export async function openVideo(video: Video): Promise<void> {
    openRoute(`/videos/${video.id}`);
    if (isOnline$.peek()) {
        await startVideo(video);
    }
}
