import type { Day } from "date-fns";
import type { Disposer } from "@/utils/disposers";

export interface DeviceIdStore {
    readId: () => string | null;
    writeId: (deviceId: string) => void;
}

export interface NetworkMonitor {
    /** Reports the current state, then every change. */
    subscribeToState: (onState: (isOnline: boolean) => void) => Disposer;
}

export interface DeviceTimeSettings {
    /** An IANA name. */
    timeZone: string;
    languageTag: string;
    uses24HourClock: boolean;
    /** 0 is Sunday. */
    firstWeekday: Day;
}

export interface CalendarEvent {
    id: string;
    title: string;
    start: Date;
    end: Date;
    url: string;
}

export interface CoachingServices {
    deviceIdStore: DeviceIdStore;
    network: NetworkMonitor;
    /** A fetch that delivers the response body while it is still arriving. */
    fetchStream: (
        url: string,
        options: { headers: Record<string, string>; signal: AbortSignal },
    ) => Promise<{ ok: boolean; body: ReadableStream<Uint8Array> | null }>;
    getTimeSettings: () => DeviceTimeSettings;
    /** Hands the event to the user's calendar app, where they confirm it. */
    addCalendarEvent: (event: CalendarEvent) => Promise<void>;
}
