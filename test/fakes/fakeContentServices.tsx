import { createFakeContentFiles } from "@test/fakes/fakeContentFiles";
import { useImperativeHandle, useState } from "react";
import { Text } from "react-native";
import type { Message } from "@/api/generated";
import type { VideoPlayerProps } from "@/services/content/contentServices";
import { createFakePushGateway } from "../../dev/fakePushGateway";

function FakeVideoPlayer({ uri, ref }: VideoPlayerProps) {
    const [isPaused, setIsPaused] = useState(false);
    useImperativeHandle(ref, () => ({ pause: () => setIsPaused(true) }));
    return <Text testID="video-player">{`${isPaused ? "paused" : "playing"} ${uri}`}</Text>;
}

/** The user allows notifications at the prompt, unless a test replaces requestPermission. */
function createFakeNotifications() {
    const presentedTitles: string[] = [];
    let isGranted = false;
    let openListener: ((messageId: string) => void) | undefined;
    let launchMessageId: string | undefined;

    return {
        presentedTitles,
        hasPermission: async () => isGranted,
        requestPermission: jest.fn(async (): Promise<boolean> => {
            isGranted = true;
            return isGranted;
        }),
        openSystemSettings: async () => {
            isGranted = true;
        },
        presentMessage: async ({ title }: Message) => {
            presentedTitles.push(title);
        },
        addOpenListener: (listener: (messageId: string) => void) => {
            openListener = listener;
            if (launchMessageId) {
                listener(launchMessageId);
            }
            return () => {};
        },
        /** Taps a message's notification, which launches the app if it is not running. */
        openNotification: (messageId: string) => {
            launchMessageId = messageId;
            openListener?.(messageId);
        },
    };
}

export function createFakeContentServices() {
    const notifications = createFakeNotifications();

    return {
        contentFiles: createFakeContentFiles(),
        notifications,
        pushGateway: createFakePushGateway(notifications),
        VideoPlayer: FakeVideoPlayer,
    };
}
