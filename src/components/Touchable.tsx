import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";
import { mergeClasses } from "@/utils/mergeClasses";

export interface TouchableProps extends PressableProps {
    /** What a screen reader announces. */
    label: string;
}

/** The base of every control: a role, a label, a 44 pt target and feedback on touch-down. */
export function Touchable({ label, role = "button", className, ...props }: TouchableProps): ReactElement {
    return (
        <Pressable
            role={role}
            aria-label={label}
            className={mergeClasses("min-h-11 active:opacity-60", props.disabled && "opacity-40", className)}
            {...props}
        />
    );
}
