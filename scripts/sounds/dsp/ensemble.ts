import { SAMPLE_RATE } from "@/audio/sampleRate";
import type { NoteContext } from "./context";
import { createDrift } from "./modulation";
import { getFrameCount, type Signal, TWO_PI } from "./signal";
import { getConsonanceGain } from "./spectrum";

interface EnsembleOptions {
    /** Offset of each voice. The voice at 0 carries the fundamental. */
    detuneCents: number[];
    vibratoCents: number;
    /** Depth of each voice's slow intonation drift. */
    driftCents: number;
    /** 0 aligns the harmonics as in an oscillator; 1 scatters their phases as a resonant body does. */
    phaseSpread: number;
    /** Receives the instantaneous frequency, so vibrato moves each harmonic across the resonances. */
    getHarmonicGain: (harmonic: number, frequencyHz: number, timeSec: number) => number;
}

const MAX_HARMONIC_HZ = 6000;
const MAX_HARMONIC_COUNT = 40;
const CONTROL_INTERVAL_FRAMES = 96;

/** Phase of one voice's fundamental at every frame and at the loop's end, where it is a multiple of 2π. */
function computePhases(context: NoteContext, options: EnsembleOptions, detuneCents: number): Float64Array {
    const { random, durationSec, frequencyHz } = context;
    const getIntonation = createDrift(random, durationSec, 1.3);
    const getVibratoDepth = createDrift(random, durationSec, 0.6);
    const getVibratoPhase = createDrift(random, durationSec, 0.8);
    const vibratoHz = Math.round(random.real(4.3, 5.7) * durationSec) / durationSec;
    const frameCount = getFrameCount(durationSec);
    const phases = new Float64Array(frameCount + 1);
    for (let frame = 0; frame < frameCount; frame++) {
        const timeSec = frame / SAMPLE_RATE;
        const vibrato = Math.sin(TWO_PI * vibratoHz * timeSec + 3 * getVibratoPhase(timeSec));
        const vibratoCents = options.vibratoCents * (1 + 0.6 * getVibratoDepth(timeSec)) * vibrato;
        const cents = detuneCents + options.driftCents * getIntonation(timeSec) + vibratoCents;
        phases[frame + 1] = phases[frame] + (TWO_PI * frequencyHz * Math.exp((Math.LN2 * cents) / 1200)) / SAMPLE_RATE;
    }
    const cycleCount = phases[frameCount] / TWO_PI;
    const correction = Math.round(cycleCount) / cycleCount;
    return phases.map((phase) => phase * correction);
}

/** Adds one harmonic block by block, with a sine recurrence and a linear gain ramp in each block. */
function addHarmonic(output: Signal, getPhase: (frame: number) => number, getGain: (frame: number) => number): void {
    let gain = getGain(0);
    for (let startFrame = 0; startFrame < output.length; startFrame += CONTROL_INTERVAL_FRAMES) {
        const endFrame = Math.min(startFrame + CONTROL_INTERVAL_FRAMES, output.length);
        const gainStep = (getGain(endFrame % output.length) - gain) / (endFrame - startFrame);
        const phaseStep = (getPhase(endFrame) - getPhase(startFrame)) / (endFrame - startFrame);
        const coefficient = 2 * Math.cos(phaseStep);
        let current = Math.sin(getPhase(startFrame));
        let previous = Math.sin(getPhase(startFrame) - phaseStep);
        for (let frame = startFrame; frame < endFrame; frame++) {
            output[frame] += gain * current;
            const next = coefficient * current - previous;
            previous = current;
            current = next;
            gain += gainStep;
        }
    }
}

/** Detuned voices have weak low harmonics, so that beating never cancels the fundamental. Total power is constant. */
function getVoiceGain(harmonic: number, detuneCents: number, voiceCount: number): number {
    const detunedGain = Math.min(0.85, (0.33 * harmonic) / Math.sqrt(voiceCount));
    const totalPower = 1 + (voiceCount - 1) * detunedGain * detunedGain;
    return (getConsonanceGain(harmonic) * (detuneCents === 0 ? 1 : detunedGain)) / Math.sqrt(totalPower);
}

/** An exactly periodic unison of additive voices, each with its own vibrato, intonation and harmonic balance. */
export function renderEnsemble(context: NoteContext, options: EnsembleOptions): Signal {
    const { random, durationSec, frequencyHz } = context;
    const output = new Float32Array(getFrameCount(durationSec));
    const harmonicCount = Math.min(MAX_HARMONIC_COUNT, MAX_HARMONIC_HZ / frequencyHz);
    for (const detuneCents of options.detuneCents) {
        const phases = computePhases(context, options, detuneCents);
        const startPhase = random.real(0, TWO_PI);
        for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
            const voiceGain = getVoiceGain(harmonic, detuneCents, options.detuneCents.length);
            const phaseOffset = options.phaseSpread * random.real(0, TWO_PI);
            const getSwell = createDrift(random, durationSec, 0.7);
            const getGain = (frame: number): number => {
                const timeSec = frame / SAMPLE_RATE;
                const harmonicHz = (harmonic * (phases[frame + 1] - phases[frame]) * SAMPLE_RATE) / TWO_PI;
                const swellGain = 1 + 0.3 * getSwell(timeSec);
                return voiceGain * swellGain * options.getHarmonicGain(harmonic, harmonicHz, timeSec);
            };
            addHarmonic(output, (frame) => harmonic * (phases[frame] + startPhase) + phaseOffset, getGain);
        }
    }
    return output;
}
