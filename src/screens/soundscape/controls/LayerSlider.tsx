import type { ReactElement } from "react";
import { View } from "react-native";
import type { LayerId } from "@/audio/soundscape/mix";
import { Slider } from "@/components/Slider";
import { Text } from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { AnimateToggle } from "@/screens/soundscape/controls/AnimateToggle";
import { LevelFill } from "@/screens/soundscape/controls/LevelFill";
import { useControlSlider } from "@/screens/soundscape/controls/useControlSlider";
import { LAYER_COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

/** The phone's horizontal level control. */
export function LayerSlider({ layerId }: { layerId: LayerId }): ReactElement {
    const { sliderProps, livePosition } = useControlSlider(layerId);
    const { label, value } = sliderProps;
    const { isShort } = useLayout();

    return (
        <View
            className={mergeClasses("flex-row overflow-hidden rounded-control bg-white/5", !isShort && "min-h-[50px]")}
        >
            <Slider
                {...sliderProps}
                className="flex-1 flex-row items-center justify-between border-canvas border-r pr-2 pl-3"
            >
                <LevelFill position={livePosition} color={LAYER_COLORS[layerId]} />
                <Text className={mergeClasses("font-medium", value === 0 && "text-muted")}>{label}</Text>
                <Text variant="caption" isTabular className="text-white/80">
                    {value}
                </Text>
            </Slider>
            <AnimateToggle controlId={layerId} />
        </View>
    );
}
