import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { ArtworkCard } from "@/screens/coaching/ArtworkCard";
import { useLiveRefresh } from "@/screens/coaching/useLiveRefresh";
import { useServerTime } from "@/screens/coaching/useServerTime";
import { availability$, refreshAvailability } from "@/systems/coaching/booking/availability";
import { getSuggestedKind } from "@/systems/coaching/sessions/sessions";
import { SESSION_HEADLINES } from "@/systems/coaching/sessions/sessionText";
import { formatUpcomingTime } from "@/systems/time/formatTime";
import { timeSettings$ } from "@/systems/time/timeSettings";
import { openRoute } from "@/utils/navigation";

export function CoachingCard({ className }: { className?: string }): ReactElement {
    useLiveRefresh(refreshAvailability, "slots");
    const nowMs = useServerTime();
    const timeSettings = useValue(timeSettings$);
    const kind = useValue(getSuggestedKind);
    const nextSlot = useValue(availability$)?.slots.find((slot) => slot.kind === kind);
    const subtitle = nextSlot
        ? `Next open time: ${formatUpcomingTime(nextSlot.startUtc, nowMs, timeSettings)}`
        : "A video call with Slowlight about your own music";

    return (
        <ArtworkCard subject="coaching" title={SESSION_HEADLINES[kind]} subtitle={subtitle} className={className}>
            <Button variant="light" label="Find a time" className="mt-3 max-w-xl" onPress={() => openRoute("/book")} />
        </ArtworkCard>
    );
}
