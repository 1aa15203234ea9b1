import { isInForeground$ } from "@/systems/connection/connection";
import { readDeviceTimeSettings } from "@/systems/time/timeSettings";
import type { Disposer } from "@/utils/disposers";

/** The zone and the clock format can change while the app is in the background. */
export function startTimeSystem(): Disposer {
    readDeviceTimeSettings();
    return isInForeground$.onChange(readDeviceTimeSettings);
}
