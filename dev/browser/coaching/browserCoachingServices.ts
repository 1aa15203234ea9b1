import type { Day } from "date-fns";
import type { CalendarEvent, CoachingServices, DeviceTimeSettings } from "@/services/coaching/coachingServices";
import { expoNetworkMonitor } from "@/services/coaching/expoNetworkMonitor";
import { encodeICalendar, ICALENDAR_FILE_NAME, ICALENDAR_MIME_TYPE } from "@/services/coaching/icalendar";
import { downloadUrl } from "../downloadUrl";

const DEVICE_ID_KEY = "deviceId";

/** In a browser, expo-localization reports neither the clock format nor the first weekday. */
function getBrowserTimeSettings(): DeviceTimeSettings {
    const { timeZone, locale, hour12 } = new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions();
    const firstWeekday: Day = locale === "en-US" ? 0 : 1;
    return { timeZone, languageTag: locale, uses24HourClock: !hour12, firstWeekday };
}

async function downloadCalendarEvent(event: CalendarEvent): Promise<void> {
    const url = `data:${ICALENDAR_MIME_TYPE},${encodeURIComponent(encodeICalendar(event))}`;
    downloadUrl(url, ICALENDAR_FILE_NAME);
}

export function createBrowserCoachingServices(): CoachingServices {
    return {
        deviceIdStore: {
            readId: () => localStorage.getItem(DEVICE_ID_KEY),
            writeId: (deviceId) => localStorage.setItem(DEVICE_ID_KEY, deviceId),
        },
        network: expoNetworkMonitor,
        fetchStream: (url, options) => fetch(url, options),
        getTimeSettings: getBrowserTimeSettings,
        addCalendarEvent: downloadCalendarEvent,
    };
}
