import type { Day } from "date-fns";
import { fetch } from "expo/fetch";
import { getCalendars, getLocales, Weekday } from "expo-localization";
import type { CoachingServices, DeviceTimeSettings } from "@/services/coaching/coachingServices";
import { addEventToDeviceCalendar } from "@/services/coaching/deviceCalendar";
import { expoNetworkMonitor } from "@/services/coaching/expoNetworkMonitor";
import { createSecureDeviceIdStore } from "@/services/coaching/secureDeviceIdStore";

function getDeviceTimeSettings(): DeviceTimeSettings {
    const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
    return {
        timeZone: timeZone ?? "UTC",
        languageTag: getLocales()[0].languageTag,
        uses24HourClock: uses24hourClock ?? true,
        firstWeekday: ((firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY) as Day,
    };
}

export function createDeviceCoachingServices(): CoachingServices {
    return {
        deviceIdStore: createSecureDeviceIdStore(),
        network: expoNetworkMonitor,
        fetchStream: fetch,
        getTimeSettings: getDeviceTimeSettings,
        addCalendarEvent: addEventToDeviceCalendar,
    };
}
