import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useLayout } from "@/hooks/useLayout";
import { findBand } from "@/music/bands";
import { formatCents, formatHz, getPitchReading, listHarmonics } from "@/music/frequency";
import { formatNoteName, formatSpokenName } from "@/music/spelling";
import { BAND_DESCRIPTIONS } from "@/screens/toolkit/notes/bandDescriptions";
import { ToolSection } from "@/screens/toolkit/ToolSection";
import { referenceHz$ } from "@/systems/settings/tuning";
import { selectFrequency } from "@/systems/toolkit/notesTool";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";
import { mergeClasses } from "@/utils/mergeClasses";

export function HarmonicList(): ReactElement {
    const { isTablet } = useLayout();
    const harmonics = listHarmonics(useValue(toolSettings$.frequencyHz));
    const referenceHz = useValue(referenceHz$);

    return (
        <ToolSection title="Harmonics · tap to go there">
            <Card className="py-0">
                {harmonics.length === 0 && (
                    <Text variant="caption" className="py-3.5">
                        Every harmonic of this pitch is too high to hear.
                    </Text>
                )}
                {harmonics.map(({ harmonicNumber, frequencyHz }, rowIndex) => {
                    const { midiNote, cents } = getPitchReading(frequencyHz, referenceHz);
                    const noteName = formatNoteName(midiNote);
                    return (
                        <Touchable
                            key={harmonicNumber}
                            label={`Harmonic ${harmonicNumber}, ${formatSpokenName(noteName)}, ${formatHz(frequencyHz)} Hz`}
                            className={mergeClasses(
                                "flex-row flex-wrap content-center items-center gap-x-2 border-divider",
                                rowIndex > 0 && "border-t",
                                isTablet && "min-h-[53px]",
                            )}
                            onPress={() => selectFrequency(frequencyHz)}
                        >
                            <Text isTabular className="min-w-8 text-muted">
                                ×{harmonicNumber}
                            </Text>
                            <Text className="font-semibold">{noteName}</Text>
                            <Text variant="caption" className="grow">
                                {cents === 0 ? "" : `${formatCents(cents)}¢`}
                            </Text>
                            <Text isTabular>{formatHz(frequencyHz)} Hz</Text>
                            <View
                                className="size-2 rounded-full"
                                style={{ backgroundColor: BAND_DESCRIPTIONS[findBand(frequencyHz).id].color }}
                            />
                        </Touchable>
                    );
                })}
            </Card>
        </ToolSection>
    );
}
