import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { OctaveStepper } from "@/screens/toolkit/OctaveStepper";
import { InstrumentPicker } from "@/screens/toolkit/scales/InstrumentPicker";
import { KEYBOARD_OCTAVE_COUNT } from "@/screens/toolkit/scales/keyboardLayout";
import { MAX_KEYBOARD_OCTAVE, MIN_KEYBOARD_OCTAVE, toolSettings$ } from "@/systems/toolkit/toolSettings";

export function KeyboardControls(): ReactElement {
    const octave = useValue(toolSettings$.keyboardOctave);

    return (
        <View className="flex-row flex-wrap justify-between gap-x-2">
            <InstrumentPicker />
            <OctaveStepper
                text={`C${octave}–B${octave + KEYBOARD_OCTAVE_COUNT - 1}`}
                canStepDown={octave > MIN_KEYBOARD_OCTAVE}
                canStepUp={octave < MAX_KEYBOARD_OCTAVE}
                onStep={(direction) => toolSettings$.keyboardOctave.set(octave + direction)}
            />
        </View>
    );
}
