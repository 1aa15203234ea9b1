import { type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";
import { LAYER_IDS } from "@/audio/soundscape/mix";
import { Grid } from "@/components/Grid";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useLayout } from "@/hooks/useLayout";
import { CharacterCard } from "@/screens/soundscape/controls/CharacterCard";
import { LayerSlider } from "@/screens/soundscape/controls/LayerSlider";
import { PresetGrid } from "@/screens/soundscape/presets/PresetGrid";
import { SavedPresetList } from "@/screens/soundscape/presets/SavedPresetList";

const PANEL_OPTIONS = [
    { value: "layers", label: "Layers" },
    { value: "character", label: "Character" },
    { value: "presets", label: "Presets" },
] as const;

type PanelId = (typeof PANEL_OPTIONS)[number]["value"];

export function PhonePanels(): ReactElement {
    const [panelId, setPanelId] = useState<PanelId>("layers");
    const { hasLargeText, isShort } = useLayout();

    return (
        <>
            <View className="px-4 pb-1">
                <SegmentedControl label="Controls" options={PANEL_OPTIONS} value={panelId} onChange={setPanelId} />
            </View>
            <ScrollView key={panelId} alwaysBounceVertical={false} contentContainerClassName="gap-4 px-4 py-2">
                {panelId === "layers" && (
                    <Grid columnCount={hasLargeText ? 1 : 2} gap={isShort ? 6 : 8}>
                        {LAYER_IDS.map((layerId) => (
                            <LayerSlider key={layerId} layerId={layerId} />
                        ))}
                    </Grid>
                )}
                {panelId === "character" && <CharacterCard />}
                {panelId === "presets" && (
                    <>
                        <PresetGrid columnCount={hasLargeText ? 2 : 4} />
                        <SavedPresetList />
                    </>
                )}
            </ScrollView>
        </>
    );
}
