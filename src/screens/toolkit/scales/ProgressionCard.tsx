import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Grid } from "@/components/Grid";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { SoundButton } from "@/screens/toolkit/SoundButton";
import { ProgressionStep } from "@/screens/toolkit/scales/ProgressionStep";
import { getProgressionChords, selectNextProgression } from "@/systems/toolkit/scalesTool";

/** Four longer names do not fit in one row. */
const MAX_SHORT_NAME_LENGTH = 4;

export function ProgressionCard(): ReactElement {
    const { hasLargeText } = useLayout();
    const chords = useValue(getProgressionChords);
    const hasLongName = chords.some(({ name }) => name.length > MAX_SHORT_NAME_LENGTH);
    const columnCount = (hasLongName ? 2 : 4) / (hasLargeText ? 2 : 1);

    return (
        <Card className="grow justify-between gap-2.5">
            <View className="flex-row items-center gap-2">
                <View className="flex-1">
                    <Text role="heading" className="font-semibold">
                        Slow progression
                    </Text>
                    <Text variant="caption">{chords.map(({ numeral }) => numeral).join(" – ")} · loops</Text>
                </View>
                <IconButton icon="shuffle" label="Next progression" onPress={selectNextProgression} />
                <SoundButton soundId="progression" />
            </View>
            <Grid columnCount={columnCount} gap={8}>
                {[...chords.entries()].map(([chordIndex, chord]) => (
                    <ProgressionStep key={chordIndex} chord={chord} chordIndex={chordIndex} />
                ))}
            </Grid>
        </Card>
    );
}
