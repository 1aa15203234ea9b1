import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Message } from "@/api/generated";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { TOPICS } from "@/screens/inbox/topics";
import { useListTimestamp } from "@/screens/inbox/useListTimestamp";
import { isMessageUnread } from "@/systems/inbox/readState";
import { mergeClasses } from "@/utils/mergeClasses";
import { getExcerpt } from "@/utils/richText";

interface MessageRowProps {
    message: Message;
    isSelected: boolean;
    onSelect: (message: Message) => void;
}

export function MessageRow({ message, isSelected, onSelect }: MessageRowProps): ReactElement {
    const isUnread = useValue(() => isMessageUnread(message));
    const timestamp = useListTimestamp(message.publishedAt);
    const topicLabel = TOPICS[message.topic].label;

    return (
        <Touchable
            label={`${isUnread ? "Unread: " : ""}${message.title}, ${topicLabel}, ${timestamp}`}
            className={mergeClasses("flex-row items-center gap-2.5 rounded-card px-2", isSelected && "bg-raised")}
            onPress={() => onSelect(message)}
        >
            <View className={mergeClasses("size-2 rounded-full", isUnread && "bg-link")} />
            <View
                className={mergeClasses(
                    "flex-1 gap-px border-b py-3",
                    isSelected ? "border-transparent" : "border-divider",
                )}
            >
                <View className="flex-row items-center justify-between gap-3">
                    <Text variant="label" className="shrink">
                        {topicLabel}
                    </Text>
                    <Text variant="caption" isTabular>
                        {timestamp}
                    </Text>
                </View>
                <Text
                    numberOfLines={2}
                    className={mergeClasses("text-[16px] leading-[22px]", isUnread && "font-semibold")}
                >
                    {message.title}
                </Text>
                <Text variant="caption" numberOfLines={1}>
                    {getExcerpt(message.body)}
                </Text>
            </View>
        </Touchable>
    );
}
