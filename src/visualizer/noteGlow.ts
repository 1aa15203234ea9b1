const HOLD_MS = 300;
const ATTACK_MS = 90;
const RELEASE_MS = 1400;

export interface RibbonNote {
    /** When the note is heard, on the Date.now() clock. */
    startTimeMs: number;
    /** From 0 to 1. */
    strength: number;
}

/** Advances a ribbon's extra brightness by elapsedMs. It rises as the note sounds and then decays. */
export function getNextGlow(glow: number, note: RibbonNote, nowMs: number, elapsedMs: number): number {
    "worklet";
    const noteAgeMs = nowMs - note.startTimeMs;
    const targetGlow = noteAgeMs >= 0 && noteAgeMs < HOLD_MS ? note.strength : 0;
    const timeConstantMs = targetGlow > glow ? ATTACK_MS : RELEASE_MS;
    return targetGlow + (glow - targetGlow) * Math.exp(-elapsedMs / timeConstantMs);
}
