import { AppState, type NativeEventSubscription } from "react-native";

const deferredCallbacks = new Set<() => void>();

export function isInBackground(): boolean {
    return AppState.currentState === "background";
}

/** Runs callback now, or once when the app returns to the foreground, so a locked phone renders nothing. */
export function runInForeground(callback: () => void): void {
    if (isInBackground()) {
        deferredCallbacks.add(callback);
    } else {
        callback();
    }
}

export function observeForeground(): NativeEventSubscription {
    return AppState.addEventListener("change", () => {
        const callbacks = [...deferredCallbacks];
        deferredCallbacks.clear();
        callbacks.forEach(runInForeground);
    });
}
