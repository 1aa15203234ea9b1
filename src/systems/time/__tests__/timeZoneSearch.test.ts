import { searchTimeZones } from "@/systems/time/timeZoneSearch";

test.each([
    ["new york", "America/New_York"],
    [" AUCK", "Pacific/Auckland"],
    ["mumbai", "Asia/Kolkata"],
    ["India", "Asia/Kolkata"],
    ["Zürich", "Europe/Zurich"],
    ["PST", "America/Los_Angeles"],
    ["Europe/Lisbon", "Europe/Lisbon"],
    ["utc", "UTC"],
])('"%s" finds %s first', (query, expectedTimeZone) => {
    expect(searchTimeZones(query)[0].timeZone).toBe(expectedTimeZone);
});

test("an unknown city finds nothing", () => {
    expect(searchTimeZones("qqq")).toEqual([]);
});
