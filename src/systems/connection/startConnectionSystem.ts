import { AppState } from "react-native";
import { openEventStream } from "@/api/eventStream";
import { getServices } from "@/services/services";
import { isInForeground$, isOnline$ } from "@/systems/connection/connection";
import { getDeviceId } from "@/systems/connection/deviceId";
import { dispatchServerEvent } from "@/systems/connection/serverEvents";
import { combineDisposers, type Disposer } from "@/utils/disposers";

export function startConnectionSystem(): Disposer {
    let closeEventStream: Disposer | undefined;

    const updateEventStream = (): void => {
        closeEventStream?.();
        const shouldConnect = isOnline$.peek() && isInForeground$.peek();
        closeEventStream = shouldConnect ? openEventStream(getDeviceId(), dispatchServerEvent) : undefined;
    };

    const unsubscribeFromNetwork = getServices().network.subscribeToState((isOnline) => isOnline$.set(isOnline));
    isInForeground$.set(AppState.currentState !== "background");
    updateEventStream();

    return combineDisposers([
        unsubscribeFromNetwork,
        AppState.addEventListener("change", (state) => isInForeground$.set(state !== "background")),
        isOnline$.onChange(updateEventStream),
        isInForeground$.onChange(updateEventStream),
        () => closeEventStream?.(),
    ]);
}
