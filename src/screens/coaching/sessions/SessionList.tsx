import type { ReactElement } from "react";
import { EmptyState } from "@/components/EmptyState";
import { Grid } from "@/components/Grid";
import { useLayout } from "@/hooks/useLayout";
import { CoachingCard } from "@/screens/coaching/CoachingCard";
import { SessionCard } from "@/screens/coaching/sessions/SessionCard";
import { useServerTime } from "@/screens/coaching/useServerTime";
import { groupSessions, type Session, type SessionPeriod } from "@/systems/coaching/sessions/session";
import { openRoute } from "@/utils/navigation";

const EMPTY_STATES = {
    upcoming: {
        picture: "calendar-outline",
        title: "No upcoming sessions",
        message: "Book a time and it lands here, with the meeting link and a checklist to prepare.",
    },
    past: {
        picture: "time-outline",
        title: "No past sessions",
        message: "Finished and cancelled sessions are kept here.",
    },
} as const;

export function SessionList({ sessions, period }: { sessions: Session[]; period: SessionPeriod }): ReactElement {
    const { isLandscape, isTablet, hasLargeText } = useLayout();
    const nowMs = useServerTime();
    const listedSessions = groupSessions(sessions, nowMs)[period];

    if (listedSessions.length === 0) {
        return (
            <EmptyState
                {...EMPTY_STATES[period]}
                action={{ label: "Find a time", onPress: () => openRoute("/book") }}
            />
        );
    }

    return (
        <Grid columnCount={isLandscape && !hasLargeText ? 2 : 1}>
            {listedSessions.map((session) => (
                <SessionCard key={session.id} session={session} nowMs={nowMs} />
            ))}
            {(isLandscape || isTablet) && <CoachingCard className={isTablet ? "min-h-80 grow" : undefined} />}
        </Grid>
    );
}
