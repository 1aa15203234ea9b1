import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { showSession } from "@/systems/coaching/booking/bookingFlow";
import { findUnpaidSession } from "@/systems/coaching/sessions/sessions";

export function UnpaidSessionNotice(): ReactElement | null {
    const session = useValue(findUnpaidSession);
    if (!session) {
        return null;
    }

    return (
        <Notice
            tone="warning"
            icon="card-outline"
            message="You have a session awaiting payment."
            action={{ label: "View", onPress: () => showSession(session.id) }}
        />
    );
}
