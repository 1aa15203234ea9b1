import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import type { MessageTopic } from "@/api/generated";
import { type LocalNotifications, type PushGateway, presentSubscribedMessages } from "@/services/content/pushGateway";

const TASK_NAME = "check-messages";
// The shortest interval that Android's WorkManager accepts.
const MIN_INTERVAL_MINUTES = 15;

/** Call it while the entry point is evaluated: the system starts the task without mounting a component. */
export function defineMessageCheckTask(checkMessages: () => Promise<void>): void {
    defineTask(TASK_NAME, async () => {
        await checkMessages();
        return BackgroundTaskResult.Success;
    });
}

/** Needs no push vendor, so the token and the topics stay on the device. */
export function createLocalPushGateway(notifications: LocalNotifications): PushGateway {
    let registeredTopics: MessageTopic[] = [];

    return {
        register: async (_token, topics) => {
            registeredTopics = topics;
            await registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
        },
        unregister: async () => {
            registeredTopics = [];
            await unregisterTaskAsync(TASK_NAME);
        },
        deliverMessages: (messages) => presentSubscribedMessages(notifications, messages, registeredTopics),
    };
}
