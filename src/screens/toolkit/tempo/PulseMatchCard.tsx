import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { SoundscapeMatchCard } from "@/screens/toolkit/SoundscapeMatchCard";
import { TOOL_COLORS } from "@/screens/toolkit/toolColors";
import { getHeardPulseBpm, matchPulseToBpm } from "@/systems/toolkit/tempoTool";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";

export function PulseMatchCard(): ReactElement {
    const bpm = useValue(toolSettings$.bpm);
    const heardPulseBpm = useValue(getHeardPulseBpm);

    return (
        <SoundscapeMatchCard
            valueText={`Pulse at ${heardPulseBpm}`}
            isMatched={heardPulseBpm === bpm}
            matchAction={{ label: `Set to ${bpm}`, onPress: matchPulseToBpm }}
            color={TOOL_COLORS.tempo}
        />
    );
}
