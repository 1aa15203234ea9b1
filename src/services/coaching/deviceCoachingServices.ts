import type { CoachingServices } from "@/services/coaching/coachingServices";

export function createDeviceCoachingServices(): CoachingServices {
    return {};
}
