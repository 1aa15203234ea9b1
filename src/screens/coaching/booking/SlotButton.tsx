import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import type { Slot } from "@/api/generated";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { getConnectionFailure } from "@/systems/coaching/booking/availability";
import { bookingFlow$, selectSlot } from "@/systems/coaching/booking/bookingFlow";
import { heldSlot$ } from "@/systems/coaching/booking/hold";
import { formatClockTime } from "@/systems/time/formatTime";
import { timeSettings$ } from "@/systems/time/timeSettings";
import { COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

export function SlotButton({ slot }: { slot: Slot }): ReactElement {
    const label = formatClockTime(slot.startUtc, useValue(timeSettings$));
    const requestedSlotId = useValue(bookingFlow$.requestedSlotId);
    const heldSlot = useValue(heldSlot$);
    const connectionFailure = useValue(getConnectionFailure);
    const isSelected = slot.id === (requestedSlotId ?? heldSlot?.id);

    return (
        <Touchable
            role="radio"
            label={label}
            aria-checked={isSelected}
            aria-busy={slot.id === requestedSlotId}
            disabled={connectionFailure !== undefined}
            className={mergeClasses(
                "min-h-12 items-center justify-center rounded-control",
                isSelected ? "bg-foreground" : "bg-control",
            )}
            onPress={() => selectSlot(slot.id)}
        >
            {slot.id === requestedSlotId ? (
                <ActivityIndicator aria-hidden color={COLORS.canvas} />
            ) : (
                <Text className={mergeClasses("font-semibold", isSelected && "text-canvas")}>{label}</Text>
            )}
        </Touchable>
    );
}
