import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { roundToDecimals } from "@/music/quantity";
import { TEMPO } from "@/music/tempo";
import { SoundscapeMatchCard } from "@/screens/toolkit/SoundscapeMatchCard";
import { TOOL_COLORS } from "@/screens/toolkit/toolColors";
import { heardPulseBpm$ } from "@/systems/soundscape/pulseTempo";
import { matchPulseToBpm } from "@/systems/toolkit/tempoTool";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";

export function PulseMatchCard(): ReactElement {
    const bpm = useValue(toolSettings$.bpm);
    const heardPulseBpm = roundToDecimals(useValue(heardPulseBpm$), TEMPO.decimalCount);

    return (
        <SoundscapeMatchCard
            valueText={`Pulse at ${heardPulseBpm} BPM`}
            isMatched={heardPulseBpm === bpm}
            matchAction={{ label: `Set to ${bpm}`, onPress: matchPulseToBpm }}
            color={TOOL_COLORS.tempo}
        />
    );
}
