import type { ReactElement } from "react";
import { useLayout } from "@/hooks/useLayout";
import { ArtworkCard } from "@/screens/coaching/ArtworkCard";
import { SESSION_HEADLINES } from "@/systems/coaching/sessions/sessionText";

const TEXTS = {
    consult: { title: SESSION_HEADLINES.consult, subtitle: "A first call about your music and what would help." },
    session: { title: SESSION_HEADLINES.session, subtitle: "Bring a track or a question, and work on it together." },
    reschedule: { title: "Choose a new time", subtitle: "Your current time stays booked until you move it." },
};

/** Fills its pane in landscape. In portrait its height is constant, so that the controls below it never move. */
export function BookingArtwork({ topic }: { topic: keyof typeof TEXTS }): ReactElement {
    const { isLandscape } = useLayout();

    return <ArtworkCard subject="coaching" className={isLandscape ? "grow pt-6" : "min-h-64"} {...TEXTS[topic]} />;
}
