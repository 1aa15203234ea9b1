import type { AudioServices } from "@/services/audio/audioServices";
import type { CoachingServices } from "@/services/coaching/coachingServices";
import type { ContentServices } from "@/services/content/contentServices";

/** What an entry point hands in. Only parts that have a second implementation are listed. */
export interface Services extends AudioServices, CoachingServices, ContentServices {
    apiBaseUrl: string;
    sleepTimerMinutes: readonly number[];
    shareText: (message: string) => Promise<unknown>;
}

export const SLEEP_TIMER_MINUTES: readonly number[] = [15, 30, 60, 90];

let registeredServices: Services | undefined;

export function registerServices(services: Services): void {
    registeredServices = services;
}

export function getServices(): Services {
    if (!registeredServices) {
        throw new Error("getServices was called before registerServices");
    }
    return registeredServices;
}
