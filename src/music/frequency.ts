import { convertHzToMidiNote, convertMidiNoteToHz, type ReferenceHz } from "@/music/pitch";
import { type Quantity, roundToDecimals } from "@/music/quantity";
import { clamp } from "@/utils/math";

const CENTS_PER_SEMITONE = 100;
const HARMONIC_NUMBERS = [2, 3, 4, 5, 6, 7, 8, 9];

/** In dry air at 20 °C. */
const SPEED_OF_SOUND_METERS_PER_SEC = 343;

export const FREQUENCY: Quantity = {
    noun: "frequency",
    minimum: 20,
    maximum: 20_000,
    unitFactors: new Map([
        ["hz", 1],
        ["k", 1000],
        ["khz", 1000],
    ]),
    decimalCount: 2,
    example: "440 or 1.2 kHz",
};

/** E0 and D♯10. */
export const LOWEST_AUDIBLE_NOTE = 16;
export const HIGHEST_AUDIBLE_NOTE = 135;

export interface PitchReading {
    /** The nearest note. */
    midiNote: number;
    /** Offset from that note, from -50 to 50. */
    cents: number;
}

interface Harmonic {
    harmonicNumber: number;
    frequencyHz: number;
}

export function getPitchReading(frequencyHz: number, referenceHz: ReferenceHz): PitchReading {
    const pitch = convertHzToMidiNote(frequencyHz, referenceHz);
    const midiNote = Math.round(pitch);
    // Math.round returns -0 for a small negative offset.
    return { midiNote, cents: Math.round(CENTS_PER_SEMITONE * (pitch - midiNote)) || 0 };
}

/** Returns the frequency of the audible note nearest to midiNote, with the precision of the frequency field. */
export function getAudibleNoteHz(midiNote: number, referenceHz: ReferenceHz): number {
    const audibleNote = clamp(midiNote, LOWEST_AUDIBLE_NOTE, HIGHEST_AUDIBLE_NOTE);
    // At reference 442, D♯10 is a quarter of a cent above the maximum.
    const frequencyHz = Math.min(convertMidiNoteToHz(audibleNote, referenceHz), FREQUENCY.maximum);
    return roundToDecimals(frequencyHz, FREQUENCY.decimalCount);
}

/** Lists the audible harmonics above fundamentalHz, up to the ninth. */
export function listHarmonics(fundamentalHz: number): Harmonic[] {
    return HARMONIC_NUMBERS.map((harmonicNumber) => ({
        harmonicNumber,
        frequencyHz: harmonicNumber * fundamentalHz,
    })).filter(({ frequencyHz }) => frequencyHz <= FREQUENCY.maximum);
}

export function getWavelengthCm(frequencyHz: number): number {
    return roundToDecimals((100 * SPEED_OF_SOUND_METERS_PER_SEC) / frequencyHz, 1);
}

export function getPeriodMs(frequencyHz: number): number {
    return roundToDecimals(1000 / frequencyHz, 3);
}

export function formatHz(frequencyHz: number): string {
    return String(roundToDecimals(frequencyHz, FREQUENCY.decimalCount));
}

/** Returns "+20", "−14" or "0". */
export function formatCents(cents: number): string {
    return cents > 0 ? `+${cents}` : String(cents).replace("-", "−");
}
