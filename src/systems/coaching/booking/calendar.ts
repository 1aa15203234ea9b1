import { addDays, type Day, eachWeekOfInterval, endOfMonth, format, parseISO, startOfMonth } from "date-fns";
import type { Slot } from "@/api/generated";
import { getLocalDate, type LocalDate } from "@/systems/time/zonedTime";

export function groupSlotsByDate(slots: Slot[], timeZone: string): Map<LocalDate, Slot[]> {
    const slotsByDate = new Map<LocalDate, Slot[]>();
    for (const slot of slots) {
        const date = getLocalDate(slot.startUtc, timeZone);
        slotsByDate.set(date, [...(slotsByDate.get(date) ?? []), slot]);
    }
    return slotsByDate;
}

/** yyyy-MM, which sorts chronologically. */
export function getMonth(date: LocalDate): string {
    return date.slice(0, 7);
}

/** The whole weeks that cover date's month. */
export function getMonthWeeks(date: LocalDate, firstWeekday: Day): LocalDate[][] {
    const month = { start: startOfMonth(parseISO(date)), end: endOfMonth(parseISO(date)) };
    return eachWeekOfInterval(month, { weekStartsOn: firstWeekday }).map((weekStart) =>
        Array.from({ length: 7 }, (_, dayIndex) => format(addDays(weekStart, dayIndex), "yyyy-MM-dd")),
    );
}

/** The first open date in the nearest earlier and later months that have one. openDates is sorted. */
export function findAdjacentMonths(
    openDates: LocalDate[],
    date: LocalDate,
): { previous?: LocalDate; next?: LocalDate } {
    const firstDates = openDates.filter(
        (openDate, index) => index === 0 || getMonth(openDate) !== getMonth(openDates[index - 1]),
    );
    return {
        previous: firstDates.findLast((openDate) => getMonth(openDate) < getMonth(date)),
        next: firstDates.find((openDate) => getMonth(openDate) > getMonth(date)),
    };
}
