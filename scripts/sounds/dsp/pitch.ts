import { Midi } from "tonal";
import { SAMPLE_RATE } from "@/audio/sampleRate";
import { applyFilter } from "./filters";
import { measureRms, type Signal } from "./signal";

const MAX_DETUNE_SEMITONES = 0.5;
/** Share of the total power from which a partial counts as the fundamental. */
const MIN_POWER_RATIO = 0.01;

function isolatePartial(signal: Signal, frequencyHz: number): Signal {
    const filterSignal = (input: Signal): Signal => applyFilter(input, "bandpass", frequencyHz, 8);
    return filterSignal(filterSignal(filterSignal(signal)));
}

/** Power-weighted mean frequency. The first difference of a sine has 2·sin(ω/2) times its amplitude. */
function measureMeanFrequencyHz(signal: Signal): number {
    const differences = signal.subarray(1).map((sample, frame) => sample - signal[frame]);
    return (SAMPLE_RATE / Math.PI) * Math.asin(measureRms(differences) / (2 * measureRms(signal)));
}

/**
 * The sounding pitch as a fractional MIDI note, or null if it is not within 50 cents of `expectedMidiNote`.
 * The adjacent octaves also match, because programs call middle C either C3, C4 or C5.
 */
export function measurePitch(signal: Signal, expectedMidiNote: number): number | null {
    for (const candidateMidiNote of [expectedMidiNote - 12, expectedMidiNote, expectedMidiNote + 12]) {
        const candidateHz = Midi.midiToFreq(candidateMidiNote);
        const partial = isolatePartial(signal, candidateHz);
        const powerRatio = (measureRms(partial) / measureRms(signal)) ** 2;
        const detuneSemitones = 12 * Math.log2(measureMeanFrequencyHz(partial) / candidateHz);
        if (powerRatio >= MIN_POWER_RATIO && Math.abs(detuneSemitones) <= MAX_DETUNE_SEMITONES) {
            return candidateMidiNote + detuneSemitones;
        }
    }
    return null;
}
