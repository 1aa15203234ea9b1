import type { AppSettings, Product, Release, StoryEntry, Track, VaultItem, Video } from "@/api/generated";
import { formatByteCount, formatCount } from "@/utils/format";

export const VAULT_TYPE_LABELS: Record<VaultItem["type"], string> = {
    tutorial: "Tutorial",
    samples: "Sample pack",
    preset: "Preset",
    guide: "Guide",
};

export const STORY_TYPE_LABELS: Record<StoryEntry["type"], string> = {
    timeline: "Timeline",
    interview: "Interview",
    press: "Press",
    essay: "Essay",
};

const VIDEO_TYPE_LABELS: Record<Video["type"], string> = {
    tutorial: "Tutorial",
    walkthrough: "Walkthrough",
    liveset: "Live set",
};

/** Joins the details that are present with middle dots. */
export function joinDetails(...details: (string | number | null | undefined)[]): string {
    return details.filter(Boolean).join(" · ");
}

function formatMinutes(durationSec: number): string {
    return `${Math.max(1, Math.round(durationSec / 60))}\u00a0min`;
}

export function getProjectName(release: Release, settings: AppSettings | undefined): string | undefined {
    return settings?.projects.find(({ id }) => id === release.project)?.name;
}

export function describeRelease(release: Release, settings: AppSettings | undefined): string {
    return joinDetails(getProjectName(release, settings), release.year);
}

/** "8 tracks · 61 min", or nothing for a release without tracks. */
export function describeTracks(tracks: Track[]): string {
    const durationSec = tracks.reduce((sum, track) => sum + track.durationSec, 0);
    return tracks.length > 0 ? joinDetails(formatCount(tracks.length, "track"), formatMinutes(durationSec)) : "";
}

export function describeVaultItem({ type, file }: VaultItem): string {
    return file ? joinDetails(VAULT_TYPE_LABELS[type], formatByteCount(file.sizeBytes)) : "Soundscape preset";
}

export function describeVideo({ type, durationSec }: Video): string {
    return joinDetails(VIDEO_TYPE_LABELS[type], durationSec && formatMinutes(durationSec));
}

export function describeProduct({ tagline, platforms }: Product): string {
    return joinDetails(tagline, platforms.join(", "));
}

export function describeStoryEntry({ type, sourceName, date }: StoryEntry): string {
    return joinDetails(STORY_TYPE_LABELS[type], sourceName, date.slice(0, 4));
}
