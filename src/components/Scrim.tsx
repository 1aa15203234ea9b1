import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { applyOpacity, COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

/** Fades the lower part of its parent to the canvas color, so that text on a picture keeps its contrast. */
export function Scrim({ className }: { className?: string }): ReactElement {
    return (
        <LinearGradient
            pointerEvents="none"
            colors={[applyOpacity(COLORS.canvas, 0), applyOpacity(COLORS.canvas, 0.6), COLORS.canvas]}
            className={mergeClasses("absolute inset-x-0 bottom-0 h-24", className)}
        />
    );
}
