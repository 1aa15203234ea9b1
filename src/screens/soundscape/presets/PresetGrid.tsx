import type { ReactElement } from "react";
import { View } from "react-native";
import { BUILT_IN_PRESETS } from "@/audio/soundscape/presets";
import { Grid } from "@/components/Grid";
import { PresetTile } from "@/screens/soundscape/presets/PresetTile";

export function PresetGrid({ columnCount }: { columnCount: number }): ReactElement {
    return (
        <View role="radiogroup" aria-label="Built-in presets" className="-mx-1">
            <Grid columnCount={columnCount} gap={4}>
                {BUILT_IN_PRESETS.map((preset) => (
                    <PresetTile key={preset.id} preset={preset} />
                ))}
            </Grid>
        </View>
    );
}
