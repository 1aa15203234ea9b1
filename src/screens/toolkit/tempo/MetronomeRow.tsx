import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Chip } from "@/components/Chip";
import { OptionKeypad } from "@/components/OptionKeypad";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { MAX_BEATS_PER_BAR } from "@/music/tempo";
import { SoundButton } from "@/screens/toolkit/SoundButton";
import { BeatIndicator } from "@/screens/toolkit/tempo/BeatIndicator";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";

const BEAT_COUNT_OPTIONS = Array.from({ length: MAX_BEATS_PER_BAR }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
}));

export function MetronomeRow(): ReactElement {
    const beatsPerBar = useValue(toolSettings$.beatsPerBar);
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <View className="flex-row items-center gap-2">
            <SoundButton soundId="metronome" />
            <BeatIndicator beatsPerBar={beatsPerBar} />
            <Chip
                label={String(beatsPerBar)}
                aria-label={`Beats per bar: ${beatsPerBar}`}
                trailingIcon="chevron-down"
                onPress={() => setIsSheetOpen(true)}
            />
            <Sheet isOpen={isSheetOpen} title="Beats per bar" onClose={() => setIsSheetOpen(false)}>
                <OptionKeypad
                    label="Beats per bar"
                    options={BEAT_COUNT_OPTIONS}
                    value={beatsPerBar}
                    onChange={(beatCount) => toolSettings$.beatsPerBar.set(beatCount)}
                />
                <Text variant="caption">
                    The metronome accents beat 1. Reverb and slow LFO times use the same bar length.
                </Text>
            </Sheet>
        </View>
    );
}
