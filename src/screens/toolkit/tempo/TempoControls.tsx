import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { BpmStepper } from "@/screens/toolkit/tempo/BpmStepper";
import { MetronomeRow } from "@/screens/toolkit/tempo/MetronomeRow";
import { TapPad } from "@/screens/toolkit/tempo/TapPad";
import { useToolLayout } from "@/screens/toolkit/useToolLayout";
import { mergeClasses } from "@/utils/mergeClasses";

export function TempoControls(): ReactElement {
    const { isTablet, isSplit, isCompact } = useToolLayout();
    const isStacked = isCompact || (isTablet && isSplit);

    return (
        <View className={mergeClasses("grow gap-3", !isStacked && "flex-row")}>
            <Card
                className={mergeClasses("justify-around gap-1 p-3", isTablet && "gap-4 p-5", !isStacked && "w-[64%]")}
            >
                <BpmStepper />
                <MetronomeRow />
            </Card>
            <TapPad />
        </View>
    );
}
