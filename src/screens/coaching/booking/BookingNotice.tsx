import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { isOutcomeUnknown } from "@/api/failure";
import { Notice } from "@/components/Notice";
import { getConnectionFailure, retryAvailability } from "@/systems/coaching/booking/availability";
import { bookingFlow$ } from "@/systems/coaching/booking/bookingFlow";
import { getRefusedField } from "@/systems/coaching/formFields";

/** Why the last request failed, or why booking is disabled. */
export function BookingNotice(): ReactElement | null {
    const failedRequest = useValue(bookingFlow$.failedRequest);
    const connectionFailure = useValue(getConnectionFailure);
    const failure = failedRequest?.failure ?? connectionFailure;

    if (connectionFailure?.kind === "offline") {
        return (
            <Notice tone="warning" icon="cloud-offline-outline" title="Offline" message="Booking needs a connection." />
        );
    }
    if (!failure || getRefusedField(failure)) {
        return null;
    }
    if (failure.code === "slot_unavailable") {
        return <Notice tone="warning" title="That time is gone" message="Choose another. What you typed is saved." />;
    }
    if (failure.code === "consultation_already_used") {
        return (
            <Notice tone="warning" title="Already used" message="This e-mail address has had its free consultation." />
        );
    }
    const retryAction = { label: "Retry", onPress: failedRequest?.retryRequest ?? retryAvailability };
    return (
        <Notice
            tone="danger"
            title={failure.title}
            message={failure.message}
            action={isOutcomeUnknown(failure) ? retryAction : undefined}
        />
    );
}
