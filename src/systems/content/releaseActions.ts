import type { Release } from "@/api/generated";
import { getServices } from "@/services/services";
import { content$ } from "@/systems/content/content";
import { getProjectName, joinDetails } from "@/systems/content/descriptions";
import { getImageUri } from "@/systems/content/imageCache";
import { resolveMediaUrl } from "@/systems/content/mediaUrl";
import { getMediaStatus, pauseMedia, playMedia, resumeMedia } from "@/systems/playback/media";

function playPreviews(release: Release, firstTrackIndex: number): void {
    void playMedia(
        release.tracks.slice(firstTrackIndex).map(({ id, title, previewUrl }) => ({
            id,
            title,
            subtitle: joinDetails("Preview", release.title),
            uri: resolveMediaUrl(previewUrl),
            artwork: getImageUri(release.cover),
            href: `/releases/${release.id}`,
        })),
    );
}

/** True while the preview plays or loads. Reactive inside useValue. */
export function isPreviewActive(trackId: string): boolean {
    const status = getMediaStatus(trackId);
    return status === "playing" || status === "loading";
}

/** Pauses or resumes the track's preview, or starts it and advances through the rest of the release. */
export function toggleTrackPreview(release: Release, trackIndex: number): void {
    const trackId = release.tracks[trackIndex].id;
    if (isPreviewActive(trackId)) {
        pauseMedia();
    } else if (getMediaStatus(trackId) === "paused") {
        resumeMedia();
    } else {
        playPreviews(release, trackIndex);
    }
}

/** Pauses or resumes the release's current preview, or starts with its first track. */
export function toggleReleasePreview(release: Release): void {
    const currentIndex = release.tracks.findIndex(({ id }) => getMediaStatus(id) !== "stopped");
    toggleTrackPreview(release, Math.max(0, currentIndex));
}

export function shareRelease(release: Release): Promise<unknown> {
    const projectName = getProjectName(release, content$.peek().settings) ?? "Slowlight";
    const url = release.links[0]?.url ?? `slowlight://releases/${release.id}`;
    return getServices().shareText(`${release.title} by ${projectName}\n${url}`);
}
