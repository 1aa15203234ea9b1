import { useValue } from "@legendapp/state/react";
import { format, parseISO } from "date-fns";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { timeSettings$ } from "@/systems/time/timeSettings";
import { getLocalDate } from "@/systems/time/zonedTime";
import { mergeClasses } from "@/utils/mergeClasses";

export function DateBadge({ startUtc, isMuted }: { startUtc: string; isMuted?: boolean }): ReactElement {
    const timeZone = useValue(timeSettings$.timeZone);
    const date = parseISO(getLocalDate(startUtc, timeZone));

    return (
        <View
            className={mergeClasses(
                "min-h-12 min-w-12 items-center justify-center rounded-control px-1.5 pt-1",
                isMuted ? "bg-raised" : "bg-accent/15",
            )}
        >
            <Text variant="label" maxFontSizeMultiplier={1.4} className={isMuted ? "text-muted" : "text-link"}>
                {format(date, "MMM")}
            </Text>
            <Text variant="heading" maxFontSizeMultiplier={1.4}>
                {format(date, "d")}
            </Text>
        </View>
    );
}
