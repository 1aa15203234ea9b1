import { type ReactElement, useState } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { MAX_PEAK_VALUE, resamplePeaks } from "@/audio/wav/peaks";
import { COLORS } from "@/theme/colors";

const BAR_WIDTH = 3;
const MIN_BAR_GAP = 2;

interface WaveformProps {
    /** From 0 to MAX_PEAK_VALUE. Without peaks, the waveform is an illustration. */
    peaks?: readonly number[];
    /** The played fraction, from 0 to 1. */
    progress: number;
    /** Sets the size. */
    className: string;
}

function createIllustrationPeaks(barCount: number): number[] {
    return Array.from({ length: barCount }, (_, index) => {
        const swell = 0.85 + 0.15 * Math.sin(index * 0.3);
        return MAX_PEAK_VALUE * swell * (0.6 + 0.4 * Math.abs(Math.sin(index * 1.9)));
    });
}

/** Draws the played and the remaining bars as one path each, so a row costs two native views at any width. */
export function Waveform({ peaks, progress, className }: WaveformProps): ReactElement {
    const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
    const barCount = Math.floor(width / (BAR_WIDTH + MIN_BAR_GAP));
    const barPaths = (peaks ? resamplePeaks(peaks, barCount) : createIllustrationPeaks(barCount)).map((peak, index) => {
        // Ambient music varies little in level, so the bars show power, which doubles the contrast.
        const length = (peak / MAX_PEAK_VALUE) ** 2 * (height - BAR_WIDTH);
        return `M${((index + 0.5) * width) / barCount} ${(height - length) / 2}v${length}`;
    });
    const playedBarCount = Math.round(progress * barCount);

    return (
        <View aria-hidden className={className} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
            <Svg width="100%" height="100%" strokeWidth={BAR_WIDTH} strokeLinecap="round">
                <Path d={barPaths.slice(0, playedBarCount).join("")} stroke={COLORS.link} />
                <Path d={barPaths.slice(playedBarCount).join("")} stroke={COLORS.track} />
            </Svg>
        </View>
    );
}
