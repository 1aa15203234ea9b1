import { type ClassValue, clsx } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";
import { FONT_SIZES } from "@/theme/typography";

// Without the theme's font sizes, tailwind-merge treats text-body as a color that text-muted overrides.
const resolveConflicts = extendTailwindMerge({
    extend: {
        theme: { borderRadius: ["card", "control"] },
        classGroups: { "font-size": [{ text: Object.keys(FONT_SIZES) }] },
    },
});

export function mergeClasses(...classValues: ClassValue[]): string {
    return resolveConflicts(clsx(classValues));
}
