import type { ReactElement } from "react";
import { useLayout } from "@/hooks/useLayout";
import { BandCard } from "@/screens/toolkit/notes/BandCard";
import { HarmonicList } from "@/screens/toolkit/notes/HarmonicList";
import { PitchControls } from "@/screens/toolkit/notes/PitchControls";
import { PitchMeasures } from "@/screens/toolkit/notes/PitchMeasures";
import { ReadingCard } from "@/screens/toolkit/notes/ReadingCard";
import { ToolScreen } from "@/screens/toolkit/ToolScreen";

export function NotesScreen(): ReactElement {
    const { isPhoneLandscape } = useLayout();

    return (
        <ToolScreen
            title="Notes & Frequencies"
            details={
                <>
                    {isPhoneLandscape && <PitchControls />}
                    <BandCard />
                    <PitchMeasures />
                    <HarmonicList />
                </>
            }
        >
            <ReadingCard />
            {!isPhoneLandscape && <PitchControls />}
        </ToolScreen>
    );
}
