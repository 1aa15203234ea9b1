import { observable } from "@legendapp/state";
import { z } from "zod";
import type { MessageTopic } from "@/api/generated";
import { getServices } from "@/services/services";
import { content$ } from "@/systems/content/content";
import { getNewestPublishTimeMs } from "@/systems/inbox/readState";
import { createPersistedState } from "@/systems/storage/persistedState";
import { createUuid } from "@/utils/createUuid";

export const MESSAGE_TOPICS = ["inspiration", "tips", "releases", "events", "vault"] as const satisfies MessageTopic[];

interface NotificationSettings {
    /** Created at the first opt-in. It is not the device id, which is a credential. */
    pushToken: string | null;
    topics: MessageTopic[];
}

export const notificationSettings$ = createPersistedState<NotificationSettings>({
    key: "notificationSettings",
    schema: z.object({ pushToken: z.string().nullable(), topics: z.array(z.enum(MESSAGE_TOPICS)) }),
    initialValue: { pushToken: null, topics: [] },
});

/** The newest first-publish time that a sync has seen. null before the first sync. */
const deliveredThroughMs$ = createPersistedState<number | null>({
    key: "messagesDeliveredThrough",
    schema: z.number().nullable(),
    initialValue: null,
});

/** null while it is being read or requested. */
export const hasNotificationPermission$ = observable<boolean | null>(null);

export async function readPermission(): Promise<void> {
    hasNotificationPermission$.set(await getServices().notifications.hasPermission());
}

export async function openPermissionSettings(): Promise<void> {
    await getServices().notifications.openSystemSettings();
    await readPermission();
}

export function updateRegistration(): Promise<void> {
    const { pushGateway } = getServices();
    const { pushToken, topics } = notificationSettings$.peek();
    return pushToken && topics.length > 0 ? pushGateway.register(pushToken, topics) : pushGateway.unregister();
}

/** The choice is kept if permission is denied, so that it applies once the user allows notifications. */
export async function setTopicEnabled(topic: MessageTopic, isEnabled: boolean): Promise<void> {
    const { pushToken, topics } = notificationSettings$.peek();
    notificationSettings$.set({
        pushToken: pushToken ?? createUuid(),
        topics: MESSAGE_TOPICS.filter((candidate) => (candidate === topic ? isEnabled : topics.includes(candidate))),
    });
    if (isEnabled) {
        const { notifications } = getServices();
        hasNotificationPermission$.set(null);
        hasNotificationPermission$.set(
            (await notifications.hasPermission()) || (await notifications.requestPermission()),
        );
    }
    await updateRegistration();
}

/** An edit keeps a message's first-publish time, and the first sync only records the backlog, so neither notifies. */
export async function deliverNewMessages(): Promise<void> {
    const messages = content$.peek().messages?.items;
    if (!messages) {
        return;
    }
    const previousTimeMs = deliveredThroughMs$.peek();
    deliveredThroughMs$.set(Math.max(previousTimeMs ?? 0, getNewestPublishTimeMs(messages)));
    if (previousTimeMs !== null) {
        const newMessages = messages.filter(({ firstPublishedAt }) => Date.parse(firstPublishedAt) > previousTimeMs);
        await getServices().pushGateway.deliverMessages(newMessages);
    }
}
