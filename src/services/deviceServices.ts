import { Share } from "react-native";
import { createDeviceAudioServices } from "@/services/audio/deviceAudioServices";
import { createDeviceCoachingServices } from "@/services/coaching/deviceCoachingServices";
import { createDeviceContentServices } from "@/services/content/deviceContentServices";
import { type Services, SLEEP_TIMER_MINUTES } from "@/services/services";

export function createDeviceServices(apiBaseUrl: string): Services {
    return {
        ...createDeviceAudioServices(),
        ...createDeviceCoachingServices(),
        ...createDeviceContentServices(),
        apiBaseUrl,
        sleepTimerMinutes: SLEEP_TIMER_MINUTES,
        shareText: (message) => Share.share({ message }),
    };
}
