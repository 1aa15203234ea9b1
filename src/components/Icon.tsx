import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { COLORS } from "@/theme/colors";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: string;
}

export function Icon({ name, size = 20, color = COLORS.foreground }: IconProps): ReactElement {
    return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
