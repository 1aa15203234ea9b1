import type { StereoBlock } from "@/audio/wav/wavFormat";

/** One peak is measured for each window of this length. */
export const PEAK_WINDOW_FRAME_COUNT = 1024;
export const WAVEFORM_PEAK_COUNT = 192;
export const MAX_PEAK_VALUE = 100;

/** A waveform needs no exact peak. The stride is prime, so that it does not lock to the period of a tone. */
const PEAK_SCAN_STRIDE = 13;

export function getWindowPeak({ left, right }: StereoBlock, startIndex: number): number {
    const endIndex = Math.min(startIndex + PEAK_WINDOW_FRAME_COUNT, left.length);
    let peakPower = 0;
    for (let index = startIndex; index < endIndex; index += PEAK_SCAN_STRIDE) {
        const power = left[index] * left[index] + right[index] * right[index];
        if (power > peakPower) {
            peakPower = power;
        }
    }
    return Math.sqrt(peakPower / 2);
}

/** Reduces by taking the maximum of each span, and stretches by repeating values. */
export function resamplePeaks(peaks: ArrayLike<number>, peakCount: number): number[] {
    return Array.from({ length: peakCount }, (_, spanIndex) => {
        const startIndex = Math.floor((spanIndex * peaks.length) / peakCount);
        const endIndex = Math.floor(((spanIndex + 1) * peaks.length) / peakCount);
        let peak = peaks[startIndex] ?? 0;
        for (let index = startIndex + 1; index < endIndex; index++) {
            peak = Math.max(peak, peaks[index]);
        }
        return peak;
    });
}

/** Returns WAVEFORM_PEAK_COUNT integers, scaled so that the highest is MAX_PEAK_VALUE. */
export function createWaveformPeaks(windowPeaks: ArrayLike<number>): number[] {
    const peaks = resamplePeaks(windowPeaks, WAVEFORM_PEAK_COUNT);
    const highestPeak = Math.max(...peaks);
    return peaks.map((peak) => (highestPeak > 0 ? Math.round((MAX_PEAK_VALUE * peak) / highestPeak) : 0));
}
