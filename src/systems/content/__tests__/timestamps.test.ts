import { describeCacheAge, formatListTimestamp } from "@/systems/content/timestamps";

const NOW = "2027-01-09T15:00:00Z";
const SETTINGS = { timeZone: "Europe/Berlin", uses24HourClock: true, isMonthFirst: false, firstWeekday: 1 } as const;

test.each([
    ["2027-01-09T07:00:00Z", "08:00"],
    ["2027-01-08T23:30:00Z", "00:30"],
    ["2027-01-08T22:30:00Z", "Yesterday"],
    ["2027-01-07T12:00:00Z", "Thu"],
    ["2027-01-02T12:00:00Z", "2 Jan"],
    ["2026-01-02T12:00:00Z", "2 Jan 2026"],
])("a list shows %s as %s in Berlin", (instant, expectedText) => {
    expect(formatListTimestamp(instant, NOW, SETTINGS)).toBe(expectedText);
});

test.each([
    ["2027-01-09T07:12:00Z", "Showing what was saved at 08:12"],
    ["2027-01-02T07:12:00Z", "Showing what was saved on 2 Jan"],
])("a cache from %s reads %s", (syncTime, expectedText) => {
    expect(describeCacheAge(Date.parse(syncTime), NOW, SETTINGS)).toBe(expectedText);
});
