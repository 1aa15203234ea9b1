import { startCoachingSystem } from "@/systems/coaching/startCoachingSystem";
import { startConnectionSystem } from "@/systems/connection/startConnectionSystem";
import { startContentSystem } from "@/systems/content/startContentSystem";
import { startPlaybackSystem } from "@/systems/playback/startPlaybackSystem";
import { startTimeSystem } from "@/systems/time/startTimeSystem";
import { startToolkitSystem } from "@/systems/toolkit/startToolkitSystem";
import { combineDisposers, type Disposer } from "@/utils/disposers";

/** Subscribes each system to its services. Call it after the persisted state has loaded. */
export function startSystems(): Disposer {
    return combineDisposers([
        startPlaybackSystem(),
        startToolkitSystem(),
        startConnectionSystem(),
        startTimeSystem(),
        startContentSystem(),
        startCoachingSystem(),
    ]);
}
