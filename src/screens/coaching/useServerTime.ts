import { useSyncExternalStore } from "react";
import { useIsScreenVisible } from "@/hooks/useIsScreenVisible";
import { getServerTimeMs } from "@/systems/connection/serverClock";
import type { Disposer } from "@/utils/disposers";

// Sessions and their deadlines fall on whole minutes, so rounding down to this step changes no comparison.
const TIME_STEP_MS = 10_000;

function getRoundedTimeMs(): number {
    return Math.floor(getServerTimeMs() / TIME_STEP_MS) * TIME_STEP_MS;
}

/** The server's time in milliseconds. It renders the component again as time passes, while its screen is visible. */
export function useServerTime(): number {
    const isVisible = useIsScreenVisible();

    const subscribeToTime = (onChange: () => void): Disposer => {
        const timer = isVisible ? setInterval(onChange, 1000) : undefined;
        return () => clearInterval(timer);
    };

    return useSyncExternalStore(subscribeToTime, getRoundedTimeMs);
}
