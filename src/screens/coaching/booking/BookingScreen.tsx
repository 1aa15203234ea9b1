import { useValue } from "@legendapp/state/react";
import { useFocusEffect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";
import { BookingProgress } from "@/screens/coaching/booking/BookingProgress";
import { BookingStep } from "@/screens/coaching/booking/BookingStep";
import { useLiveRefresh } from "@/screens/coaching/useLiveRefresh";
import { refreshAvailability } from "@/systems/coaching/booking/availability";
import { openBookingFlow } from "@/systems/coaching/booking/bookingFlow";
import { findSession } from "@/systems/coaching/sessions/sessions";

/** With a session's id in the reschedule parameter, it moves that session instead of booking another. */
export function BookingScreen(): ReactElement {
    const { reschedule } = useLocalSearchParams<{ reschedule?: string }>();
    const sessionToMove = useValue(() => findSession(reschedule));
    useFocusEffect(openBookingFlow);
    useLiveRefresh(refreshAvailability, "slots");

    return (
        <Screen title={sessionToMove ? "Reschedule" : "Book a session"}>
            {!sessionToMove && <BookingProgress />}
            <BookingStep sessionToMove={sessionToMove} />
        </Screen>
    );
}
