import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Notice } from "@/components/Notice";
import { SwitchRow } from "@/components/SwitchRow";
import { Text } from "@/components/Text";
import { TOPICS } from "@/screens/inbox/topics";
import {
    hasNotificationPermission$,
    MESSAGE_TOPICS,
    notificationSettings$,
    openPermissionSettings,
    setTopicEnabled,
} from "@/systems/inbox/notifications";

export function TopicSwitches(): ReactElement {
    const enabledTopics = useValue(notificationSettings$.topics);
    const isDenied = useValue(hasNotificationPermission$) === false && enabledTopics.length > 0;

    return (
        <View>
            {MESSAGE_TOPICS.map((topic) => (
                <SwitchRow
                    key={topic}
                    title={TOPICS[topic].title}
                    subtitle={TOPICS[topic].subtitle}
                    isOn={enabledTopics.includes(topic)}
                    onChange={(isEnabled) => setTopicEnabled(topic, isEnabled)}
                />
            ))}
            <View className="py-2">
                {isDenied ? (
                    <Notice
                        tone="warning"
                        icon="notifications-off-outline"
                        title="Inbox only"
                        message="Notifications are turned off for Slowlight in your device’s settings."
                        action={{ label: "Change", onPress: openPermissionSettings }}
                    />
                ) : (
                    <Text variant="caption" className="text-subtle">
                        Your inbox gets every message either way. While the app is closed, a notification can take a few
                        hours.
                    </Text>
                )}
            </View>
        </View>
    );
}
