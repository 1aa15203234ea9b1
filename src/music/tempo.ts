import { type Quantity, roundToDecimals } from "@/music/quantity";
import { clamp } from "@/utils/math";

export const MS_PER_MINUTE = 60_000;
export const MAX_BEATS_PER_BAR = 12;

export const TEMPO: Quantity = {
    noun: "tempo",
    minimum: 20,
    maximum: 300,
    unitFactors: new Map([["bpm", 1]]),
    decimalCount: 1,
    example: "92.5",
};

/** Denominators of the note values from 1/1 to 1/32. */
export const NOTE_DIVISIONS = [1, 2, 4, 8, 16, 32] as const;
export const NOTE_MODIFIERS = ["straight", "dotted", "triplet"] as const;
export const LFO_BAR_COUNTS = [2, 4, 8, 16] as const;

type NoteModifier = (typeof NOTE_MODIFIERS)[number];

const MODIFIER_FACTORS: Record<NoteModifier, number> = { straight: 1, dotted: 1.5, triplet: 2 / 3 };

const REVERB_SIZES = [
    { label: "Room", preDelayDivision: 128, barCount: 0.5 },
    { label: "Plate", preDelayDivision: 64, barCount: 1 },
    { label: "Hall", preDelayDivision: 32, barCount: 2 },
    { label: "Ambient", preDelayDivision: 16, barCount: 4 },
];

/** A beat is a quarter note. */
export interface Meter {
    bpm: number;
    beatsPerBar: number;
}

interface ReverbTime {
    label: string;
    preDelayMs: number;
    decayMs: number;
}

/** Clamps bpm to the supported range and rounds it to one decimal. */
export function normalizeBpm(bpm: number): number {
    return roundToDecimals(clamp(bpm, TEMPO.minimum, TEMPO.maximum), TEMPO.decimalCount);
}

export function getDelayMs(bpm: number, division: number, modifier: NoteModifier = "straight"): number {
    return (MS_PER_MINUTE / bpm) * (4 / division) * MODIFIER_FACTORS[modifier];
}

export function getBarsMs({ bpm, beatsPerBar }: Meter, barCount: number): number {
    return (MS_PER_MINUTE / bpm) * beatsPerBar * barCount;
}

/** Pre-delay and decay add up to a bar count, so that the tail ends in time. */
export function getReverbTimes(meter: Meter): ReverbTime[] {
    return REVERB_SIZES.map(({ label, preDelayDivision, barCount }) => {
        const preDelayMs = getDelayMs(meter.bpm, preDelayDivision);
        return { label, preDelayMs, decayMs: getBarsMs(meter, barCount) - preDelayMs };
    });
}

/** Returns the bare number, as a plugin's field accepts it. */
export function formatMs(durationMs: number): string {
    return String(roundToDecimals(durationMs, 2));
}

/** Formats the rate of one cycle per periodMs. Below 1 Hz it keeps three significant digits, or a slow LFO drifts. */
export function formatRateHz(periodMs: number): string {
    const rateHz = 1000 / periodMs;
    return String(rateHz < 1 ? Number(rateHz.toPrecision(3)) : roundToDecimals(rateHz, 2));
}
