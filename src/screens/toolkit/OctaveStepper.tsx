import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";

interface OctaveStepperProps {
    text: string;
    canStepDown: boolean;
    canStepUp: boolean;
    onStep: (direction: 1 | -1) => void;
}

export function OctaveStepper({ text, canStepDown, canStepUp, onStep }: OctaveStepperProps): ReactElement {
    return (
        <View className="flex-row items-center justify-between">
            <View className="absolute inset-x-0 inset-y-1 rounded-full bg-white/10" />
            <IconButton
                variant="plain"
                icon="remove"
                label="Octave down"
                disabled={!canStepDown}
                onPress={() => onStep(-1)}
            />
            <Text isTabular className="shrink text-center font-medium text-[14px]">
                {text}
            </Text>
            <IconButton variant="plain" icon="add" label="Octave up" disabled={!canStepUp} onPress={() => onStep(1)} />
        </View>
    );
}
