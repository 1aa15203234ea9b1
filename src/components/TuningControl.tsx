import type { ReactElement } from "react";
import { View } from "react-native";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Text } from "@/components/Text";
import { REFERENCE_HZ_OPTIONS, type ReferenceHz } from "@/music/pitch";

const OPTIONS = REFERENCE_HZ_OPTIONS.map((value) => ({ value, label: `${value} Hz` }));

interface TuningControlProps {
    referenceHz: ReferenceHz;
    onChange: (referenceHz: ReferenceHz) => void;
}

export function TuningControl({ referenceHz, onChange }: TuningControlProps): ReactElement {
    return (
        <View className="gap-2">
            <Text variant="label">Tuning reference</Text>
            <SegmentedControl label="Tuning reference" options={OPTIONS} value={referenceHz} onChange={onChange} />
        </View>
    );
}
