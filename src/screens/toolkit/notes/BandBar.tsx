import { type ReactElement, useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedProps, useDerivedValue, withSpring } from "react-native-reanimated";
import Svg, { Line, Rect } from "react-native-svg";
import { Text } from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { BANDS, findBand, getBandAxisPosition } from "@/music/bands";
import { BAND_DESCRIPTIONS } from "@/screens/toolkit/notes/bandDescriptions";
import { COLORS } from "@/theme/colors";
import { clamp } from "@/utils/math";
import { mergeClasses } from "@/utils/mergeClasses";

const AnimatedLine = Animated.createAnimatedComponent(Line);

const PHONE_HEIGHT = 34;
const TABLET_HEIGHT = 56;
const BAND_GAP = 3;
const MARKER_WIDTH = 4;
const MARKER_OVERHANG = 5;

export function BandBar({ frequencyHz }: { frequencyHz: number }): ReactElement {
    const { isTablet } = useLayout();
    const [width, setWidth] = useState(0);
    const height = isTablet ? TABLET_HEIGHT : PHONE_HEIGHT;
    const bandWidth = width / BANDS.length;
    const activeBand = findBand(frequencyHz);
    const axisPosition = getBandAxisPosition(frequencyHz);
    const markerPosition = useDerivedValue(() => withSpring(axisPosition));
    const markerProps = useAnimatedProps(() => {
        const x = clamp(markerPosition.get() * width, MARKER_WIDTH / 2, width - MARKER_WIDTH / 2);
        return { x1: x, x2: x };
    });

    return (
        <View aria-hidden className="gap-0.5" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            <Svg width="100%" height={height}>
                {BANDS.map((band, bandIndex) => (
                    <Rect
                        key={band.id}
                        x={bandIndex * bandWidth + BAND_GAP / 2}
                        y={MARKER_OVERHANG}
                        width={Math.max(0, bandWidth - BAND_GAP)}
                        height={height - 2 * MARKER_OVERHANG}
                        rx={5}
                        fill={BAND_DESCRIPTIONS[band.id].color}
                        opacity={band === activeBand ? 1 : 0.28}
                    />
                ))}
                <AnimatedLine
                    animatedProps={markerProps}
                    y1={MARKER_WIDTH / 2}
                    y2={height - MARKER_WIDTH / 2}
                    stroke={COLORS.foreground}
                    strokeWidth={MARKER_WIDTH}
                    strokeLinecap="round"
                />
            </Svg>
            <View className="flex-row">
                {BANDS.map((band) => (
                    <Text
                        key={band.id}
                        maxFontSizeMultiplier={1.2}
                        className={mergeClasses(
                            "-mx-2 flex-1 text-center text-label",
                            band === activeBand ? "font-medium" : "text-subtle",
                        )}
                    >
                        {BAND_DESCRIPTIONS[band.id].label}
                    </Text>
                ))}
            </View>
        </View>
    );
}
