import type { ReactElement } from "react";
import { OptionKeypad } from "@/components/OptionKeypad";
import { OptionList } from "@/components/OptionList";
import { Sheet } from "@/components/Sheet";
import { TuningControl } from "@/components/TuningControl";
import { useLayout } from "@/hooks/useLayout";
import type { ReferenceHz } from "@/music/pitch";
import { type MusicalKey, PITCH_CLASSES, SCALE_IDS, SCALES } from "@/music/scales";
import { getRootName } from "@/music/spelling";

const SCALE_OPTIONS = SCALE_IDS.map((scale) => ({ value: scale, label: SCALES[scale].label }));

interface KeySheetProps {
    isOpen: boolean;
    musicalKey: MusicalKey;
    referenceHz: ReferenceHz;
    onKeyChange: (musicalKey: MusicalKey) => void;
    onReferenceChange: (referenceHz: ReferenceHz) => void;
    onClose: () => void;
}

export function KeySheet({
    isOpen,
    musicalKey: { root, scale },
    referenceHz,
    onKeyChange,
    onReferenceChange,
    onClose,
}: KeySheetProps): ReactElement {
    const { isPhoneLandscape, hasLargeText } = useLayout();
    const scaleColumnCount = (isPhoneLandscape ? 3 : 2) - (hasLargeText ? 1 : 0);

    return (
        <Sheet isOpen={isOpen} title="Key and scale" onClose={onClose}>
            <OptionKeypad
                label="Root note"
                options={PITCH_CLASSES.map((value) => ({ value, label: getRootName({ root: value, scale }) }))}
                value={root}
                onChange={(nextRoot) => onKeyChange({ root: nextRoot, scale })}
            />
            <OptionList
                label="Scale"
                columnCount={scaleColumnCount}
                options={SCALE_OPTIONS}
                value={scale}
                onChange={(nextScale) => onKeyChange({ root, scale: nextScale })}
            />
            <TuningControl referenceHz={referenceHz} onChange={onReferenceChange} />
        </Sheet>
    );
}
