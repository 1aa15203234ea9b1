/** A point in time: an ISO 8601 string with an offset, or milliseconds since the epoch. */
export type Instant = string | number;

/** A calendar date without a time zone, as yyyy-MM-dd. It sorts chronologically. */
export type LocalDate = string;

interface ZonedTime {
    date: LocalDate;
    hour: number;
    minute: number;
    utcOffsetMinutes: number;
}

// Constructing a formatter takes milliseconds on Hermes.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
    const formatter =
        formattersByTimeZone.get(timeZone) ??
        new Intl.DateTimeFormat("en-US", {
            timeZone,
            year: "numeric",
            month: "2-digit",
            day: "2-digit",
            hour: "2-digit",
            minute: "2-digit",
            hour12: false,
        });
    formattersByTimeZone.set(timeZone, formatter);
    return formatter;
}

/** False for a zone that is newer than the device's time zone database. */
export function isTimeZoneSupported(timeZone: string): boolean {
    try {
        getFormatter(timeZone);
        return true;
    } catch {
        return false;
    }
}

/** Uses only numeric Intl fields, because the time zone package of date-fns needs polyfills on Hermes. */
export function getZonedTime(instant: Instant, timeZone: string): ZonedTime {
    const timeMs = new Date(instant).getTime();
    const [month, day, year, hourText, minuteText] = getFormatter(timeZone).format(timeMs).split(/\D+/);
    const date = `${year}-${month}-${day}`;
    // With hour12 set to false, some engines write midnight as 24.
    const hour = Number(hourText) % 24;
    const minute = Number(minuteText);
    const utcOffsetMinutes = Date.parse(date) / 60_000 + hour * 60 + minute - Math.floor(timeMs / 60_000);
    return { date, hour, minute, utcOffsetMinutes };
}

export function getLocalDate(instant: Instant, timeZone: string): LocalDate {
    return getZonedTime(instant, timeZone).date;
}
