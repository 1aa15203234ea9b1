import { Midi } from "tonal";
import { type Curve, measureEnvelope, measureRms, renderSignal, type Signal, TWO_PI } from "../dsp/signal";

/** A tone of three harmonics. */
export function renderTone(midiNote: number, durationSec: number, getGain: Curve = () => 1): Signal {
    const frequencyHz = Midi.midiToFreq(midiNote);
    return renderSignal(durationSec, (timeSec) => {
        const phase = TWO_PI * frequencyHz * timeSec;
        return getGain(timeSec) * (0.3 * Math.sin(phase) + 0.2 * Math.sin(2 * phase) + 0.1 * Math.sin(3 * phase));
    });
}

/**
 * The largest third difference across the loop point, relative to the RMS third difference near it.
 * A seamless loop stays under 4, as Gaussian noise does; a discontinuity scores above 15.
 */
export function measureSeamRatio(loop: Signal): number {
    const sideFrameCount = 1000;
    const joined = Float32Array.from([...loop.subarray(-sideFrameCount), ...loop.subarray(0, sideFrameCount)]);
    const differences = joined
        .subarray(3)
        .map((sample, frame) => Math.abs(sample - 3 * joined[frame + 2] + 3 * joined[frame + 1] - joined[frame]));
    return Math.max(...differences.subarray(sideFrameCount - 3, sideFrameCount)) / measureRms(differences);
}

export function measureLevelRangeDb(signal: Signal): number {
    const envelope = measureEnvelope(signal, 0.4);
    return 20 * Math.log10(Math.max(...envelope) / Math.min(...envelope));
}
