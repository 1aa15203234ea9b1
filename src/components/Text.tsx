import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native";
import { mergeClasses } from "@/utils/mergeClasses";

// Large type scales less than body text, as in the system's own text styles.
const VARIANTS = {
    display: { className: "font-light text-display", maxFontScale: 1.1 },
    readout: { className: "font-light text-readout", maxFontScale: 1.2 },
    title: { className: "font-bold text-title tracking-[-0.6px]", maxFontScale: 1.4 },
    headline: { className: "font-semibold text-headline tracking-[-0.3px]", maxFontScale: 1.6 },
    heading: { className: "font-semibold text-heading tracking-[-0.2px]", maxFontScale: 1.8 },
    lead: { className: "text-lead", maxFontScale: 2 },
    body: { className: "text-body", maxFontScale: 2 },
    caption: { className: "text-caption text-muted", maxFontScale: 2 },
    label: { className: "font-semibold text-label text-subtle uppercase tracking-[1px]", maxFontScale: 2 },
} as const;

const TABULAR_NUMERALS: TextStyle = { fontVariant: ["tabular-nums"] };

interface TextProps extends NativeTextProps {
    variant?: keyof typeof VARIANTS;
    /** Gives digits equal widths, so a changing number does not shift. */
    isTabular?: boolean;
    /** Never an array: NativeWind appends to it at each render, and React Compiler reuses it. */
    style?: TextStyle;
}

export function Text({ variant = "body", isTabular, className, style, ...props }: TextProps): ReactElement {
    return (
        <NativeText
            maxFontSizeMultiplier={VARIANTS[variant].maxFontScale}
            className={mergeClasses("font-sans text-foreground", VARIANTS[variant].className, className)}
            style={isTabular ? { ...TABULAR_NUMERALS, ...style } : style}
            {...props}
        />
    );
}
