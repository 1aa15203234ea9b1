import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { CalendarDay } from "@/screens/coaching/booking/CalendarDay";
import { useServerTime } from "@/screens/coaching/useServerTime";
import { findAdjacentMonths, getMonth, getMonthWeeks } from "@/systems/coaching/booking/calendar";
import { formatLocalDate } from "@/systems/time/formatTime";
import { timeSettings$ } from "@/systems/time/timeSettings";
import { getLocalDate, type LocalDate } from "@/systems/time/zonedTime";

interface MonthCalendarProps {
    /** Sorted. */
    openDates: LocalDate[];
    selectedDate: LocalDate;
    onSelect: (date: LocalDate) => void;
}

/** Shows the month of selectedDate. The arrows skip months without an open date. */
export function MonthCalendar({ openDates, selectedDate, onSelect }: MonthCalendarProps): ReactElement {
    const timeSettings = useValue(timeSettings$);
    const today = getLocalDate(useServerTime(), timeSettings.timeZone);
    const { isShort, isLandscape } = useLayout();
    const monthWeeks = getMonthWeeks(selectedDate, timeSettings.firstWeekday);
    // A small phone omits the weeks before the first open date, which keeps the times in view.
    const weeks =
        isShort && !isLandscape
            ? monthWeeks.filter((week) => week.some((date) => date >= openDates[0] || date >= selectedDate))
            : monthWeeks;
    const { previous, next } = findAdjacentMonths(openDates, selectedDate);

    return (
        <Card className="px-1.5 pt-1 pb-2">
            <View className="flex-row items-center pl-2">
                <Text role="heading" variant="heading" className="flex-1">
                    {formatLocalDate(selectedDate, "monthAndYear", timeSettings)}
                </Text>
                <IconButton
                    variant="plain"
                    icon="chevron-back"
                    label="Previous month"
                    disabled={!previous}
                    onPress={() => previous && onSelect(previous)}
                />
                <IconButton
                    variant="plain"
                    icon="chevron-forward"
                    label="Next month"
                    disabled={!next}
                    onPress={() => next && onSelect(next)}
                />
            </View>
            <View aria-hidden className="flex-row pb-1">
                {weeks[0].map((date) => (
                    <Text key={date} variant="label" maxFontSizeMultiplier={1.4} className="flex-1 text-center">
                        {formatLocalDate(date, "weekday", timeSettings)[0]}
                    </Text>
                ))}
            </View>
            {weeks.map((week) => (
                <View key={week[0]} className="flex-row">
                    {week.map((date) => (
                        <View key={date} className="flex-1">
                            {getMonth(date) === getMonth(selectedDate) && (
                                <CalendarDay
                                    date={date}
                                    label={formatLocalDate(date, "longWithWeekday", timeSettings)}
                                    isOpen={openDates.includes(date)}
                                    isSelected={date === selectedDate}
                                    isToday={date === today}
                                    onSelect={onSelect}
                                />
                            )}
                        </View>
                    ))}
                </View>
            ))}
        </Card>
    );
}
