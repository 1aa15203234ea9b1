import { registerApp } from "@/registerApp";
import { defineMessageCheckTask } from "@/services/content/localPushGateway";
import { createDeviceServices } from "@/services/deviceServices";
import { checkMessagesInBackground } from "@/systems/content/refreshContent";

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) {
    throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built");
}

registerApp(createDeviceServices(apiBaseUrl));
defineMessageCheckTask(checkMessagesInBackground);
