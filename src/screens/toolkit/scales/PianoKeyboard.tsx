import { useValue } from "@legendapp/state/react";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useIsScreenVisible } from "@/hooks/useIsScreenVisible";
import { useLayout } from "@/hooks/useLayout";
import { getPitchClass } from "@/music/scales";
import { getMidiNote } from "@/music/spelling";
import { layOutKeys } from "@/screens/toolkit/scales/keyboardLayout";
import { PianoKey } from "@/screens/toolkit/scales/PianoKey";
import { useKeyboardGesture } from "@/screens/toolkit/scales/useKeyboardGesture";
import { getHighlightedChord, resetKeyboard } from "@/systems/toolkit/scalesTool";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";

const MIN_ROW_HEIGHT = 108;
const MAX_ROW_HEIGHT = 420;

export function PianoKeyboard(): ReactElement {
    const { isLandscape } = useLayout();
    const isScreenVisible = useIsScreenVisible();
    const musicalKey = useValue(toolSettings$.key);
    const octave = useValue(toolSettings$.keyboardOctave);
    const highlightedChord = useValue(getHighlightedChord);
    const rowCount = isLandscape ? 1 : 2;
    const keys = layOutKeys(getMidiNote(0, octave), rowCount);
    const { gesture, onLayout } = useKeyboardGesture(keys);

    useEffect(() => (isScreenVisible ? resetKeyboard : undefined), [isScreenVisible]);

    return (
        <GestureDetector gesture={gesture}>
            <View
                collapsable={false}
                className="-mx-px grow"
                style={{ minHeight: rowCount * MIN_ROW_HEIGHT, maxHeight: rowCount * MAX_ROW_HEIGHT }}
                onLayout={onLayout}
            >
                {keys.map((layout) => (
                    <PianoKey
                        key={layout.midiNote}
                        layout={layout}
                        musicalKey={musicalKey}
                        isChordTone={highlightedChord?.pitchClasses.includes(getPitchClass(layout.midiNote)) ?? false}
                    />
                ))}
            </View>
        </GestureDetector>
    );
}
