import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { CARD_CLASSES } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { DateBadge } from "@/screens/coaching/DateBadge";
import { useServerTime } from "@/screens/coaching/useServerTime";
import { groupSessions } from "@/systems/coaching/sessions/session";
import { sessions$ } from "@/systems/coaching/sessions/sessions";
import { describeTimeUntil, SESSION_TITLES } from "@/systems/coaching/sessions/sessionText";
import { formatClockTime, formatDate } from "@/systems/time/formatTime";
import { timeSettings$ } from "@/systems/time/timeSettings";
import { COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";
import { openRoute } from "@/utils/navigation";

export function NextSessionCard(): ReactElement | null {
    const nowMs = useServerTime();
    const timeSettings = useValue(timeSettings$);
    const sessions = useValue(sessions$);
    const session = groupSessions(sessions ?? [], nowMs).upcoming.find(({ status }) => status !== "cancelled");
    if (!session) {
        return null;
    }

    const { kind, status, startUtc } = session;
    const startText = `${formatDate(startUtc, "weekday", timeSettings)}, ${formatClockTime(startUtc, timeSettings)}`;
    const stateText =
        status === "pending_payment" ? "awaiting payment" : describeTimeUntil(startUtc, nowMs, timeSettings);

    return (
        <ListRow
            title={SESSION_TITLES[kind]}
            subtitle={`${startText} · ${stateText}`}
            leading={<DateBadge startUtc={startUtc} />}
            trailing={<Icon name="chevron-forward" size={18} color={COLORS.subtle} />}
            className={mergeClasses(CARD_CLASSES, "px-3 py-2.5")}
            onPress={() => openRoute("/sessions")}
        />
    );
}
