import { formatClockTime, formatDate, getDayOffset } from "@/systems/time/formatTime";
import type { TimeSettings } from "@/systems/time/timeSettings";

const MAX_AGE_DAYS_WITHOUT_YEAR = 300;

/** "Today, 21:14", "Yesterday", "4 Jan", or "4 Jan 2026" for an old take. */
export function formatTakeDate(createdAt: number, now: number, settings: TimeSettings): string {
    const ageDays = getDayOffset(now, createdAt, settings);
    if (ageDays === 0) {
        return `Today, ${formatClockTime(createdAt, settings)}`;
    }
    if (ageDays === 1) {
        return "Yesterday";
    }
    return formatDate(createdAt, ageDays > MAX_AGE_DAYS_WITHOUT_YEAR ? "shortWithYear" : "short", settings);
}
