import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { formatCents, formatHz, HIGHEST_AUDIBLE_NOTE, LOWEST_AUDIBLE_NOTE } from "@/music/frequency";
import { convertMidiNoteToHz } from "@/music/pitch";
import { formatSpokenName, spellNote } from "@/music/spelling";
import { CentsMeter } from "@/screens/toolkit/notes/CentsMeter";
import { TOOL_COLORS } from "@/screens/toolkit/toolColors";
import { referenceHz$ } from "@/systems/settings/tuning";
import { getCurrentReading, selectNote } from "@/systems/toolkit/notesTool";
import { COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

export function ReadingCard(): ReactElement {
    const { isTablet, isPhoneLandscape } = useLayout();
    const { midiNote, cents } = useValue(getCurrentReading);
    const referenceHz = useValue(referenceHz$);
    const { name, octave } = spellNote(midiNote);
    const [letter, accidental] = name;
    const smallSizeClass = isTablet ? "text-[58px]" : "text-[40px]";
    const centsText = `${formatCents(cents)} ${Math.abs(cents) === 1 ? "cent" : "cents"}`;
    const color = cents === 0 ? COLORS.success : TOOL_COLORS.notes;

    return (
        <Card className={mergeClasses("grow items-center justify-center", isPhoneLandscape && "pt-0 pb-2")}>
            <View className="w-full max-w-[460px]">
                <View accessible role="img" aria-label={`${formatSpokenName(name)} ${octave}, ${centsText}`}>
                    <CentsMeter cents={cents} color={color} />
                    <Text
                        variant="display"
                        className={mergeClasses("-mt-[16%] text-center", isTablet && "text-[124px] leading-[140px]")}
                    >
                        {letter}
                        <Text variant="display" className={smallSizeClass}>
                            {accidental}
                        </Text>
                        <Text variant="display" className={mergeClasses("text-muted", smallSizeClass)}>
                            {octave}
                        </Text>
                    </Text>
                </View>
                <View className="flex-row items-center gap-2">
                    <IconButton
                        icon="chevron-back"
                        label="Previous note"
                        disabled={midiNote <= LOWEST_AUDIBLE_NOTE}
                        onPress={() => selectNote(midiNote - 1)}
                    />
                    <View className="flex-1">
                        <Text variant="heading" className="text-center" style={{ color }}>
                            {centsText}
                        </Text>
                        <Text variant="caption" className="text-center">
                            {`${name}${octave} is ${formatHz(convertMidiNoteToHz(midiNote, referenceHz))} Hz`}
                        </Text>
                    </View>
                    <IconButton
                        icon="chevron-forward"
                        label="Next note"
                        disabled={midiNote >= HIGHEST_AUDIBLE_NOTE}
                        onPress={() => selectNote(midiNote + 1)}
                    />
                </View>
            </View>
        </Card>
    );
}
