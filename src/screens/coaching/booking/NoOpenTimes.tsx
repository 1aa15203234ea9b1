import type { ReactElement } from "react";
import type { Offer, UnavailableReason } from "@/api/generated";
import { EmptyState } from "@/components/EmptyState";
import type { Action } from "@/utils/action";
import { openRoute } from "@/utils/navigation";

const UNAVAILABLE_MESSAGES: Record<UnavailableReason, string> = {
    meeting_link_missing: "Slowlight hasn’t set up video calls for this kind of session yet.",
    price_missing: "Slowlight hasn’t set a price for this kind of session yet.",
    payment_instructions_missing: "Slowlight isn’t taking payments yet.",
};

const NEXT_STEP: Action = { label: "Watch a tutorial", onPress: () => openRoute("/videos") };

export function NoOpenTimes({ offer }: { offer?: Offer }): ReactElement {
    if (offer?.unavailableReason) {
        return (
            <EmptyState
                picture="lock-closed-outline"
                title="Booking is closed"
                message={`${UNAVAILABLE_MESSAGES[offer.unavailableReason]} Check back soon.`}
                action={NEXT_STEP}
            />
        );
    }
    return (
        <EmptyState
            picture="calendar-clear-outline"
            title="No open times"
            message="Everything is booked for now. New times appear here as soon as they open, so check back soon."
            action={NEXT_STEP}
        />
    );
}
