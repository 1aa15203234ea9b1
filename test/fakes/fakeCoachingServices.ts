import { createFakeEventStream } from "@test/fakes/fakeEventStream";
import { createFakeHttpServer } from "@test/fakes/fakeHttpServer";
import type { CalendarEvent, DeviceTimeSettings } from "@/services/coaching/coachingServices";
import { isOnline$ } from "@/systems/connection/connection";

export const BERLIN_TIME_SETTINGS: DeviceTimeSettings = {
    timeZone: "Europe/Berlin",
    languageTag: "en-GB",
    uses24HourClock: true,
    firstWeekday: 1,
};

function createFakeDeviceIdStore() {
    let storedId: string | null = null;
    return {
        readId: () => storedId,
        writeId: (deviceId: string) => {
            storedId = deviceId;
        },
    };
}

/** Writes isOnline$ itself, so that it also serves tests that start no system. */
function createFakeNetwork() {
    isOnline$.set(true);
    return { subscribeToState: () => () => {}, setOnline: (isOnline: boolean) => isOnline$.set(isOnline) };
}

export function createFakeCoachingServices() {
    const eventStream = createFakeEventStream();
    return {
        server: createFakeHttpServer(),
        eventStream,
        fetchStream: eventStream.fetchStream,
        network: createFakeNetwork(),
        deviceIdStore: createFakeDeviceIdStore(),
        getTimeSettings: jest.fn(() => BERLIN_TIME_SETTINGS),
        addCalendarEvent: jest.fn(async (_event: CalendarEvent) => {}),
    };
}
