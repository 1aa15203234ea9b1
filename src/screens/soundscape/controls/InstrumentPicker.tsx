import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { getInstrument, getLayerInstruments } from "@/audio/bank/manifest";
import type { LayerId } from "@/audio/soundscape/mix";
import { FilterChips } from "@/components/FilterChips";
import { Text } from "@/components/Text";
import { CONTROL_APPEARANCE } from "@/screens/soundscape/controls/controlAppearance";
import { soundscape$ } from "@/systems/soundscape/soundscape";

export function InstrumentPicker({ layerId }: { layerId: LayerId }): ReactElement {
    const instrumentId$ = soundscape$.mix.instrumentIds[layerId];
    const instrumentId = useValue(instrumentId$);
    const { label, color } = CONTROL_APPEARANCE[layerId];

    return (
        <View className="flex-row items-start">
            <View className="min-h-11 min-w-[72px] flex-row items-center gap-2 pr-2">
                <View className="size-2 rounded-full" style={{ backgroundColor: color }} />
                <Text className="font-medium">{label}</Text>
            </View>
            <View className="flex-1">
                <FilterChips
                    isWrapping
                    label={`${label} sound`}
                    options={getLayerInstruments(layerId).map((instrument) => ({
                        value: instrument.id,
                        label: instrument.label,
                    }))}
                    value={getInstrument(layerId, instrumentId).id}
                    onChange={(nextId) => instrumentId$.set(nextId)}
                />
            </View>
        </View>
    );
}
