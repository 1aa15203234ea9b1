import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { SegmentedControl } from "@/components/SegmentedControl";
import { TuningControl } from "@/components/TuningControl";
import { FrequencyField } from "@/screens/toolkit/notes/FrequencyField";
import { NotePicker } from "@/screens/toolkit/notes/NotePicker";
import { referenceHz$ } from "@/systems/settings/tuning";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";

const INPUT_MODE_OPTIONS = [
    { value: "frequency", label: "Enter Hz" },
    { value: "note", label: "Pick a note" },
] as const;

export function PitchControls(): ReactElement {
    const inputMode = useValue(toolSettings$.pitchInputMode);
    const referenceHz = useValue(referenceHz$);

    return (
        <>
            <SegmentedControl
                label="Input"
                options={INPUT_MODE_OPTIONS}
                value={inputMode}
                onChange={(nextInputMode) => toolSettings$.pitchInputMode.set(nextInputMode)}
            />
            {inputMode === "frequency" ? <FrequencyField /> : <NotePicker />}
            <TuningControl
                referenceHz={referenceHz}
                onChange={(nextReferenceHz) => referenceHz$.set(nextReferenceHz)}
            />
        </>
    );
}
