import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { formatKeyName } from "@/music/spelling";
import { SoundscapeMatchCard } from "@/screens/toolkit/SoundscapeMatchCard";
import { TOOL_COLORS } from "@/screens/toolkit/toolColors";
import { getSoundscapeKey } from "@/systems/toolkit/scalesTool";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";

export function KeyMatchCard(): ReactElement {
    const toolKey = useValue(toolSettings$.key);
    const soundscapeKey = useValue(getSoundscapeKey);

    return (
        <SoundscapeMatchCard
            valueText={formatKeyName(soundscapeKey)}
            isMatched={toolKey.root === soundscapeKey.root && toolKey.scale === soundscapeKey.scale}
            matchAction={{ label: "Use its key", onPress: () => toolSettings$.key.set(soundscapeKey) }}
            color={TOOL_COLORS.scales}
        />
    );
}
