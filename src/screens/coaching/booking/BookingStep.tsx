import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { ScrollBody } from "@/components/ScrollBody";
import { BookingSkeleton } from "@/screens/coaching/booking/BookingSkeleton";
import { CancelledStep } from "@/screens/coaching/booking/CancelledStep";
import { ConfirmationStep } from "@/screens/coaching/booking/ConfirmationStep";
import { DetailsStep } from "@/screens/coaching/booking/DetailsStep";
import { PaymentStep } from "@/screens/coaching/booking/PaymentStep";
import { TimeStep } from "@/screens/coaching/booking/TimeStep";
import { FailureState } from "@/screens/coaching/FailureState";
import { availability$, availabilityFailure$, retryAvailability } from "@/systems/coaching/booking/availability";
import { bookingFlow$ } from "@/systems/coaching/booking/bookingFlow";
import { heldSlot$ } from "@/systems/coaching/booking/hold";
import type { Session } from "@/systems/coaching/sessions/session";
import { findSession } from "@/systems/coaching/sessions/sessions";

export function BookingStep({ sessionToMove }: { sessionToMove?: Session }): ReactElement {
    const availability = useValue(availability$);
    const failure = useValue(availabilityFailure$);
    const step = useValue(bookingFlow$.step);
    const heldSlot = useValue(heldSlot$);
    const session = useValue(() => findSession(bookingFlow$.sessionId.get()));

    if (session?.status === "cancelled") {
        return <CancelledStep session={session} />;
    }
    if (session?.status === "pending_payment" && session.payment) {
        return <PaymentStep session={session} payment={session.payment} />;
    }
    if (session) {
        return <ConfirmationStep session={session} />;
    }
    if (availability && heldSlot && step === "details") {
        return <DetailsStep availability={availability} slot={heldSlot} />;
    }
    if (availability) {
        return <TimeStep availability={availability} sessionToMove={sessionToMove} />;
    }
    if (failure) {
        return (
            <ScrollBody>
                <FailureState
                    failure={failure}
                    offlineMessage="Booking needs a connection. The open times appear as soon as you’re back online."
                    onRetry={retryAvailability}
                />
            </ScrollBody>
        );
    }
    return <BookingSkeleton />;
}
