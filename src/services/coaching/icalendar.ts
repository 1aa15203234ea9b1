import type { CalendarEvent } from "@/services/coaching/coachingServices";

export const ICALENDAR_FILE_NAME = "Slowlight session.ics";
export const ICALENDAR_MIME_TYPE = "text/calendar";

function formatUtcDateTime(date: Date): string {
    return date.toISOString().replace(/[-:]|\.\d+/g, "");
}

function escapeText(text: string): string {
    return text.replace(/[\\;,]/g, "\\$&");
}

/** RFC 5545 limits a line to 75 octets, and continues it after a line break and a space. */
function foldLine(line: string): string {
    return line.replace(/.{74}(?=.)/g, "$&\r\n ");
}

export function encodeICalendar({ id, title, start, end, url }: CalendarEvent): string {
    const lines = [
        "BEGIN:VCALENDAR",
        "VERSION:2.0",
        "PRODID:-//Slowlight//App//EN",
        "BEGIN:VEVENT",
        `UID:${id}`,
        `DTSTAMP:${formatUtcDateTime(new Date())}`,
        `DTSTART:${formatUtcDateTime(start)}`,
        `DTEND:${formatUtcDateTime(end)}`,
        `SUMMARY:${escapeText(title)}`,
        `LOCATION:${escapeText(url)}`,
        `URL:${url}`,
        "END:VEVENT",
        "END:VCALENDAR",
    ];
    return lines.map((line) => `${foldLine(line)}\r\n`).join("");
}
