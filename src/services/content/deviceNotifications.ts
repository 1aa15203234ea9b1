import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import type { LocalNotifications } from "@/services/content/pushGateway";
import type { Disposer } from "@/utils/disposers";
import { getExcerpt } from "@/utils/richText";

const CHANNEL_ID = "messages";

/** Android posts only to a channel that exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: "Messages",
        importance: Notifications.AndroidImportance.DEFAULT,
    });
}

function addOpenListener(listener: (messageId: string) => void): Disposer {
    const handleResponse = (response: Notifications.NotificationResponse | null): void => {
        if (response) {
            Notifications.clearLastNotificationResponse();
            listener(response.notification.request.identifier);
        }
    };
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
}

export function createDeviceNotifications(): LocalNotifications {
    // While the app is open a notification is silent, so that it does not sound over the music.
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: false,
            shouldSetBadge: false,
        }),
    });

    return {
        hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
        requestPermission: async () => {
            await createChannel();
            return (await Notifications.requestPermissionsAsync()).granted;
        },
        openSystemSettings: openSettings,
        presentMessage: async ({ id, title, body }) => {
            await createChannel();
            await Notifications.scheduleNotificationAsync({
                identifier: id,
                content: { title, body: getExcerpt(body) },
                trigger: { channelId: CHANNEL_ID },
            });
        },
        addOpenListener,
    };
}
