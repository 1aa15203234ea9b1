import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable, type TouchableProps } from "@/components/Touchable";
import { applyOpacity, COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

interface ChipProps extends Omit<TouchableProps, "children"> {
    icon?: IconName;
    trailingIcon?: IconName;
    isSelected?: boolean;
    /** A #rrggbb color for the text and the background's tint. */
    tintColor?: string;
}

/** A pill that shows its label. Pass aria-label when a screen reader needs more than that text. */
export function Chip({
    icon,
    trailingIcon,
    isSelected,
    tintColor = COLORS.foreground,
    className,
    ...props
}: ChipProps): ReactElement {
    const color = isSelected ? COLORS.canvas : tintColor;

    return (
        <Touchable className={mergeClasses("justify-center", className)} {...props}>
            <View
                className="min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-1"
                style={{ backgroundColor: isSelected ? tintColor : applyOpacity(tintColor, 0.11) }}
            >
                {icon && <Icon name={icon} size={16} color={color} />}
                <Text numberOfLines={1} className="shrink font-medium text-[14px]" style={{ color }}>
                    {props.label}
                </Text>
                {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
            </View>
        </Touchable>
    );
}
