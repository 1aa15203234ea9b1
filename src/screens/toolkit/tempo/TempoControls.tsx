import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { TEMPO } from "@/music/tempo";
import { BpmStepper } from "@/screens/toolkit/tempo/BpmStepper";
import { MetronomeRow } from "@/screens/toolkit/tempo/MetronomeRow";
import { TapPad } from "@/screens/toolkit/tempo/TapPad";
import { useQuantityInput } from "@/screens/toolkit/useQuantityInput";
import { useToolLayout } from "@/screens/toolkit/useToolLayout";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";
import { mergeClasses } from "@/utils/mergeClasses";

export function TempoControls(): ReactElement {
    const { isTablet, isLandscape, isCompact } = useToolLayout();
    const bpm = useValue(toolSettings$.bpm);
    const bpmInput = useQuantityInput(TEMPO, bpm, (nextBpm) => toolSettings$.bpm.set(nextBpm));
    const isStacked = isCompact || (isTablet && isLandscape);

    return (
        <View className={mergeClasses("gap-3", isLandscape && "grow")}>
            {bpmInput.errorMessage ? (
                <Notice tone="danger" title={bpmInput.errorMessage} message={`Keeping ${bpm} BPM.`} />
            ) : null}
            <View className={mergeClasses("grow gap-3", !isStacked && "flex-row")}>
                <Card
                    className={mergeClasses(
                        "justify-around gap-1 p-3",
                        isTablet && "gap-4 p-5",
                        !isStacked && "w-[64%]",
                    )}
                >
                    <BpmStepper bpm={bpm} bpmInput={bpmInput} />
                    <MetronomeRow />
                </Card>
                <TapPad />
            </View>
        </View>
    );
}
