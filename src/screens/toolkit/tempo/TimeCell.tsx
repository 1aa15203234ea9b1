import { useValue } from "@legendapp/state/react";
import type { ReactElement, ReactNode } from "react";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { formatMs, formatRateHz } from "@/music/tempo";
import { useToolLayout } from "@/screens/toolkit/useToolLayout";
import { copiedValueId$, copyValue } from "@/systems/toolkit/tempoTool";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";
import { mergeClasses } from "@/utils/mergeClasses";

interface TimeCellProps {
    /** What a screen reader announces before the value, such as "1/8 dotted". */
    name: string;
    durationMs: number;
    /** A period also has a rate in Hz, and the copy unit selects which of the two a tap copies. */
    isPeriod?: boolean;
    className: string;
    /** Shown above the value. */
    children?: ReactNode;
}

export function TimeCell({ name, durationMs, isPeriod, className, children }: TimeCellProps): ReactElement {
    const { isCompact, hasLargeText } = useToolLayout();
    const hasSmallType = isCompact && !hasLargeText;
    const copyUnit = useValue(toolSettings$.copyUnit);
    const unit = isPeriod ? copyUnit : "ms";
    const otherUnit = unit === "ms" ? "Hz" : "ms";
    const texts = { ms: formatMs(durationMs), Hz: formatRateHz(durationMs) };
    const label = `${name}, ${texts[unit]} ${unit}`;
    const isCopied = useValue(copiedValueId$) === label;

    return (
        <Touchable
            label={label}
            accessibilityHint="Copies the number"
            className={mergeClasses("justify-center", className)}
            onPress={() => copyValue({ id: label, text: texts[unit], unit })}
        >
            {children}
            <Text
                isTabular
                className={mergeClasses(
                    "font-semibold tracking-[-0.3px]",
                    hasSmallType && "text-[12px] leading-4",
                    isCopied && "text-link",
                )}
            >
                {texts[unit]}
                {isPeriod && (
                    <Text
                        className={mergeClasses("font-normal text-muted", hasSmallType ? "text-[10px]" : "text-[12px]")}
                    >
                        {" "}
                        {unit}
                    </Text>
                )}
            </Text>
            {isPeriod && (
                <Text isTabular className="text-[12px] text-subtle leading-4">
                    {texts[otherUnit]} {otherUnit}
                </Text>
            )}
        </Touchable>
    );
}
