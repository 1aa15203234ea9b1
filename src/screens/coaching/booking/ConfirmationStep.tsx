import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ResultBody } from "@/screens/coaching/ResultBody";
import { SessionSummary } from "@/screens/coaching/SessionSummary";
import { AddToCalendarButton } from "@/screens/coaching/sessions/AddToCalendarButton";
import { StatusBadge } from "@/screens/coaching/sessions/StatusBadge";
import type { Session } from "@/systems/coaching/sessions/session";

export function ConfirmationStep({ session }: { session: Session }): ReactElement {
    return (
        <ResultBody
            icon="checkmark"
            title="You’re booked"
            message={`The meeting link is on its way to ${session.email}. It’s also in My Sessions, with a checklist to help you prepare.`}
        >
            <Card className="mb-2">
                <SessionSummary session={session}>
                    <StatusBadge status={session.status} />
                </SessionSummary>
            </Card>
            <Button label="Open My Sessions" onPress={() => router.dismissTo("/sessions?period=upcoming")} />
            {session.meetingUrl && <AddToCalendarButton session={session} meetingUrl={session.meetingUrl} />}
        </ResultBody>
    );
}
