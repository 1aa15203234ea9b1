import { startTimeSystem } from "@/systems/time/startTimeSystem";
import type { Disposer } from "@/utils/disposers";

export function startCoachingSystem(): Disposer {
    return startTimeSystem();
}
