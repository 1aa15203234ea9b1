import { useEffect } from "react";
import { useIsScreenVisible } from "@/hooks/useIsScreenVisible";
import { isOnline$ } from "@/systems/connection/connection";
import { subscribeToServerEvent } from "@/systems/connection/serverEvents";
import { combineDisposers } from "@/utils/disposers";

/** While the screen is visible, calls refreshData at once, when the network changes, and at each eventName event. */
export function useLiveRefresh(refreshData: () => Promise<void>, eventName?: "slots"): void {
    const isVisible = useIsScreenVisible();

    useEffect(() => {
        if (!isVisible) {
            return;
        }
        void refreshData();
        const eventSubscriptions = eventName ? [subscribeToServerEvent(eventName, refreshData)] : [];
        return combineDisposers([isOnline$.onChange(refreshData), ...eventSubscriptions]);
    }, [isVisible, refreshData, eventName]);
}
