import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";

export function ToolReadout({ value, unit, color }: { value: string; unit: string; color: string }): ReactElement {
    return (
        <View className="-mr-2 flex-row flex-wrap items-baseline gap-x-1.5">
            <Text variant="readout" style={{ color }}>
                {value}
            </Text>
            <Text variant="label" className="normal-case">
                {unit}
            </Text>
        </View>
    );
}
