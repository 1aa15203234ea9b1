import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ResultBody } from "@/screens/coaching/ResultBody";
import { SessionSummary } from "@/screens/coaching/SessionSummary";
import { bookAgain } from "@/systems/coaching/booking/bookingFlow";
import type { Session } from "@/systems/coaching/sessions/session";
import { describeCancellation } from "@/systems/coaching/sessions/sessionText";
import { goBack } from "@/utils/navigation";

export function CancelledStep({ session }: { session: Session }): ReactElement {
    const isDeclined = session.cancellationReason === "payment_declined";
    const explanation = isDeclined ? "You weren’t charged." : describeCancellation(session);

    return (
        <ResultBody
            icon="close"
            title={isDeclined ? "Payment declined" : "Booking cancelled"}
            message={`${explanation} The time is no longer reserved for you.`}
        >
            <Card className="mb-2">
                <SessionSummary isMuted session={session} />
            </Card>
            <Button label={isDeclined ? "Try again" : "Book again"} onPress={() => bookAgain(session)} />
            <Button variant="secondary" label="Not now" onPress={goBack} />
        </ResultBody>
    );
}
