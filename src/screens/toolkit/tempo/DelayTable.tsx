import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Text } from "@/components/Text";
import { getDelayMs, NOTE_DIVISIONS, NOTE_MODIFIERS } from "@/music/tempo";
import { ToolSection } from "@/screens/toolkit/ToolSection";
import { TimeCell } from "@/screens/toolkit/tempo/TimeCell";
import { useToolLayout } from "@/screens/toolkit/useToolLayout";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";
import { mergeClasses } from "@/utils/mergeClasses";

const COPY_UNIT_OPTIONS = [
    { value: "ms", label: "ms" },
    { value: "Hz", label: "Hz" },
] as const;

/** With large text, the three columns of each note value become a list. */
export function DelayTable(): ReactElement {
    const { hasLargeText, isCompact } = useToolLayout();
    const bpm = useValue(toolSettings$.bpm);
    const copyUnit = useValue(toolSettings$.copyUnit);

    return (
        <ToolSection
            title="Delay · tap to copy"
            accessory={
                <View className="w-[34%] max-w-[140px]">
                    <SegmentedControl
                        label="Unit to copy"
                        options={COPY_UNIT_OPTIONS}
                        value={copyUnit}
                        onChange={(unit) => toolSettings$.copyUnit.set(unit)}
                    />
                </View>
            }
        >
            <Card className={mergeClasses("py-0", isCompact ? "px-2" : "px-3")}>
                {!hasLargeText && (
                    <View aria-hidden className="flex-row border-divider border-b py-2.5 pl-9">
                        {NOTE_MODIFIERS.map((modifier) => (
                            <Text key={modifier} variant="label" className="flex-1 text-right">
                                {modifier}
                            </Text>
                        ))}
                    </View>
                )}
                {NOTE_DIVISIONS.map((division, rowIndex) => (
                    <View
                        key={division}
                        className={mergeClasses("flex-row items-center border-divider", rowIndex > 0 && "border-t")}
                    >
                        <Text aria-hidden className="min-w-9 font-semibold text-muted">
                            1/{division}
                        </Text>
                        <View className={mergeClasses("flex-1", !hasLargeText && "flex-row")}>
                            {NOTE_MODIFIERS.map((modifier) => (
                                <TimeCell
                                    key={modifier}
                                    isPeriod
                                    name={`1/${division} ${modifier}`}
                                    durationMs={getDelayMs(bpm, division, modifier)}
                                    className={mergeClasses("items-end py-1.5", !hasLargeText && "flex-1")}
                                >
                                    {hasLargeText && <Text variant="label">{modifier}</Text>}
                                </TimeCell>
                            ))}
                        </View>
                    </View>
                ))}
            </Card>
        </ToolSection>
    );
}
