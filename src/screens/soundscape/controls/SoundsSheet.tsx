import type { ReactElement } from "react";
import { View } from "react-native";
import { LAYER_IDS } from "@/audio/soundscape/mix";
import { Sheet, type SheetVisibility } from "@/components/Sheet";
import { InstrumentPicker } from "@/screens/soundscape/controls/InstrumentPicker";
import { PulseTempoStepper } from "@/screens/soundscape/controls/PulseTempoStepper";

export function SoundsSheet(visibility: SheetVisibility): ReactElement {
    return (
        <Sheet title="Sounds" {...visibility}>
            <View className="gap-1">
                {LAYER_IDS.map((layerId) => (
                    <InstrumentPicker key={layerId} layerId={layerId} />
                ))}
            </View>
            <PulseTempoStepper />
        </Sheet>
    );
}
