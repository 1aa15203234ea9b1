export type Resonance = [centerHz: number, bandwidthHz: number, gain: number];

/** Magnitude response of a second-order low-pass filter. */
export function getLowpassGain(frequencyHz: number, cutoffHz: number, q = Math.SQRT1_2): number {
    const squaredRatio = (frequencyHz * frequencyHz) / (cutoffHz * cutoffHz);
    return 1 / Math.sqrt((1 - squaredRatio) * (1 - squaredRatio) + squaredRatio / (q * q));
}

/** Magnitude response of parallel resonances: the formants of a vowel or the modes of an instrument body. */
export function getResonanceGain(frequencyHz: number, resonances: Resonance[]): number {
    let totalGain = 0;
    for (const [centerHz, bandwidthHz, gain] of resonances) {
        const distance = (2 * (frequencyHz - centerHz)) / bandwidthHz;
        totalGain += gain / Math.sqrt(1 + distance * distance);
    }
    return totalGain;
}

const OCTAVE_AND_FIFTH_HARMONICS = new Set([1, 2, 3, 4, 6, 8, 12, 16, 24, 32]);

/** Attenuates the harmonics that sound as thirds and sevenths, because they clash with some scales. */
export function getConsonanceGain(harmonic: number): number {
    return OCTAVE_AND_FIFTH_HARMONICS.has(harmonic) ? 1 : 0.5;
}
