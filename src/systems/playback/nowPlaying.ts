import { observable } from "@legendapp/state";
import type { ImageProps } from "expo-image";
import type { Href } from "expo-router";

export interface NowPlaying {
    title: string;
    subtitle: string;
    artwork: ImageProps["source"];
    /** Pathname of the screen that controls the sound. The strip opens it, and hides while it shows. */
    href: Href;
}

export const nowPlaying$ = observable<NowPlaying | null>(null);

export function stopNowPlaying(): void {
    nowPlaying$.set(null);
}
