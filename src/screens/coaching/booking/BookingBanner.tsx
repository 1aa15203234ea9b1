import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { useLayout } from "@/hooks/useLayout";
import { ArtworkCard } from "@/screens/coaching/ArtworkCard";
import { showSession } from "@/systems/coaching/booking/bookingFlow";
import type { SessionKind } from "@/systems/coaching/sessions/session";
import { findUnpaidSession } from "@/systems/coaching/sessions/sessions";
import { SESSION_HEADLINES } from "@/systems/coaching/sessions/sessionText";

const DESCRIPTIONS: Record<SessionKind, string> = {
    consult: "A first video call about where you are with your music and what would help.",
    session: "Bring a track or a question, and work through it together on a video call.",
};

/** What precedes a step: artwork where a tablet has room for it, and a way back to an unpaid booking. */
export function BookingBanner({ kind }: { kind: SessionKind }): ReactElement {
    const { isTablet } = useLayout();
    const unpaidSession = useValue(findUnpaidSession);

    return (
        <>
            {isTablet && (
                <ArtworkCard
                    subject="coaching"
                    title={SESSION_HEADLINES[kind]}
                    subtitle={DESCRIPTIONS[kind]}
                    className="min-h-56"
                />
            )}
            {unpaidSession && (
                <Notice
                    tone="warning"
                    icon="card-outline"
                    message="You have a session awaiting payment."
                    action={{ label: "View", onPress: () => showSession(unpaidSession.id) }}
                />
            )}
        </>
    );
}
