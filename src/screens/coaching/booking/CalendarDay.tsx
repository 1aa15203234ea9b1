import { getDate, parseISO } from "date-fns";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useLayout } from "@/hooks/useLayout";
import type { LocalDate } from "@/systems/time/zonedTime";
import { mergeClasses } from "@/utils/mergeClasses";

interface CalendarDayProps {
    date: LocalDate;
    label: string;
    isOpen: boolean;
    isSelected: boolean;
    isToday: boolean;
    onSelect: (date: LocalDate) => void;
}

export function CalendarDay({ date, label, isOpen, isSelected, isToday, onSelect }: CalendarDayProps): ReactElement {
    const { isTablet, isShort } = useLayout();

    return (
        <Touchable
            role="radio"
            label={label}
            aria-checked={isSelected}
            disabled={!isOpen}
            className={mergeClasses("items-center justify-center", isTablet && "min-h-16")}
            onPress={() => onSelect(date)}
        >
            <View
                className={mergeClasses(
                    "size-10 items-center justify-center overflow-hidden rounded-full",
                    isShort && "size-9",
                    isTablet && "size-12",
                    isOpen && "bg-control",
                    isSelected && "bg-button",
                )}
            >
                <Text maxFontSizeMultiplier={1.4} className={mergeClasses(isOpen && "font-semibold")}>
                    {getDate(parseISO(date))}
                </Text>
                {isToday && <View className="absolute bottom-1 size-1 rounded-full bg-foreground" />}
            </View>
        </Touchable>
    );
}
