import type { ReactElement } from "react";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable, type TouchableProps } from "@/components/Touchable";
import { COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

const VARIANT_CLASSES = { tinted: "bg-white/10", light: "bg-foreground", plain: "bg-transparent" } as const;

const SIZES = {
    regular: { className: "size-11", iconSize: 20 },
    large: { className: "size-[52px]", iconSize: 24 },
    extraLarge: { className: "size-16", iconSize: 28 },
} as const;

interface IconButtonProps extends Omit<TouchableProps, "children"> {
    icon: IconName;
    variant?: keyof typeof VARIANT_CLASSES;
    size?: keyof typeof SIZES;
    color?: string;
}

export function IconButton({
    icon,
    variant = "tinted",
    size = "regular",
    color,
    className,
    ...props
}: IconButtonProps): ReactElement {
    const defaultColor = variant === "light" ? COLORS.canvas : COLORS.foreground;

    return (
        <Touchable
            className={mergeClasses(
                "items-center justify-center rounded-full",
                VARIANT_CLASSES[variant],
                SIZES[size].className,
                // A triangle looks centered when it sits right of the geometric center.
                icon === "play" && "pl-0.5",
                className,
            )}
            {...props}
        >
            <Icon name={icon} size={SIZES[size].iconSize} color={color ?? defaultColor} />
        </Touchable>
    );
}
