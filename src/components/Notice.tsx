import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { applyOpacity, COLORS } from "@/theme/colors";
import type { Action } from "@/utils/action";

const TONES = {
    info: { color: COLORS.link, icon: "information-circle-outline" },
    success: { color: COLORS.success, icon: "checkmark-circle-outline" },
    warning: { color: COLORS.warning, icon: "warning-outline" },
    danger: { color: COLORS.danger, icon: "alert-circle-outline" },
} as const;

interface NoticeProps {
    tone: keyof typeof TONES;
    icon?: IconName;
    title?: string;
    message: string;
    action?: Action;
}

export function Notice({ tone, icon, title, message, action }: NoticeProps): ReactElement {
    const { color } = TONES[tone];
    const isUrgent = tone === "warning" || tone === "danger";
    useAnnouncement(isUrgent ? [title, message].filter(Boolean).join(". ") : undefined);

    return (
        <View
            role="alert"
            className="flex-row items-center gap-2 rounded-control px-3"
            style={{ backgroundColor: applyOpacity(color, 0.12) }}
        >
            <Icon name={icon ?? TONES[tone].icon} size={18} color={color} />
            <View className="flex-1 flex-row flex-wrap gap-x-2 py-2.5">
                {title ? (
                    <Text variant="caption" className="shrink font-semibold" style={{ color }}>
                        {title}
                    </Text>
                ) : null}
                <Text variant="caption" className="shrink" style={{ color }}>
                    {message}
                </Text>
            </View>
            {action && <Button variant="link" {...action} />}
        </View>
    );
}
