import { observable } from "@legendapp/state";
import type { Slot } from "@/api/generated";

const COUNTDOWN_INTERVAL_MS = 250;

/** The selected slot. It stays selected after its hold expires, so that it can be held again. */
export const heldSlot$ = observable<Slot | null>(null);

export const holdRemainingSec$ = observable(0);

// On the monotonic clock, which neither a wrong date setting nor a change to it affects.
let holdExpiresAtMs = 0;
let countdownTimer: ReturnType<typeof setTimeout> | undefined;

function updateCountdown(): void {
    clearTimeout(countdownTimer);
    const remainingMs = holdExpiresAtMs - performance.now();
    holdRemainingSec$.set(Math.max(0, Math.ceil(remainingMs / 1000)));
    if (remainingMs > 0) {
        countdownTimer = setTimeout(updateCountdown, COUNTDOWN_INTERVAL_MS);
    }
}

function getExpiryTimeMs(slot: Slot | null | undefined): number {
    return performance.now() + (slot?.holdRemainingSeconds ?? 0) * 1000;
}

export function setHeldSlot(slot: Slot | null): void {
    holdExpiresAtMs = getExpiryTimeMs(slot);
    updateCountdown();
    heldSlot$.set(slot);
}

export function expireHold(): void {
    holdExpiresAtMs = 0;
    updateCountdown();
}

/** Adopts the server's view: a hold from before a relaunch, or less time after the monotonic clock paused in sleep. */
export function reconcileHold(slots: Slot[]): void {
    const serverSlot = slots.find(({ status }) => status === "held");
    if (serverSlot && (serverSlot.id !== heldSlot$.peek()?.id || holdRemainingSec$.peek() === 0)) {
        setHeldSlot(serverSlot);
        return;
    }
    holdExpiresAtMs = Math.min(holdExpiresAtMs, getExpiryTimeMs(serverSlot));
    updateCountdown();
}
