import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Chip } from "@/components/Chip";
import { KeySheet } from "@/components/KeySheet";
import { formatKeyName, formatSpokenName } from "@/music/spelling";
import { ToggleChip } from "@/screens/toolkit/scales/ToggleChip";
import { referenceHz$ } from "@/systems/settings/tuning";
import { isSoundOn$ } from "@/systems/toolkit/toolkitAudio";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";

export function KeyControls(): ReactElement {
    const musicalKey = useValue(toolSettings$.key);
    const referenceHz = useValue(referenceHz$);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const keyName = formatKeyName(musicalKey);

    return (
        <View className="shrink grow flex-row flex-wrap justify-between gap-x-2">
            <Chip
                label={keyName}
                aria-label={`Key and scale: ${formatSpokenName(keyName)}`}
                trailingIcon="chevron-down"
                className="shrink"
                onPress={() => setIsSheetOpen(true)}
            />
            <ToggleChip label="Drone" icon="radio-outline" isOn$={isSoundOn$.drone} />
            <KeySheet
                isOpen={isSheetOpen}
                musicalKey={musicalKey}
                referenceHz={referenceHz}
                onKeyChange={(nextKey) => toolSettings$.key.set(nextKey)}
                onReferenceChange={(nextReferenceHz) => referenceHz$.set(nextReferenceHz)}
                onClose={() => setIsSheetOpen(false)}
            />
        </View>
    );
}
