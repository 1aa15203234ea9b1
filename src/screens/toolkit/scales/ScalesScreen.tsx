import type { ReactElement } from "react";
import { View } from "react-native";
import { Grid } from "@/components/Grid";
import { useLayout } from "@/hooks/useLayout";
import { ChordGrid } from "@/screens/toolkit/scales/ChordGrid";
import { KeyboardControls } from "@/screens/toolkit/scales/KeyboardControls";
import { KeyControls } from "@/screens/toolkit/scales/KeyControls";
import { KeyMatchCard } from "@/screens/toolkit/scales/KeyMatchCard";
import { PianoKeyboard } from "@/screens/toolkit/scales/PianoKeyboard";
import { ProgressionCard } from "@/screens/toolkit/scales/ProgressionCard";
import { ScaleNotes } from "@/screens/toolkit/scales/ScaleNotes";
import { ToolScreen } from "@/screens/toolkit/ToolScreen";
import { mergeClasses } from "@/utils/mergeClasses";

export function ScalesScreen(): ReactElement {
    const { isLandscape, isPhoneLandscape } = useLayout();

    return (
        <ToolScreen title="Scales & Chords">
            <View className={mergeClasses("grow", isPhoneLandscape ? "gap-0.5" : "gap-2.5")}>
                <View className="flex-row flex-wrap gap-x-2">
                    <KeyControls />
                    {isLandscape && <KeyboardControls />}
                </View>
                {!isLandscape && <ScaleNotes />}
                <PianoKeyboard />
                {!isLandscape && <KeyboardControls />}
                <ChordGrid />
            </View>
            <Grid columnCount={isLandscape ? 2 : 1}>
                <ProgressionCard />
                <View className="grow justify-between gap-3">
                    {isLandscape && <ScaleNotes />}
                    <KeyMatchCard />
                </View>
            </Grid>
        </ToolScreen>
    );
}
