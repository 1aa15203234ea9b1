import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { SessionSummary } from "@/screens/coaching/SessionSummary";
import { AddToCalendarButton } from "@/screens/coaching/sessions/AddToCalendarButton";
import { CancelSessionButton } from "@/screens/coaching/sessions/CancelSessionButton";
import { Checklist } from "@/screens/coaching/sessions/Checklist";
import { MeetingLink } from "@/screens/coaching/sessions/MeetingLink";
import { PendingPayment } from "@/screens/coaching/sessions/PendingPayment";
import { SessionChanges } from "@/screens/coaching/sessions/SessionChanges";
import { StatusBadge } from "@/screens/coaching/sessions/StatusBadge";
import { getSessionStatus, type Session } from "@/systems/coaching/sessions/session";
import { joinMeeting } from "@/systems/coaching/sessions/sessionActions";
import { describeCancellation } from "@/systems/coaching/sessions/sessionText";

export function SessionCard({ session, nowMs }: { session: Session; nowMs: number }): ReactElement {
    const { meetingUrl, payment, checklist } = session;
    const status = getSessionStatus(session, nowMs);
    const isConfirmed = status === "confirmed";
    const isUnpaid = status === "pending_payment";

    return (
        <Card className="gap-3">
            <SessionSummary session={session} isMuted={!isConfirmed && !isUnpaid}>
                <StatusBadge status={status} />
            </SessionSummary>
            {isConfirmed && (
                <View>
                    {meetingUrl && (
                        <>
                            <View className="flex-row flex-wrap gap-2">
                                <Button
                                    icon="videocam"
                                    label="Join"
                                    className="min-w-36 grow"
                                    onPress={() => joinMeeting(meetingUrl)}
                                />
                                <AddToCalendarButton session={session} meetingUrl={meetingUrl} />
                            </View>
                            <MeetingLink meetingUrl={meetingUrl} />
                        </>
                    )}
                    {checklist.length > 0 && <Checklist session={session} />}
                    <SessionChanges session={session} nowMs={nowMs} />
                </View>
            )}
            {isUnpaid && payment && (
                <View className="-mb-2 gap-1">
                    <PendingPayment sessionId={session.id} payment={payment} />
                    <CancelSessionButton session={session} />
                </View>
            )}
            {session.status === "cancelled" && <Text variant="caption">{describeCancellation(session)}</Text>}
        </Card>
    );
}
