import type { ReactElement } from "react";
import { View } from "react-native";
import type { LayerId } from "@/audio/soundscape/mix";
import { Slider } from "@/components/Slider";
import { Text } from "@/components/Text";
import { AnimateToggle } from "@/screens/soundscape/controls/AnimateToggle";
import { LevelFill } from "@/screens/soundscape/controls/LevelFill";
import { useControlSlider } from "@/screens/soundscape/controls/useControlSlider";
import { LAYER_COLORS } from "@/theme/colors";

/** The tablet's vertical level control. */
export function LayerFader({ layerId }: { layerId: LayerId }): ReactElement {
    const { sliderProps, livePosition } = useControlSlider(layerId);

    return (
        <View className="flex-1 items-center">
            <Text variant="caption" isTabular maxFontSizeMultiplier={1.5}>
                {sliderProps.value}
            </Text>
            <Slider
                {...sliderProps}
                isVertical
                className="my-2 min-h-44 grow self-stretch overflow-hidden rounded-control bg-raised pb-[3px]"
            >
                <View className="grow">
                    <LevelFill isVertical position={livePosition} color={LAYER_COLORS[layerId]} />
                </View>
            </Slider>
            <Text variant="caption" maxFontSizeMultiplier={1.2} className="font-medium text-foreground">
                {sliderProps.label}
            </Text>
            <AnimateToggle controlId={layerId} />
        </View>
    );
}
