import type { ReactElement } from "react";
import Svg, { Circle } from "react-native-svg";
import { COLORS } from "@/theme/colors";

const SIZE = 28;
const CENTER = SIZE / 2;
const CIRCLE = { cx: CENTER, cy: CENTER, r: 12, strokeWidth: 2.5, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

/** progress runs from 0 to 1. */
export function ProgressRing({ progress }: { progress: number }): ReactElement {
    return (
        <Svg width={SIZE} height={SIZE}>
            <Circle {...CIRCLE} stroke={COLORS.track} />
            <Circle
                {...CIRCLE}
                stroke={COLORS.link}
                strokeLinecap="round"
                strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
                transform={`rotate(-90 ${CENTER} ${CENTER})`}
            />
        </Svg>
    );
}
