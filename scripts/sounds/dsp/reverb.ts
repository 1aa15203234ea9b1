import { SAMPLE_RATE } from "@/audio/sampleRate";
import { mixStems, type Signal } from "./signal";

/** Prime lengths, so that the echoes of different lines rarely coincide. */
const DELAY_FRAME_COUNTS = [431, 587, 769, 977, 1201, 1453, 1747, 2063, 2411, 2801, 3229, 3697];
/** One-pole low-pass coefficient of each line: about 7 kHz. */
const DAMPING_COEFFICIENT = 0.6;

/** A Householder feedback delay network. `wetDb` is the reverb's RMS level relative to the input's. */
export function applyReverb(signal: Signal, decaySec: number, wetDb: number): Signal {
    const lines = DELAY_FRAME_COUNTS.map((frameCount, index) => ({
        buffer: new Float64Array(frameCount),
        gain: 10 ** ((-3 * frameCount) / (decaySec * SAMPLE_RATE)),
        polarity: index % 2 === 0 ? 1 : -1,
        output: 0,
    }));
    const wet = new Float32Array(signal.length);
    for (let frame = 0; frame < signal.length; frame++) {
        let sum = 0;
        for (const line of lines) {
            line.output += DAMPING_COEFFICIENT * (line.gain * line.buffer[frame % line.buffer.length] - line.output);
            sum += line.output;
        }
        const reflection = (2 * sum) / lines.length;
        for (const line of lines) {
            line.buffer[frame % line.buffer.length] = line.output - reflection + line.polarity * signal[frame];
        }
        wet[frame] = sum;
    }
    return mixStems([signal, 0], [wet, wetDb]);
}
