export type CoachingServices = object;
