import { useValue } from "@legendapp/state/react";
import { isInForeground$ } from "@/systems/connection/connection";
import { formatListTimestamp } from "@/systems/content/timestamps";
import { timeSettings$ } from "@/systems/time/timeSettings";

export function useListTimestamp(publishedAt: string): string {
    return useValue(() => {
        // Subscribes to the foreground state, because the date may have changed while the app was suspended.
        isInForeground$.get();
        return formatListTimestamp(publishedAt, Date.now(), timeSettings$.get());
    });
}
