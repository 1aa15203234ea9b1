import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { Grid } from "@/components/Grid";
import { Text } from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { getPeriodMs, getWavelengthCm } from "@/music/frequency";
import { getCurrentReading } from "@/systems/toolkit/notesTool";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";

export function PitchMeasures(): ReactElement {
    const { hasLargeText } = useLayout();
    const frequencyHz = useValue(toolSettings$.frequencyHz);
    const { midiNote } = useValue(getCurrentReading);
    const measures = [
        { label: "MIDI note", text: String(midiNote) },
        { label: "One cycle", text: `${getPeriodMs(frequencyHz)} ms` },
        { label: "Wavelength", text: `${getWavelengthCm(frequencyHz)} cm` },
    ];

    return (
        <Grid columnCount={hasLargeText ? 1 : measures.length} gap={6}>
            {measures.map(({ label, text }) => (
                <Card key={label} accessible className="items-center px-0 py-2.5">
                    <Text variant="caption">{label}</Text>
                    <Text className="font-semibold">{text}</Text>
                </Card>
            ))}
        </Grid>
    );
}
