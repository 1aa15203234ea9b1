import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { Grid } from "@/components/Grid";
import { Waveform } from "@/components/Waveform";
import { getPitchReading } from "@/music/frequency";
import { SCALE_IDS } from "@/music/scales";
import { formatNoteName } from "@/music/spelling";
import { ScalePicture } from "@/screens/create/ScalePicture";
import { ToolCard } from "@/screens/create/ToolCard";
import { ToolReadout } from "@/screens/create/ToolReadout";
import { referenceHz$ } from "@/systems/settings/tuning";
import { takeCount$ } from "@/systems/takes/takes";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";
import { LAYER_COLORS } from "@/theme/colors";
import { formatCount } from "@/utils/format";

export function ToolGrid({ columnCount }: { columnCount: number }): ReactElement {
    const bpm = useValue(toolSettings$.bpm);
    const scale = useValue(toolSettings$.key.scale);
    const frequencyHz = useValue(toolSettings$.frequencyHz);
    const referenceHz = useValue(referenceHz$);
    const takeCount = useValue(takeCount$);
    const noteName = formatNoteName(getPitchReading(frequencyHz, referenceHz).midiNote);

    return (
        <Grid columnCount={columnCount}>
            <ToolCard title="Tempo & Delay" subtitle="Tap, click, copy" href="/tempo">
                <ToolReadout value={String(Math.round(bpm))} unit="BPM" color={LAYER_COLORS.pulse} />
            </ToolCard>
            <ToolCard title="Scales & Chords" subtitle={`${SCALE_IDS.length} scales to play`} href="/scales">
                <ScalePicture scale={scale} />
            </ToolCard>
            <ToolCard title="Notes & Frequencies" subtitle="Hz to note and back" href="/notes">
                <ToolReadout value={noteName} unit={`${Math.round(frequencyHz)} Hz`} color={LAYER_COLORS.dust} />
            </ToolCard>
            <ToolCard
                title="Takes"
                subtitle={takeCount > 0 ? formatCount(takeCount, "recording") : "Record to 24-bit WAV"}
                href="/takes"
            >
                <Waveform progress={0.45} className="h-10" />
            </ToolCard>
        </Grid>
    );
}
