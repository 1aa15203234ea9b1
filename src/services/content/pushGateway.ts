import type { Message, MessageTopic } from "@/api/generated";
import type { Disposer } from "@/utils/disposers";

// A phone that was off for a month announces its newest messages, and leaves the rest to the inbox.
const MAX_NOTIFICATIONS_PER_DELIVERY = 3;

export interface PushGateway {
    /** Replaces any earlier registration. token identifies this installation to the gateway. */
    register: (token: string, topics: MessageTopic[]) => Promise<void>;
    unregister: () => Promise<void>;
    /** Receives each newly published message once, whatever its topic, newest first. */
    deliverMessages: (messages: Message[]) => Promise<void>;
}

export interface LocalNotifications {
    hasPermission: () => Promise<boolean>;
    /** Shows the system's prompt, unless the user has already answered it. */
    requestPermission: () => Promise<boolean>;
    openSystemSettings: () => Promise<void>;
    presentMessage: (message: Message) => Promise<void>;
    /** Also reports the notification that launched the app. */
    addOpenListener: (listener: (messageId: string) => void) => Disposer;
}

/** Takes messages newest first, and presents them oldest first so that the newest ends on top. */
export async function presentSubscribedMessages(
    notifications: LocalNotifications,
    messages: Message[],
    topics: MessageTopic[],
): Promise<void> {
    const subscribedMessages = messages.filter(({ topic }) => topics.includes(topic));
    if (await notifications.hasPermission()) {
        for (const message of subscribedMessages.slice(0, MAX_NOTIFICATIONS_PER_DELIVERY).reverse()) {
            await notifications.presentMessage(message);
        }
    }
}
