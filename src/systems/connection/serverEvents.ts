import type { ServerEvent } from "@/api/generated";
import type { Disposer } from "@/utils/disposers";

interface Subscription {
    eventName: Exclude<ServerEvent, "resync">;
    onEvent: () => void;
}

const subscriptions = new Set<Subscription>();

/** onEvent also runs at every connection of the stream, because events may have been missed before it. */
export function subscribeToServerEvent(eventName: Subscription["eventName"], onEvent: () => void): Disposer {
    const subscription = { eventName, onEvent };
    subscriptions.add(subscription);
    return () => {
        subscriptions.delete(subscription);
    };
}

export function dispatchServerEvent(event: ServerEvent): void {
    for (const { eventName, onEvent } of subscriptions) {
        if (event === eventName || event === "resync") {
            onEvent();
        }
    }
}
