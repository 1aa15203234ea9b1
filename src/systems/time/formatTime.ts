import { differenceInCalendarDays, format, parseISO } from "date-fns";
import type { TimeSettings } from "@/systems/time/timeSettings";
import { getLocalDate, getZonedTime, type Instant, type LocalDate } from "@/systems/time/zonedTime";

// Beyond this age, a date without its year could be taken for a recent one.
const MAX_AGE_DAYS_WITHOUT_YEAR = 300;

const DATE_PATTERNS = {
    weekday: { dayFirst: "EEEE", monthFirst: "EEEE" },
    shortWeekday: { dayFirst: "EEE", monthFirst: "EEE" },
    short: { dayFirst: "d MMM", monthFirst: "MMM d" },
    shortWithYear: { dayFirst: "d MMM yyyy", monthFirst: "MMM d, yyyy" },
    longWithYear: { dayFirst: "d MMMM yyyy", monthFirst: "MMMM d, yyyy" },
    longWithWeekday: { dayFirst: "EEEE d MMMM", monthFirst: "EEEE, MMMM d" },
    year: { dayFirst: "yyyy", monthFirst: "yyyy" },
    monthAndYear: { dayFirst: "MMMM yyyy", monthFirst: "MMMM yyyy" },
} as const;

type DateStyle = keyof typeof DATE_PATTERNS;

export function formatLocalDate(date: LocalDate, style: DateStyle, { isMonthFirst }: TimeSettings): string {
    return format(parseISO(date), DATE_PATTERNS[style][isMonthFirst ? "monthFirst" : "dayFirst"]);
}

export function formatDate(instant: Instant, style: DateStyle, settings: TimeSettings): string {
    return formatLocalDate(getLocalDate(instant, settings.timeZone), style, settings);
}

/** "18:30" or "6:30 PM". */
export function formatClockTime(instant: Instant, { timeZone, uses24HourClock }: TimeSettings): string {
    const { hour, minute } = getZonedTime(instant, timeZone);
    return format(new Date(2000, 0, 1, hour, minute), uses24HourClock ? "HH:mm" : "h:mm\u00a0a");
}

/** 0 for today, 1 for tomorrow and -1 for yesterday, in the display time zone. */
export function getDayOffset(instant: Instant, now: Instant, { timeZone }: TimeSettings): number {
    return differenceInCalendarDays(parseISO(getLocalDate(instant, timeZone)), parseISO(getLocalDate(now, timeZone)));
}

export function needsYear(instant: Instant, now: Instant, settings: TimeSettings): boolean {
    return getDayOffset(instant, now, settings) < -MAX_AGE_DAYS_WITHOUT_YEAR;
}

/** "Yesterday", "4 Jan", or "4 Jan 2026" for an old date. */
export function formatPastDate(instant: Instant, now: Instant, settings: TimeSettings): string {
    if (getDayOffset(instant, now, settings) === -1) {
        return "Yesterday";
    }
    return formatDate(instant, needsYear(instant, now, settings) ? "shortWithYear" : "short", settings);
}

/** "today, 18:30", "tomorrow, 18:30", "Thursday, 18:30" within six days, and otherwise "Thursday 28 January, 18:30". */
export function formatUpcomingTime(instant: Instant, now: Instant, settings: TimeSettings): string {
    const dayOffset = getDayOffset(instant, now, settings);
    const style = dayOffset >= 0 && dayOffset < 7 ? "weekday" : "longWithWeekday";
    const dayText = ["today", "tomorrow"][dayOffset] ?? formatDate(instant, style, settings);
    return `${dayText}, ${formatClockTime(instant, settings)}`;
}

/** "New York" for America/New_York. */
export function formatTimeZoneCity(timeZone: string): string {
    return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

/** "GMT+1" or "GMT−3:30": the offset that timeZone has at instant. */
export function formatUtcOffset(timeZone: string, instant: Instant): string {
    const { utcOffsetMinutes } = getZonedTime(instant, timeZone);
    if (utcOffsetMinutes === 0) {
        return "GMT";
    }
    const hours = Math.floor(Math.abs(utcOffsetMinutes) / 60);
    const minutes = Math.abs(utcOffsetMinutes) % 60;
    return `GMT${utcOffsetMinutes > 0 ? "+" : "−"}${hours}${minutes > 0 ? `:${minutes}` : ""}`;
}

/** "Berlin (GMT+1)". */
export function formatTimeZone(timeZone: string, instant: Instant): string {
    return `${formatTimeZoneCity(timeZone)} (${formatUtcOffset(timeZone, instant)})`;
}
