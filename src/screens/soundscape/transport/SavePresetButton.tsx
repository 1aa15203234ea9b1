import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { IconButton } from "@/components/IconButton";
import { NameForm } from "@/components/NameForm";
import { Sheet } from "@/components/Sheet";
import { MAX_PRESET_NAME_LENGTH } from "@/systems/soundscape/preset";
import { saveCurrentMix } from "@/systems/soundscape/savedPresets";
import { soundscape$ } from "@/systems/soundscape/soundscape";

export function SavePresetButton(): ReactElement {
    const currentName = useValue(soundscape$.name);
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <>
            <IconButton icon="bookmark-outline" label="Save as preset" onPress={() => setIsSheetOpen(true)} />
            <Sheet
                isOpen={isSheetOpen}
                title="Save as preset"
                closeLabel="Cancel"
                onClose={() => setIsSheetOpen(false)}
            >
                <NameForm
                    initialName={currentName}
                    maxLength={MAX_PRESET_NAME_LENGTH}
                    submitLabel="Save"
                    onSubmit={(name) => {
                        saveCurrentMix(name);
                        setIsSheetOpen(false);
                    }}
                />
            </Sheet>
        </>
    );
}
