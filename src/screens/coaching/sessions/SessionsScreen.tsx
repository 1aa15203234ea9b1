import { useValue } from "@legendapp/state/react";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import type { Option } from "@/components/option";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { SegmentedControl } from "@/components/SegmentedControl";
import { FailureState } from "@/screens/coaching/FailureState";
import { SessionList } from "@/screens/coaching/sessions/SessionList";
import { SessionsSkeleton } from "@/screens/coaching/sessions/SessionsSkeleton";
import { useLiveRefresh } from "@/screens/coaching/useLiveRefresh";
import type { SessionPeriod } from "@/systems/coaching/sessions/session";
import { refreshSessions, retrySessions, sessions$, sessionsFailure$ } from "@/systems/coaching/sessions/sessions";
import { openRoute } from "@/utils/navigation";

const PERIODS: Option<SessionPeriod>[] = [
    { value: "upcoming", label: "Upcoming" },
    { value: "past", label: "Past" },
];

export function SessionsScreen(): ReactElement {
    // A route parameter, so that a finished booking returns to Upcoming even if Past was showing.
    const period = useLocalSearchParams().period === "past" ? "past" : "upcoming";
    const sessions = useValue(sessions$);
    const failure = useValue(sessionsFailure$);
    useLiveRefresh(refreshSessions);

    return (
        <Screen
            title="My Sessions"
            actions={<IconButton icon="add" label="Book a session" onPress={() => openRoute("/book")} />}
        >
            <ScrollBody onRefresh={refreshSessions}>
                <SegmentedControl
                    label="Sessions"
                    options={PERIODS}
                    value={period}
                    onChange={(selectedPeriod) => router.setParams({ period: selectedPeriod })}
                />
                {sessions && failure && (
                    <Notice
                        tone="warning"
                        icon={failure.kind === "offline" ? "cloud-offline-outline" : "radio-outline"}
                        title={failure.title}
                        message="Showing your saved sessions."
                        action={failure.kind === "offline" ? undefined : { label: "Retry", onPress: retrySessions }}
                    />
                )}
                {sessions && <SessionList sessions={sessions} period={period} />}
                {!sessions && failure && (
                    <FailureState
                        failure={failure}
                        offlineMessage="No sessions are saved on this device. Booking one needs a connection."
                        onRetry={retrySessions}
                    />
                )}
                {!sessions && !failure && <SessionsSkeleton />}
            </ScrollBody>
        </Screen>
    );
}
