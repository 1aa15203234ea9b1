import { SAMPLE_RATE } from "@/audio/sampleRate";

const CLICK_BLOCK_FRAME_COUNT = SAMPLE_RATE / 1000;
const CLICK_NEIGHBOR_DISTANCE = 3;
const CLICK_MIN_PEAK = 3e-4;
const CLICK_MIN_CONTRAST = 10;
const CLICK_HIGH_PASS_ORDER = 12;

export function sliceSeconds(samples: Float32Array, startSec: number, endSec = Infinity): Float32Array {
    return samples.subarray(Math.round(startSec * SAMPLE_RATE), Math.round(endSec * SAMPLE_RATE));
}

export function measurePeak(samples: Float32Array): number {
    return samples.reduce((peak, sample) => Math.max(peak, sample, -sample), 0);
}

/** In dBFS; -Infinity for silence. */
export function measureRmsDb(samples: Float32Array): number {
    return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

/** Returns the amplitude in dBFS of the sinusoid at frequencyHz, from one Hann-windowed DFT bin. */
export function measureToneDb(samples: Float32Array, frequencyHz: number): number {
    const { cos, sin, PI } = Math;
    let real = 0;
    let imaginary = 0;
    for (let index = 0; index < samples.length; index++) {
        const windowed = samples[index] * (1 - cos((2 * PI * index) / samples.length));
        const phase = (2 * PI * frequencyHz * index) / SAMPLE_RATE;
        real += windowed * cos(phase);
        imaginary += windowed * sin(phase);
    }
    return 20 * Math.log10((2 * Math.hypot(real, imaginary)) / samples.length);
}

/** 1 for equal signals and near 0 for unrelated ones. */
export function measureCorrelation(first: Float32Array, second: Float32Array): number {
    const meanProduct = first.reduce((sum, sample, index) => sum + sample * second[index], 0) / first.length;
    return meanProduct / 10 ** ((measureRmsDb(first) + measureRmsDb(second)) / 20);
}

/** Counts milliseconds whose peak above about 16 kHz is ten times that of their neighbors: waveform discontinuities. */
export function countClicks(samples: Float32Array): number {
    const highPassed = samples.slice();
    for (let passIndex = 0; passIndex < CLICK_HIGH_PASS_ORDER; passIndex++) {
        for (let index = highPassed.length - 1; index > 0; index--) {
            highPassed[index] = (highPassed[index] - highPassed[index - 1]) / 2;
        }
    }
    const peaks = Array.from({ length: Math.floor(samples.length / CLICK_BLOCK_FRAME_COUNT) }, (_, index) =>
        measurePeak(highPassed.subarray(index * CLICK_BLOCK_FRAME_COUNT, (index + 1) * CLICK_BLOCK_FRAME_COUNT)),
    );
    return peaks.filter((peak, index) => {
        const neighbors = [peaks[index - CLICK_NEIGHBOR_DISTANCE] ?? 0, peaks[index + CLICK_NEIGHBOR_DISTANCE] ?? 0];
        return peak > CLICK_MIN_PEAK && peak > CLICK_MIN_CONTRAST * Math.max(...neighbors);
    }).length;
}
