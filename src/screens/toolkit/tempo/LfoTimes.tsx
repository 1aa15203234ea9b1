import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { CARD_CLASSES } from "@/components/Card";
import { Grid } from "@/components/Grid";
import { Text } from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { getBarsMs, LFO_BAR_COUNTS } from "@/music/tempo";
import { ToolSection } from "@/screens/toolkit/ToolSection";
import { TimeCell } from "@/screens/toolkit/tempo/TimeCell";
import { getMeter } from "@/systems/toolkit/tempoTool";
import { mergeClasses } from "@/utils/mergeClasses";

export function LfoTimes(): ReactElement {
    const { isTablet, hasLargeText } = useLayout();
    const meter = useValue(getMeter);
    const columnCount = (isTablet ? 4 : 2) / (hasLargeText ? 2 : 1);

    return (
        <ToolSection title="Slow LFO · one cycle">
            <Grid columnCount={columnCount} gap={6}>
                {LFO_BAR_COUNTS.map((barCount) => (
                    <TimeCell
                        key={barCount}
                        isPeriod
                        name={`${barCount} bars`}
                        durationMs={getBarsMs(meter, barCount)}
                        className={mergeClasses(CARD_CLASSES, "items-center px-0 py-2.5")}
                    >
                        <Text variant="caption" className="pb-0.5 font-semibold">
                            {barCount} bars
                        </Text>
                    </TimeCell>
                ))}
            </Grid>
        </ToolSection>
    );
}
