import type { ContentServices } from "@/services/content/contentServices";
import { ExpoVideoPlayer } from "@/services/content/ExpoVideoPlayer";
import { createFakePushGateway } from "../../fakePushGateway";
import { createBrowserContentFiles } from "./browserContentFiles";
import { createBrowserNotifications } from "./browserNotifications";

export function createBrowserContentServices(): ContentServices {
    const notifications = createBrowserNotifications();

    return {
        contentFiles: createBrowserContentFiles(),
        notifications,
        pushGateway: createFakePushGateway(notifications),
        VideoPlayer: ExpoVideoPlayer,
    };
}
