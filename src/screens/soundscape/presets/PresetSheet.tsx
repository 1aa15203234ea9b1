import type { ReactElement } from "react";
import { View } from "react-native";
import { BUILT_IN_PRESETS } from "@/audio/soundscape/presets";
import { Sheet, type SheetVisibility } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { PresetRow } from "@/screens/soundscape/presets/PresetRow";
import { SavedPresetList } from "@/screens/soundscape/presets/SavedPresetList";
import { convertBuiltInPreset } from "@/systems/soundscape/soundscape";

const PRESET_GROUPS = [
    { title: "For sleep", presets: BUILT_IN_PRESETS.filter((preset) => preset.isForSleep) },
    { title: "For focus", presets: BUILT_IN_PRESETS.filter((preset) => !preset.isForSleep) },
];

export function PresetSheet(visibility: SheetVisibility): ReactElement {
    return (
        <Sheet title="Presets" {...visibility}>
            {PRESET_GROUPS.map(({ title, presets }) => (
                <View key={title}>
                    <Text variant="label" className="pb-1">
                        {title}
                    </Text>
                    {presets.map((preset) => (
                        <PresetRow
                            key={preset.id}
                            preset={convertBuiltInPreset(preset)}
                            subtitle={preset.description}
                        />
                    ))}
                </View>
            ))}
            <SavedPresetList />
        </Sheet>
    );
}
