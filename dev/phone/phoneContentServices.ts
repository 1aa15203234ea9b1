import type { ContentServices } from "@/services/content/contentServices";
import { createDeviceNotifications } from "@/services/content/deviceNotifications";
import { createFakePushGateway } from "../fakePushGateway";

export function createPhoneContentServices(): Pick<ContentServices, "pushGateway"> {
    return { pushGateway: createFakePushGateway(createDeviceNotifications()) };
}
