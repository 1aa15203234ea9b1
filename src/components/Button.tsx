import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable, type TouchableProps } from "@/components/Touchable";
import { COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

const VARIANTS = {
    primary: { className: "bg-button", color: COLORS.foreground },
    light: { className: "bg-foreground", color: COLORS.canvas },
    secondary: { className: "bg-white/10", color: COLORS.foreground },
    danger: { className: "bg-danger/15", color: COLORS.danger },
    link: { className: "min-h-11 min-w-11 px-0", color: COLORS.link },
    dangerLink: { className: "min-h-11 min-w-11 px-0", color: COLORS.danger },
} as const;

interface ButtonProps extends Omit<TouchableProps, "children"> {
    variant?: keyof typeof VARIANTS;
    icon?: IconName;
    /** Shows a spinner and ignores presses. */
    isBusy?: boolean;
}

export function Button({
    variant = "primary",
    icon,
    isBusy,
    disabled,
    className,
    ...props
}: ButtonProps): ReactElement {
    const { color } = VARIANTS[variant];
    const isLink = variant === "link" || variant === "dangerLink";

    return (
        <Touchable
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            className={mergeClasses(
                "min-h-12 flex-row items-center justify-center gap-2 rounded-control px-4 py-2",
                VARIANTS[variant].className,
                isBusy && "opacity-80",
                className,
            )}
            {...props}
        >
            {isBusy && <ActivityIndicator aria-hidden color={color} />}
            {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
            <Text
                className={mergeClasses("shrink text-center", isLink ? "font-medium" : "font-semibold")}
                style={{ color }}
            >
                {props.label}
            </Text>
        </Touchable>
    );
}
