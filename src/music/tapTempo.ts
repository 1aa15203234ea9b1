import { MS_PER_MINUTE, normalizeBpm } from "@/music/tempo";

const MAX_INTERVAL_COUNT = 4;
const RESET_TIMEOUT_MS = 2000;

/** Returns the timestamps that count toward the tempo after a tap at timestampMs. */
export function appendTap(timestampsMs: readonly number[], timestampMs: number): number[] {
    const intervalMs = timestampMs - (timestampsMs.at(-1) ?? -Infinity);
    const isSameSeries = intervalMs > 0 && intervalMs <= RESET_TIMEOUT_MS;
    return isSameSeries ? [...timestampsMs.slice(-MAX_INTERVAL_COUNT), timestampMs] : [timestampMs];
}

/** Returns the tempo of the mean interval, or null before the second tap. */
export function getTappedBpm(timestampsMs: readonly number[]): number | null {
    const intervalCount = timestampsMs.length - 1;
    if (intervalCount < 1) {
        return null;
    }
    const meanIntervalMs = (timestampsMs[intervalCount] - timestampsMs[0]) / intervalCount;
    return normalizeBpm(MS_PER_MINUTE / meanIntervalMs);
}
