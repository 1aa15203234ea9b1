import type { MessageTopic } from "@/api/generated";
import { type LocalNotifications, type PushGateway, presentSubscribedMessages } from "@/services/content/pushGateway";

interface FakePushGateway extends PushGateway {
    /** Every call in order. null stands for unregister. */
    registrations: ({ token: string; topics: MessageTopic[] } | null)[];
}

/** Records registrations and posts local notifications while the app is open. It schedules no background task. */
export function createFakePushGateway(notifications: LocalNotifications): FakePushGateway {
    const registrations: FakePushGateway["registrations"] = [];

    return {
        registrations,
        register: async (token, topics) => {
            registrations.push({ token, topics });
        },
        unregister: async () => {
            registrations.push(null);
        },
        deliverMessages: (messages) =>
            presentSubscribedMessages(notifications, messages, registrations.at(-1)?.topics ?? []),
    };
}
