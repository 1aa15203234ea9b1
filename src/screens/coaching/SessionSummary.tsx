import { useValue } from "@legendapp/state/react";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { DateBadge } from "@/screens/coaching/DateBadge";
import type { Session } from "@/systems/coaching/sessions/session";
import { describeSessionTime, SESSION_TITLES } from "@/systems/coaching/sessions/sessionText";
import { getServerTimeMs } from "@/systems/connection/serverClock";
import { timeSettings$ } from "@/systems/time/timeSettings";

interface SessionSummaryProps {
    session: Pick<Session, "kind" | "startUtc" | "endUtc">;
    isMuted?: boolean;
    /** A badge or a price, beside the title. */
    children?: ReactNode;
}

export function SessionSummary({ session, isMuted, children }: SessionSummaryProps): ReactElement {
    const { kind, startUtc } = session;
    const timeText = useValue(() => describeSessionTime(session, getServerTimeMs(), timeSettings$.get()));

    return (
        <View className="flex-row items-center gap-3">
            <DateBadge startUtc={startUtc} isMuted={isMuted} />
            <View className="flex-1 gap-0.5">
                <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
                    <Text className="shrink font-semibold">{SESSION_TITLES[kind]}</Text>
                    {children}
                </View>
                <Text variant="caption">{timeText}</Text>
            </View>
        </View>
    );
}
