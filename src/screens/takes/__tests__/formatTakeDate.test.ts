import { formatTakeDate } from "@/screens/takes/formatTakeDate";

const NOW = Date.parse("2027-01-09T21:00Z");
const BERLIN_SETTINGS = { timeZone: "Europe/Berlin", uses24HourClock: true, isMonthFirst: false };

test.each([
    ["2027-01-09T20:14Z", "Today, 21:14"],
    ["2027-01-08T23:30Z", "Today, 00:30"],
    ["2027-01-08T22:30Z", "Yesterday"],
    ["2027-01-04T12:00Z", "4 Jan"],
    ["2026-01-04T12:00Z", "4 Jan 2026"],
])("a take from %s is dated %s", (createdAt, expectedText) => {
    expect(formatTakeDate(Date.parse(createdAt), NOW, BERLIN_SETTINGS)).toBe(expectedText);
});
