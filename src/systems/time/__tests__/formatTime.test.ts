import {
    formatClockTime,
    formatDate,
    formatTimeZone,
    formatUpcomingTime,
    getDayOffset,
} from "@/systems/time/formatTime";

function createSettings(timeZone, overrides = {}) {
    return { timeZone, uses24HourClock: true, isMonthFirst: false, firstWeekday: 1, ...overrides };
}

test.each([
    ["2027-03-16T17:00:00Z", "America/New_York", "Tuesday 16 March", "13:00"],
    ["2027-03-09T17:00:00Z", "Pacific/Auckland", "Wednesday 10 March", "06:00"],
    ["2027-03-16T17:00:00Z", "Europe/Berlin", "Tuesday 16 March", "18:00"],
    ["2027-03-30T16:00:00Z", "Europe/Berlin", "Tuesday 30 March", "18:00"],
    ["2027-01-14T18:15:00Z", "Asia/Kathmandu", "Friday 15 January", "00:00"],
])("%s in %s is %s, %s", (instant, timeZone, expectedDate, expectedTime) => {
    expect(formatDate(instant, "longWithWeekday", createSettings(timeZone))).toBe(expectedDate);
    expect(formatClockTime(instant, createSettings(timeZone))).toBe(expectedTime);
});

test("a 12-hour clock shows AM and PM", () => {
    const settings = createSettings("America/New_York", { uses24HourClock: false });

    expect(formatClockTime("2027-03-16T17:00:00Z", settings)).toBe("1:00\u00a0PM");
});

test.each([
    ["Europe/Berlin", "2027-03-16T17:00:00Z", "Berlin (GMT+1)"],
    ["Europe/Berlin", "2027-03-30T16:00:00Z", "Berlin (GMT+2)"],
    ["Europe/London", "2027-01-14T12:00:30Z", "London (GMT)"],
    ["America/St_Johns", "2027-01-14T02:00:00Z", "St Johns (GMT−3:30)"],
    ["America/Argentina/Buenos_Aires", "2027-01-14T12:00:00Z", "Buenos Aires (GMT−3)"],
])("%s at %s is labeled %s", (timeZone, instant, expectedLabel) => {
    expect(formatTimeZone(timeZone, instant)).toBe(expectedLabel);
});

test("the day offset counts calendar days in the display zone", () => {
    expect(getDayOffset("2027-01-09T23:30:00Z", "2027-01-09T22:30:00Z", createSettings("Europe/Berlin"))).toBe(1);
});

test.each([
    ["2027-01-09T17:30:00Z", "today, 18:30"],
    ["2027-01-15T17:30:00Z", "Friday, 18:30"],
    ["2027-01-16T17:30:00Z", "Saturday 16 January, 18:30"],
])("on Saturday 9 January, %s reads %s", (instant, expectedText) => {
    expect(formatUpcomingTime(instant, "2027-01-09T12:00:00Z", createSettings("Europe/Berlin"))).toBe(expectedText);
});
