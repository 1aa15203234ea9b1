import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { OptionKeypad } from "@/components/OptionKeypad";
import { useLayout } from "@/hooks/useLayout";
import { HIGHEST_AUDIBLE_NOTE, LOWEST_AUDIBLE_NOTE } from "@/music/frequency";
import { getPitchClass, PITCH_CLASSES, SEMITONES_PER_OCTAVE } from "@/music/scales";
import { spellNote } from "@/music/spelling";
import { OctaveStepper } from "@/screens/toolkit/OctaveStepper";
import { SoundButton } from "@/screens/toolkit/SoundButton";
import { getCurrentReading, selectNote, selectPitchClass } from "@/systems/toolkit/notesTool";

const PITCH_CLASS_OPTIONS = PITCH_CLASSES.map((value) => ({ value, label: spellNote(value).name }));

export function NotePicker(): ReactElement {
    const { hasLargeText } = useLayout();
    const { midiNote } = useValue(getCurrentReading);

    return (
        <>
            <OptionKeypad
                label="Note"
                columnCount={hasLargeText ? 4 : 6}
                options={PITCH_CLASS_OPTIONS}
                value={getPitchClass(midiNote)}
                onChange={selectPitchClass}
            />
            <View className="flex-row items-center gap-3">
                <View className="flex-1">
                    <OctaveStepper
                        text={`Octave ${spellNote(midiNote).octave}`}
                        canStepDown={midiNote - SEMITONES_PER_OCTAVE >= LOWEST_AUDIBLE_NOTE}
                        canStepUp={midiNote + SEMITONES_PER_OCTAVE <= HIGHEST_AUDIBLE_NOTE}
                        onStep={(direction) => selectNote(midiNote + direction * SEMITONES_PER_OCTAVE)}
                    />
                </View>
                <SoundButton soundId="tone" size="large" />
            </View>
        </>
    );
}
