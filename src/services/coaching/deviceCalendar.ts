import { createEventInCalendarAsync } from "expo-calendar/legacy";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { CalendarEvent } from "@/services/coaching/coachingServices";
import { encodeICalendar, ICALENDAR_FILE_NAME, ICALENDAR_MIME_TYPE } from "@/services/coaching/icalendar";

export async function addEventToDeviceCalendar(event: CalendarEvent): Promise<void> {
    // Before iOS 17 the system's dialog requires access to all calendars, which the app does not ask for.
    if (Platform.OS === "ios" && Number.parseInt(Platform.Version, 10) < 17) {
        const file = new File(Paths.cache, ICALENDAR_FILE_NAME);
        file.write(encodeICalendar(event));
        await shareAsync(file.uri, { mimeType: ICALENDAR_MIME_TYPE });
        return;
    }
    // Only the legacy API opens the dialog without a calendar object, which takes a permission to obtain.
    await createEventInCalendarAsync({
        title: event.title,
        startDate: event.start,
        endDate: event.end,
        location: event.url,
    });
}
