import { isInForeground$ } from "@/systems/connection/connection";
import type { Disposer } from "@/utils/disposers";

const deferredCallbacks = new Set<() => void>();

/** Runs callback now, or once when the app returns to the foreground, so a locked phone renders nothing. */
export function runInForeground(callback: () => void): void {
    if (isInForeground$.peek()) {
        callback();
    } else {
        deferredCallbacks.add(callback);
    }
}

export function observeForeground(): Disposer {
    return isInForeground$.onChange(() => {
        const callbacks = [...deferredCallbacks];
        deferredCallbacks.clear();
        callbacks.forEach(runInForeground);
    });
}
