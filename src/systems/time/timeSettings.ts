import { observable } from "@legendapp/state";
import type { Day } from "date-fns";
import { z } from "zod";
import { getServices } from "@/services/services";
import { createPersistedState } from "@/systems/storage/persistedState";
import { isTimeZoneSupported } from "@/systems/time/zonedTime";

export interface TimeSettings {
    /** An IANA name. */
    timeZone: string;
    uses24HourClock: boolean;
    /** "January 14" rather than "14 January". */
    isMonthFirst: boolean;
    /** 0 is Sunday. */
    firstWeekday: Day;
}

export const deviceTimeSettings$ = observable<TimeSettings>({
    timeZone: "UTC",
    uses24HourClock: true,
    isMonthFirst: false,
    firstWeekday: 1,
});

/** null follows the device. */
export const timeZoneOverride$ = createPersistedState<string | null>({
    key: "timeZoneOverride",
    schema: z.string().refine(isTimeZoneSupported).nullable(),
    initialValue: null,
});

/** How every date and time is displayed. */
export const timeSettings$ = observable((): TimeSettings => {
    const deviceSettings = deviceTimeSettings$.get();
    return { ...deviceSettings, timeZone: timeZoneOverride$.get() ?? deviceSettings.timeZone };
});

export function readDeviceTimeSettings(): void {
    const { languageTag, ...settings } = getServices().getTimeSettings();
    const november22 = new Date(2000, 10, 22).toLocaleDateString(languageTag, { month: "numeric", day: "numeric" });
    deviceTimeSettings$.set({ ...settings, isMonthFirst: /11.+22/.test(november22) });
}
