import type { CoachingServices } from "@/services/coaching/coachingServices";

export function createBrowserCoachingServices(): CoachingServices {
    return {};
}
