import Constants from "expo-constants";
import { registerApp } from "@/registerApp";
import { createDeviceServices } from "@/services/deviceServices";
import { DEVELOPMENT_SLEEP_TIMER_MINUTES, getDevelopmentApiUrl } from "../developmentSettings";
import { createPhoneContentServices } from "./phoneContentServices";

export function startPhoneBuild(): void {
    const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

    registerApp({
        ...createDeviceServices(getDevelopmentApiUrl(hostname)),
        ...createPhoneContentServices(),
        sleepTimerMinutes: DEVELOPMENT_SLEEP_TIMER_MINUTES,
    });
}
