import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { LAYER_IDS } from "@/audio/soundscape/mix";
import { Card } from "@/components/Card";
import { useLayout } from "@/hooks/useLayout";
import { CharacterCard } from "@/screens/soundscape/controls/CharacterCard";
import { LayerFader } from "@/screens/soundscape/controls/LayerFader";
import { PresetGrid } from "@/screens/soundscape/presets/PresetGrid";
import { SoundscapeHero } from "@/screens/soundscape/SoundscapeHero";
import { TitleRow } from "@/screens/soundscape/TitleRow";
import { TransportBar } from "@/screens/soundscape/transport/TransportBar";

// Ten faders of 44 pt fit beside the Character card from this width.
const MIN_SINGLE_ROW_WIDTH = 780;

export function TabletSoundscape(): ReactElement {
    const isSingleRow = useLayout().contentWidth >= MIN_SINGLE_ROW_WIDTH;

    return (
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
            <SoundscapeHero style={{ flexGrow: 1, minHeight: 220 }}>
                <View className="flex-row items-center gap-4">
                    <TitleRow className="flex-1 justify-start" />
                    <TransportBar className="gap-3" />
                </View>
            </SoundscapeHero>
            <View className="gap-3 px-4 pt-1 pb-3">
                <View className="flex-row gap-3">
                    <Card className="flex-1 flex-row gap-2 pb-0">
                        {LAYER_IDS.map((layerId) => (
                            <LayerFader key={layerId} layerId={layerId} />
                        ))}
                    </Card>
                    {isSingleRow && <CharacterCard className="w-[29%]" />}
                </View>
                <View className="flex-row gap-3">
                    {!isSingleRow && <CharacterCard className="flex-1" />}
                    <View className="flex-1">
                        <PresetGrid columnCount={isSingleRow ? 8 : 3} />
                    </View>
                </View>
            </View>
        </ScrollView>
    );
}
