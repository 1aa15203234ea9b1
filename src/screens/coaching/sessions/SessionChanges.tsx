import { useValue } from "@legendapp/state/react";
import { differenceInHours } from "date-fns";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { CancelSessionButton } from "@/screens/coaching/sessions/CancelSessionButton";
import { isBeforeChangeDeadline, type Session } from "@/systems/coaching/sessions/session";
import { isOnline$ } from "@/systems/connection/connection";
import { formatUpcomingTime } from "@/systems/time/formatTime";
import { timeSettings$ } from "@/systems/time/timeSettings";
import { openRoute } from "@/utils/navigation";

/** Reschedule and Cancel for a confirmed session, with their deadline or the reason that they are disabled. */
export function SessionChanges({ session, nowMs }: { session: Session; nowMs: number }): ReactElement {
    const timeSettings = useValue(timeSettings$);
    const isOnline = useValue(isOnline$);
    const { id, startUtc, changeDeadlineAt } = session;
    const canChange = isBeforeChangeDeadline(session, nowMs);
    const deadlineText = canChange
        ? `You can change or cancel until ${formatUpcomingTime(changeDeadlineAt, nowMs, timeSettings)}.`
        : `Changes close ${differenceInHours(startUtc, changeDeadlineAt)} hours before the start.`;

    return (
        <View>
            <View className="flex-row flex-wrap justify-evenly gap-x-4">
                <Button
                    variant="link"
                    label="Reschedule"
                    disabled={!canChange || !isOnline}
                    onPress={() => openRoute({ pathname: "/book", params: { reschedule: id } })}
                />
                <CancelSessionButton session={session} disabled={!canChange} />
            </View>
            <Text variant="caption" className="text-center">
                {canChange && !isOnline ? "Changing or cancelling needs a connection." : deadlineText}
            </Text>
        </View>
    );
}
