import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Chip } from "@/components/Chip";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { formatKeyName } from "@/music/spelling";
import { PresetRow } from "@/screens/soundscape/presets/PresetRow";
import { SavedPresetSheet } from "@/screens/soundscape/presets/SavedPresetSheet";
import { loadPresetFromClipboard } from "@/systems/soundscape/presetLoading";
import { type SavedPreset, savedPresets$, sharePreset } from "@/systems/soundscape/savedPresets";
import { soundscape$ } from "@/systems/soundscape/soundscape";

export function SavedPresetList(): ReactElement {
    const savedPresets = useValue(savedPresets$);
    const [editedPreset, setEditedPreset] = useState<SavedPreset | null>(null);

    return (
        <View className="gap-1">
            <Text variant="label">Your presets</Text>
            {savedPresets.length === 0 && <Text variant="caption">Tap the bookmark to keep a mix here.</Text>}
            {savedPresets.map((preset) => (
                <View key={preset.id} className="flex-row items-center gap-1">
                    <PresetRow preset={preset} subtitle={formatKeyName(preset.mix)} />
                    <IconButton
                        variant="plain"
                        icon="ellipsis-horizontal"
                        label={`Edit ${preset.name}`}
                        onPress={() => setEditedPreset(preset)}
                    />
                </View>
            ))}
            <View className="flex-row flex-wrap gap-x-2">
                <Chip icon="share-outline" label="Share this mix" onPress={() => sharePreset(soundscape$.peek())} />
                <Chip icon="clipboard-outline" label="Paste a link" onPress={loadPresetFromClipboard} />
            </View>
            <SavedPresetSheet preset={editedPreset} onClose={() => setEditedPreset(null)} />
        </View>
    );
}
