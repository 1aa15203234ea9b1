import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import type { Slot } from "@/api/generated";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { BookingNotice } from "@/screens/coaching/booking/BookingNotice";
import { HeldSlotAction } from "@/screens/coaching/booking/HeldSlotAction";
import { useServerTime } from "@/screens/coaching/useServerTime";
import { type Availability, isInsideChangeWindow } from "@/systems/coaching/booking/availability";
import { bookingFlow$ } from "@/systems/coaching/booking/bookingFlow";
import { holdRemainingSec$ } from "@/systems/coaching/booking/hold";
import { submitReschedule } from "@/systems/coaching/booking/submitBooking";
import type { Session } from "@/systems/coaching/sessions/session";
import { goBack } from "@/utils/navigation";

interface TimeStepFooterProps {
    availability: Availability;
    slot: Slot | null;
    sessionToMove?: Session;
}

export function TimeStepFooter({ availability, slot, sessionToMove }: TimeStepFooterProps): ReactElement {
    const nowMs = useServerTime();
    const isHoldActive = useValue(() => holdRemainingSec$.get() > 0);
    const label = sessionToMove ? "Move to this time" : "Continue";

    const acceptSlot = (slotId: string): void => {
        if (sessionToMove) {
            void submitReschedule(sessionToMove.id, slotId, goBack);
        } else {
            bookingFlow$.assign({ step: "details", failedRequest: null });
        }
    };

    return (
        <>
            <BookingNotice />
            {slot && isHoldActive && isInsideChangeWindow(slot, availability, nowMs) && (
                <Notice
                    tone="warning"
                    message={`Starts within ${availability.changeWindowHours} hours, so it can’t be moved or cancelled.`}
                />
            )}
            {slot ? (
                <HeldSlotAction slot={slot} label={label} onPress={() => acceptSlot(slot.id)} />
            ) : (
                <Button disabled label={label} />
            )}
        </>
    );
}
