import { FREQUENCY } from "@/music/frequency";

export const BANDS = [
    { id: "sub", lowerHz: FREQUENCY.minimum, upperHz: 60 },
    { id: "low", lowerHz: 60, upperHz: 250 },
    { id: "lowMid", lowerHz: 250, upperHz: 500 },
    { id: "mid", lowerHz: 500, upperHz: 2000 },
    { id: "highMid", lowerHz: 2000, upperHz: 6000 },
    { id: "air", lowerHz: 6000, upperHz: FREQUENCY.maximum },
] as const;

type Band = (typeof BANDS)[number];

export type BandId = Band["id"];

/** A band includes its lower edge. */
export function findBand(frequencyHz: number): Band {
    return BANDS.find(({ upperHz }) => frequencyHz < upperHz) ?? BANDS[BANDS.length - 1];
}

/** Maps frequencyHz to 0..1 on an axis that gives each band an equal width and is logarithmic within a band. */
export function getBandAxisPosition(frequencyHz: number): number {
    const band = findBand(frequencyHz);
    const positionInBand = Math.log(frequencyHz / band.lowerHz) / Math.log(band.upperHz / band.lowerHz);
    return (BANDS.indexOf(band) + positionInBand) / BANDS.length;
}
