import { formatClockTime, formatDate, getDayOffset } from "@/systems/time/formatTime";
import type { TimeSettings } from "@/systems/time/timeSettings";
import type { Instant } from "@/systems/time/zonedTime";

// Beyond this age, a date without its year could be taken for a recent one.
const MAX_AGE_DAYS_WITHOUT_YEAR = 300;

/** "08:00" today, then "Yesterday", "Thu", "2 Jan" and "2 Jan 2025". */
export function formatListTimestamp(instant: Instant, now: Instant, settings: TimeSettings): string {
    const ageDays = -getDayOffset(instant, now, settings);
    if (ageDays <= 0) {
        return formatClockTime(instant, settings);
    }
    if (ageDays === 1) {
        return "Yesterday";
    }
    if (ageDays < 7) {
        return formatDate(instant, "shortWeekday", settings);
    }
    return formatDate(instant, ageDays > MAX_AGE_DAYS_WITHOUT_YEAR ? "shortWithYear" : "short", settings);
}

export function describeCacheAge(syncTimeMs: number | null, now: Instant, settings: TimeSettings): string {
    if (syncTimeMs === null) {
        return "Showing what was saved";
    }
    return getDayOffset(syncTimeMs, now, settings) === 0
        ? `Showing what was saved at ${formatClockTime(syncTimeMs, settings)}`
        : `Showing what was saved on ${formatDate(syncTimeMs, "short", settings)}`;
}
