import { encodeICalendar } from "@/services/coaching/icalendar";

const EVENT = {
    id: "booking-1",
    title: "Coaching session with Slowlight",
    start: new Date("2027-03-16T17:00:00Z"),
    end: new Date("2027-03-16T18:00:00Z"),
    url: `https://meet.example.com/a,b?token=${"x".repeat(150)}`,
};

test("times are written in UTC", () => {
    expect(encodeICalendar(EVENT)).toContain("DTSTART:20270316T170000Z\r\nDTEND:20270316T180000Z\r\n");
});

test("a long link is folded into lines of at most 75 octets and loses nothing", () => {
    const text = encodeICalendar(EVENT);

    expect(Math.max(...text.split("\r\n").map((line) => line.length))).toBe(75);
    expect(text.replaceAll("\r\n ", "")).toContain(`URL:${EVENT.url}\r\n`);
});

test("a comma in a text value is escaped", () => {
    expect(encodeICalendar(EVENT)).toContain("LOCATION:https://meet.example.com/a\\,b");
});
