import { formatClockTime, formatPastDate, getDayOffset } from "@/systems/time/formatTime";
import type { TimeSettings } from "@/systems/time/timeSettings";

/** "Today, 21:14", "Yesterday", "4 Jan", or "4 Jan 2026" for an old take. */
export function formatTakeDate(createdAt: number, now: number, settings: TimeSettings): string {
    return getDayOffset(createdAt, now, settings) === 0
        ? `Today, ${formatClockTime(createdAt, settings)}`
        : formatPastDate(createdAt, now, settings);
}
