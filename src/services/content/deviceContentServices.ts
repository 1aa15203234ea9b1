import type { ContentServices } from "@/services/content/contentServices";
import { deviceContentFiles } from "@/services/content/deviceContentFiles";
import { createDeviceNotifications } from "@/services/content/deviceNotifications";
import { ExpoVideoPlayer } from "@/services/content/ExpoVideoPlayer";
import { createLocalPushGateway } from "@/services/content/localPushGateway";

export function createDeviceContentServices(): ContentServices {
    const notifications = createDeviceNotifications();

    return {
        contentFiles: deviceContentFiles,
        notifications,
        pushGateway: createLocalPushGateway(notifications),
        VideoPlayer: ExpoVideoPlayer,
    };
}
