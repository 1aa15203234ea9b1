import { findAdjacentMonths, getMonthWeeks } from "@/systems/coaching/booking/calendar";

test.each([
    ["Monday", 1, ["2026-12-28", "2027-01-04", "2027-01-11", "2027-01-18", "2027-01-25"]],
    ["Sunday", 0, ["2026-12-27", "2027-01-03", "2027-01-10", "2027-01-17", "2027-01-24", "2027-01-31"]],
])("the weeks of January 2027 can start on %s", (_weekdayName, firstWeekday, expectedStarts) => {
    expect(getMonthWeeks("2027-01-14", firstWeekday).map(([firstDate]) => firstDate)).toEqual(expectedStarts);
});

test("each adjacent month opens on its first open date", () => {
    const openDates = ["2026-12-03", "2026-12-29", "2027-01-14", "2027-03-02", "2027-03-09"];

    expect(findAdjacentMonths(openDates, "2027-01-14")).toEqual({ previous: "2026-12-03", next: "2027-03-02" });
});
