import type { ReactElement } from "react";
import type { Offer, UnavailableReason } from "@/api/generated";
import { EmptyState } from "@/components/EmptyState";

const UNAVAILABLE_MESSAGES: Record<UnavailableReason, string> = {
    meeting_link_missing: "Slowlight hasn’t set up video calls for this kind of session yet.",
    price_missing: "Slowlight hasn’t set a price for this kind of session yet.",
    payment_instructions_missing: "Slowlight isn’t taking payments yet.",
};

export function NoOpenTimes({ offer }: { offer?: Offer }): ReactElement {
    if (offer?.unavailableReason) {
        return (
            <EmptyState
                picture="lock-closed-outline"
                title="Booking is closed"
                message={`${UNAVAILABLE_MESSAGES[offer.unavailableReason]} Check back soon.`}
            />
        );
    }
    return (
        <EmptyState
            picture="calendar-clear-outline"
            title="No open times"
            message="Everything is booked for now. New times appear here as soon as they open, so check back soon."
        />
    );
}
