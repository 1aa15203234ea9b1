import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Slot } from "@/api/generated";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { bookingFlow$, isRequestInFlight, selectSlot } from "@/systems/coaching/booking/bookingFlow";
import { holdRemainingSec$ } from "@/systems/coaching/booking/hold";
import { isOnline$ } from "@/systems/connection/connection";
import { formatClockTime, formatDate } from "@/systems/time/formatTime";
import { timeSettings$ } from "@/systems/time/timeSettings";
import { COLORS } from "@/theme/colors";
import type { Action } from "@/utils/action";
import { formatDuration } from "@/utils/format";

/** A step's main button under the hold's countdown. Once the hold has expired, it offers to hold the slot again. */
export function HeldSlotAction({ slot, label, onPress }: Action & { slot: Slot }): ReactElement {
    const remainingSec = useValue(holdRemainingSec$);
    const timeSettings = useValue(timeSettings$);
    const isSubmitting = useValue(bookingFlow$.isSubmitting);
    const isBusy = useValue(isRequestInFlight);
    const isOnline = useValue(isOnline$);
    const startText = `${formatDate(slot.startUtc, "short", timeSettings)}, ${formatClockTime(slot.startUtc, timeSettings)}`;

    if (remainingSec === 0 && !isSubmitting) {
        return (
            <View className="gap-2">
                <Notice
                    tone="warning"
                    icon="time-outline"
                    title="Your hold expired"
                    message={`${startText} may still be open.`}
                />
                <Button
                    label="Hold it again"
                    isBusy={isBusy}
                    disabled={!isOnline}
                    onPress={() => selectSlot(slot.id)}
                />
            </View>
        );
    }

    return (
        <View className="gap-2">
            <View role="timer" className="flex-row items-center justify-center gap-1.5">
                <Icon name="time-outline" size={15} color={COLORS.muted} />
                <Text variant="caption" isTabular className="shrink">
                    {`${startText} is held for you for ${formatDuration(remainingSec)}`}
                </Text>
            </View>
            <Button label={label} isBusy={isBusy} disabled={!isOnline} onPress={onPress} />
        </View>
    );
}
