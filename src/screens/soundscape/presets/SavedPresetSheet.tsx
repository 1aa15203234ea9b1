import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { NameForm } from "@/components/NameForm";
import { Sheet } from "@/components/Sheet";
import { MAX_PRESET_NAME_LENGTH } from "@/systems/soundscape/preset";
import { deletePreset, renamePreset, type SavedPreset, sharePreset } from "@/systems/soundscape/savedPresets";

interface SavedPresetSheetProps {
    /** The sheet is closed while this is null. */
    preset: SavedPreset | null;
    onClose: () => void;
}

export function SavedPresetSheet({ preset, onClose }: SavedPresetSheetProps): ReactElement {
    return (
        <Sheet isOpen={preset !== null} title="Edit preset" closeLabel="Cancel" onClose={onClose}>
            {preset && (
                <>
                    <NameForm
                        initialName={preset.name}
                        maxLength={MAX_PRESET_NAME_LENGTH}
                        submitLabel="Rename"
                        autoFocus={false}
                        onSubmit={(name) => {
                            renamePreset(preset.id, name);
                            onClose();
                        }}
                    />
                    <View className="flex-row gap-3">
                        <Button
                            variant="secondary"
                            icon="share-outline"
                            label="Share"
                            className="flex-1"
                            onPress={() => sharePreset(preset)}
                        />
                        <Button
                            variant="danger"
                            icon="trash-outline"
                            label="Delete"
                            className="flex-1"
                            onPress={() => {
                                onClose();
                                void deletePreset(preset);
                            }}
                        />
                    </View>
                </>
            )}
        </Sheet>
    );
}
