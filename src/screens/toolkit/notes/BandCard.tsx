import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { findBand } from "@/music/bands";
import { BandBar } from "@/screens/toolkit/notes/BandBar";
import { BAND_DESCRIPTIONS } from "@/screens/toolkit/notes/bandDescriptions";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";

export function BandCard(): ReactElement {
    const frequencyHz = useValue(toolSettings$.frequencyHz);
    const { id, lowerHz, upperHz } = findBand(frequencyHz);

    return (
        <Card>
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
                <Text role="heading" className="font-semibold">
                    {BAND_DESCRIPTIONS[id].title}
                </Text>
                <Text variant="caption">
                    {lowerHz}–{upperHz} Hz
                </Text>
            </View>
            <Text variant="caption" className="pb-2">
                {BAND_DESCRIPTIONS[id].advice}
            </Text>
            <BandBar frequencyHz={frequencyHz} />
        </Card>
    );
}
