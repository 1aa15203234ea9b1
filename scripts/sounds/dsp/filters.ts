import { SAMPLE_RATE } from "@/audio/sampleRate";
import { type Curve, evaluateParameter, getDurationSec, renderSignal, type Signal } from "./signal";

type FilterType = "lowpass" | "bandpass" | "highpass";

const COEFFICIENT_INTERVAL_FRAMES = 16;

/** A trapezoidal state-variable filter, which is stable while `cutoffHz` moves. The band-pass has unit peak gain. */
export function applyFilter(signal: Signal, type: FilterType, cutoffHz: number | Curve, q = Math.SQRT1_2): Signal {
    const output = new Float32Array(signal.length);
    const lowGain = type === "lowpass" ? 1 : 0;
    const bandGain = type === "bandpass" ? 1 / q : 0;
    const highGain = type === "highpass" ? 1 : 0;
    let coefficient = 0;
    let bandState = 0;
    let lowState = 0;
    for (let frame = 0; frame < signal.length; frame++) {
        if (frame % COEFFICIENT_INTERVAL_FRAMES === 0) {
            coefficient = Math.tan((Math.PI * evaluateParameter(cutoffHz, frame / SAMPLE_RATE)) / SAMPLE_RATE);
        }
        const feedback = 1 / q + coefficient;
        const high = (signal[frame] - feedback * bandState - lowState) / (1 + coefficient * feedback);
        const band = coefficient * high + bandState;
        const low = coefficient * band + lowState;
        bandState = coefficient * high + band;
        lowState = coefficient * band + low;
        output[frame] = lowGain * low + bandGain * band + highGain * high;
    }
    return output;
}

export function limitBand(signal: Signal, lowHz: number | Curve, highHz: number | Curve): Signal {
    return applyFilter(applyFilter(signal, "highpass", lowHz), "lowpass", highHz);
}

/** Adds a copy at a moving delay, which sweeps a comb of notches through the spectrum. */
export function applyFlanger(signal: Signal, getDelaySec: Curve, depth: number): Signal {
    return renderSignal(getDurationSec(signal), (timeSec, frame) => {
        const position = Math.max(0, frame - getDelaySec(timeSec) * SAMPLE_RATE);
        const earlier = signal[Math.floor(position)];
        const later = signal[Math.ceil(position)];
        return signal[frame] + depth * (earlier + (later - earlier) * (position % 1));
    });
}
