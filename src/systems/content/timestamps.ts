import { formatClockTime, formatDate, formatPastDate, getDayOffset } from "@/systems/time/formatTime";
import type { TimeSettings } from "@/systems/time/timeSettings";
import type { Instant } from "@/systems/time/zonedTime";

/** "08:00" today, then "Yesterday", "Thu", "2 Jan" and "2 Jan 2025". */
export function formatListTimestamp(instant: Instant, now: Instant, settings: TimeSettings): string {
    const ageDays = -getDayOffset(instant, now, settings);
    if (ageDays <= 0) {
        return formatClockTime(instant, settings);
    }
    if (ageDays > 1 && ageDays < 7) {
        return formatDate(instant, "shortWeekday", settings);
    }
    return formatPastDate(instant, now, settings);
}

export function describeCacheAge(syncTimeMs: number | null, now: Instant, settings: TimeSettings): string {
    if (syncTimeMs === null) {
        return "Showing what was saved";
    }
    return getDayOffset(syncTimeMs, now, settings) === 0
        ? `Showing what was saved at ${formatClockTime(syncTimeMs, settings)}`
        : `Showing what was saved on ${formatDate(syncTimeMs, "short", settings)}`;
}
