import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { Chip } from "@/components/Chip";
import { KeySheet } from "@/components/KeySheet";
import { formatKeyName, formatSpokenName } from "@/music/spelling";
import { referenceHz$ } from "@/systems/settings/tuning";
import { soundscape$ } from "@/systems/soundscape/soundscape";

export function KeyButton(): ReactElement {
    const root = useValue(soundscape$.mix.root);
    const scale = useValue(soundscape$.mix.scale);
    const referenceHz = useValue(referenceHz$);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const keyName = formatKeyName({ root, scale });

    return (
        <>
            <Chip
                label={keyName}
                aria-label={`Key: ${formatSpokenName(keyName)}`}
                trailingIcon="chevron-down"
                onPress={() => setIsSheetOpen(true)}
            />
            <KeySheet
                isOpen={isSheetOpen}
                musicalKey={{ root, scale }}
                referenceHz={referenceHz}
                onKeyChange={(musicalKey) => soundscape$.mix.assign(musicalKey)}
                onReferenceChange={(nextReferenceHz) => referenceHz$.set(nextReferenceHz)}
                onClose={() => setIsSheetOpen(false)}
            />
        </>
    );
}
