import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { Grid } from "@/components/Grid";
import { Text } from "@/components/Text";
import { getReverbTimes } from "@/music/tempo";
import { ToolSection } from "@/screens/toolkit/ToolSection";
import { TimeCell } from "@/screens/toolkit/tempo/TimeCell";
import { useToolLayout } from "@/screens/toolkit/useToolLayout";
import { getMeter } from "@/systems/toolkit/tempoTool";

export function ReverbTimes(): ReactElement {
    const { isCompact } = useToolLayout();
    const meter = useValue(getMeter);

    return (
        <ToolSection title="Reverb · in milliseconds">
            <Grid columnCount={isCompact ? 2 : 4} gap={6}>
                {getReverbTimes(meter).map(({ label, preDelayMs, decayMs }) => (
                    <Card key={label} className="px-0 pt-2.5 pb-1">
                        <Text aria-hidden variant="caption" className="text-center font-semibold">
                            {label}
                        </Text>
                        <TimeCell name={`${label} pre-delay`} durationMs={preDelayMs} className="items-center">
                            <Text className="text-label text-subtle">Pre-delay</Text>
                        </TimeCell>
                        <TimeCell name={`${label} decay`} durationMs={decayMs} className="items-center">
                            <Text className="text-label text-subtle">Decay</Text>
                        </TimeCell>
                    </Card>
                ))}
            </Grid>
        </ToolSection>
    );
}
