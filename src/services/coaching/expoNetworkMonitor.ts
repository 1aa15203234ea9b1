import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import type { NetworkMonitor } from "@/services/coaching/coachingServices";
import { combineDisposers } from "@/utils/disposers";

export const expoNetworkMonitor: NetworkMonitor = {
    subscribeToState: (onState) => {
        // Not isInternetReachable: on Android it is false wherever the system's own probe is blocked.
        const reportState = ({ isConnected }: NetworkState): void => onState(isConnected !== false);
        const queryState = (): void => void getNetworkStateAsync().then(reportState);

        queryState();
        return combineDisposers([
            addNetworkStateListener(reportState),
            // A suspended app receives no network events.
            AppState.addEventListener("change", (appState) => appState === "active" && queryState()),
        ]);
    },
};
