import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import type { SessionStatus } from "@/systems/coaching/sessions/session";
import { applyOpacity, COLORS } from "@/theme/colors";

const BADGES: Record<SessionStatus, { label: string; color: string }> = {
    confirmed: { label: "Confirmed", color: COLORS.success },
    pending_payment: { label: "Awaiting payment", color: COLORS.warning },
    completed: { label: "Completed", color: COLORS.muted },
    cancelled: { label: "Cancelled", color: COLORS.danger },
    refund_pending: { label: "Refund pending", color: COLORS.warning },
    refunded: { label: "Refunded", color: COLORS.link },
};

export function StatusBadge({ status }: { status: SessionStatus }): ReactElement {
    const { label, color } = BADGES[status];

    return (
        <View className="rounded-full px-2.5 py-0.5" style={{ backgroundColor: applyOpacity(color, 0.14) }}>
            <Text variant="caption" className="font-medium text-[12px] leading-[18px]" style={{ color }}>
                {label}
            </Text>
        </View>
    );
}
