import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedProps, useDerivedValue, withSpring } from "react-native-reanimated";
import Svg, { G, Line } from "react-native-svg";
import { Text } from "@/components/Text";
import { formatCents } from "@/music/frequency";
import { applyOpacity, COLORS } from "@/theme/colors";

const AnimatedLine = Animated.createAnimatedComponent(Line);

const VIEW_WIDTH = 320;
const VIEW_HEIGHT = 112;
const PIVOT_Y = 196;
const ARC_RADIUS = 184;
const MAX_CENTS = 50;
const MAX_ANGLE_RADIANS = 0.93;

const TICK_STEP_CENTS = 2.5;
const MAJOR_TICK_STEP_CENTS = 25;
const TICK_CENTS = Array.from(
    { length: (2 * MAX_CENTS) / TICK_STEP_CENTS + 1 },
    (_, tickIndex) => tickIndex * TICK_STEP_CENTS - MAX_CENTS,
);

const MINOR_TICK_LENGTH = 11;
const MAJOR_TICK_LENGTH = 19;
const NEEDLE_LENGTH = 40;
const NEEDLE_OVERHANG = 8;

interface Segment {
    x1: number;
    y1: number;
    x2: number;
    y2: number;
}

/** Returns the segment that points at cents and extends inward from outerRadius. */
function getRadialSegment(cents: number, outerRadius: number, length: number): Segment {
    "worklet";
    const angle = (cents / MAX_CENTS) * MAX_ANGLE_RADIANS;
    const innerRadius = outerRadius - length;
    return {
        x1: VIEW_WIDTH / 2 + outerRadius * Math.sin(angle),
        y1: PIVOT_Y - outerRadius * Math.cos(angle),
        x2: VIEW_WIDTH / 2 + innerRadius * Math.sin(angle),
        y2: PIVOT_Y - innerRadius * Math.cos(angle),
    };
}

interface CentsMeterProps {
    cents: number;
    /** Of the ticks between zero and the needle. */
    color: string;
}

export function CentsMeter({ cents, color }: CentsMeterProps): ReactElement {
    const needleCents = useDerivedValue(() => withSpring(cents));
    const needleProps = useAnimatedProps(() =>
        getRadialSegment(needleCents.get(), ARC_RADIUS + NEEDLE_OVERHANG, NEEDLE_LENGTH),
    );

    return (
        <View>
            <View style={{ aspectRatio: VIEW_WIDTH / VIEW_HEIGHT }}>
                <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
                    <G strokeLinecap="round">
                        {TICK_CENTS.map((tickCents) => {
                            const isMajor = tickCents % MAJOR_TICK_STEP_CENTS === 0;
                            const isLit = tickCents >= Math.min(0, cents) && tickCents <= Math.max(0, cents);
                            return (
                                <Line
                                    key={tickCents}
                                    {...getRadialSegment(
                                        tickCents,
                                        ARC_RADIUS,
                                        isMajor ? MAJOR_TICK_LENGTH : MINOR_TICK_LENGTH,
                                    )}
                                    stroke={isLit ? color : applyOpacity(COLORS.foreground, 0.28)}
                                    strokeWidth={2}
                                />
                            );
                        })}
                        <AnimatedLine animatedProps={needleProps} stroke={COLORS.foreground} strokeWidth={4} />
                    </G>
                </Svg>
            </View>
            <View className="flex-row justify-between px-[3%]">
                <Text variant="caption">{formatCents(-MAX_CENTS)}</Text>
                <Text variant="caption">{formatCents(MAX_CENTS)}</Text>
            </View>
        </View>
    );
}
