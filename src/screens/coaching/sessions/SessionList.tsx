import type { ReactElement } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/EmptyState";
import { useLayout } from "@/hooks/useLayout";
import { CoachingCard } from "@/screens/coaching/CoachingCard";
import { SessionCard } from "@/screens/coaching/sessions/SessionCard";
import { useServerTime } from "@/screens/coaching/useServerTime";
import { groupSessions, type Session, type SessionPeriod } from "@/systems/coaching/sessions/session";
import { mergeClasses } from "@/utils/mergeClasses";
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

    const hasSidePane = isLandscape && !hasLargeText;

    return (
        <View className={mergeClasses("grow gap-3", hasSidePane && "flex-row")}>
            <View className={mergeClasses("gap-3", hasSidePane && "w-[55%]")}>
                {listedSessions.map((session) => (
                    <SessionCard key={session.id} session={session} nowMs={nowMs} />
                ))}
            </View>
            {(hasSidePane || isTablet) && (
                <CoachingCard
                    className={mergeClasses(hasSidePane ? "flex-1" : "grow", isTablet ? "max-h-[720px]" : "max-h-56")}
                />
            )}
        </View>
    );
}
