import type { CoachingServices } from "@/services/coaching/coachingServices";

export function createFakeCoachingServices(): CoachingServices {
    return {};
}
