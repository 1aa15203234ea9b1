import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable, type TouchableProps } from "@/components/Touchable";
import { COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

interface ListRowProps extends Omit<TouchableProps, "children" | "label"> {
    title: string;
    subtitle?: string;
    icon?: IconName;
    isDestructive?: boolean;
    /** Artwork or a badge. The row is one control, so neither leading nor trailing may hold another. */
    leading?: ReactNode;
    trailing?: ReactNode;
}

export function ListRow({
    title,
    subtitle,
    icon,
    isDestructive,
    leading,
    trailing,
    className,
    ...props
}: ListRowProps): ReactElement {
    return (
        <Touchable
            label={subtitle ? `${title}, ${subtitle}` : title}
            className={mergeClasses("flex-row items-center gap-3 py-2", className)}
            {...props}
        >
            {icon && <Icon name={icon} size={22} color={isDestructive ? COLORS.danger : COLORS.muted} />}
            {leading}
            <View className="flex-1">
                <Text numberOfLines={2} className={mergeClasses("font-medium", isDestructive && "text-danger")}>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="caption" numberOfLines={3}>
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            {trailing}
        </Touchable>
    );
}
