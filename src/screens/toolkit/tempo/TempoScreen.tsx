import type { ReactElement } from "react";
import { useLayout } from "@/hooks/useLayout";
import { ToolScreen } from "@/screens/toolkit/ToolScreen";
import { DelayTable } from "@/screens/toolkit/tempo/DelayTable";
import { LfoTimes } from "@/screens/toolkit/tempo/LfoTimes";
import { PulseMatchCard } from "@/screens/toolkit/tempo/PulseMatchCard";
import { ReverbTimes } from "@/screens/toolkit/tempo/ReverbTimes";
import { TempoControls } from "@/screens/toolkit/tempo/TempoControls";

export function TempoScreen(): ReactElement {
    const { isLandscape } = useLayout();

    return (
        <ToolScreen
            title="Tempo & Delay"
            details={
                <>
                    <DelayTable />
                    <ReverbTimes />
                    <LfoTimes />
                    {!isLandscape && <PulseMatchCard />}
                </>
            }
        >
            <TempoControls />
            {isLandscape && <PulseMatchCard />}
        </ToolScreen>
    );
}
