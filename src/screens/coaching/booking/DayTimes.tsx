import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import type { Slot } from "@/api/generated";
import { Button } from "@/components/Button";
import { Grid } from "@/components/Grid";
import { Text } from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { SlotButton } from "@/screens/coaching/booking/SlotButton";
import { TimeZoneSheet } from "@/screens/time/TimeZoneSheet";
import { formatLocalDate, formatTimeZone } from "@/systems/time/formatTime";
import { timeSettings$ } from "@/systems/time/timeSettings";
import type { LocalDate } from "@/systems/time/zonedTime";

export function DayTimes({ date, slots }: { date: LocalDate; slots: Slot[] }): ReactElement {
    const [isZoneSheetOpen, setIsZoneSheetOpen] = useState(false);
    const { hasLargeText } = useLayout();
    const timeSettings = useValue(timeSettings$);
    // The offset on that day, which differs from today's across a clock change.
    const zoneText = formatTimeZone(timeSettings.timeZone, slots[0]?.startUtc ?? date);

    return (
        <View className="-mt-2">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                <Text role="heading" className="font-semibold">
                    {formatLocalDate(date, "longWithWeekday", timeSettings)}
                </Text>
                <Button
                    variant="link"
                    icon="globe-outline"
                    label={zoneText}
                    aria-label={`Time zone: ${zoneText}`}
                    className="gap-1"
                    onPress={() => setIsZoneSheetOpen(true)}
                />
            </View>
            <View role="radiogroup" aria-label="Open times">
                <Grid columnCount={hasLargeText ? 2 : 3} gap={8}>
                    {slots.map((slot) => (
                        <SlotButton key={slot.id} slot={slot} />
                    ))}
                </Grid>
            </View>
            {slots.length === 0 && (
                <Text className="py-3 text-muted">No times are left on this day. Choose another.</Text>
            )}
            <TimeZoneSheet isOpen={isZoneSheetOpen} onClose={() => setIsZoneSheetOpen(false)} />
        </View>
    );
}
