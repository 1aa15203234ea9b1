import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { heardPulseBpm$, setHeardPulseBpm } from "@/systems/soundscape/pulseTempo";

const STEP_BPM = 2;

export function PulseTempoStepper(): ReactElement {
    const bpm = Math.round(useValue(heardPulseBpm$));

    return (
        <View className="flex-row items-center gap-2 border-divider border-t pt-3">
            <Text className="flex-1 font-medium">Pulse tempo</Text>
            <IconButton icon="remove" label="Slower pulse" onPress={() => setHeardPulseBpm(bpm - STEP_BPM)} />
            <Text isTabular className="min-w-20 text-center">
                {bpm} BPM
            </Text>
            <IconButton icon="add" label="Faster pulse" onPress={() => setHeardPulseBpm(bpm + STEP_BPM)} />
        </View>
    );
}
