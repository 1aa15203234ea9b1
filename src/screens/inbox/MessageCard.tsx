import { useValue } from "@legendapp/state/react";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Message } from "@/api/generated";
import { Text } from "@/components/Text";
import { TouchableCard } from "@/components/TouchableCard";
import { TOPICS } from "@/screens/inbox/topics";
import { useListTimestamp } from "@/screens/inbox/useListTimestamp";
import { isMessageUnread } from "@/systems/inbox/readState";
import { applyOpacity } from "@/theme/colors";
import { getExcerpt } from "@/utils/richText";

interface MessageCardProps {
    message: Message;
    isLarge?: boolean;
    onSelect: (message: Message) => void;
}

/** A message's title and first paragraph, to be read in place. It fills the height that it is given. */
export function MessageCard({ message, isLarge, onSelect }: MessageCardProps): ReactElement {
    const isUnread = useValue(() => isMessageUnread(message));
    const timestamp = useListTimestamp(message.publishedAt);
    const { label: topicLabel, color } = TOPICS[message.topic];
    const excerpt = getExcerpt(message.body);

    return (
        <TouchableCard
            label={`${topicLabel}: ${message.title}. ${excerpt}`}
            className="grow justify-between gap-1.5"
            onPress={() => onSelect(message)}
        >
            {isLarge && (
                <LinearGradient
                    colors={[applyOpacity(color, 0), applyOpacity(color, 0.22)]}
                    className="absolute inset-0"
                />
            )}
            <View className="flex-row items-center gap-2">
                <Text variant="label" className="flex-1">
                    {topicLabel} · {timestamp}
                </Text>
                {isUnread && <View className="size-2 rounded-full bg-link" />}
            </View>
            <View className="gap-0.5">
                <Text variant={isLarge ? "headline" : "heading"} numberOfLines={2} className="font-medium">
                    {message.title}
                </Text>
                <Text
                    variant={isLarge ? "lead" : "body"}
                    numberOfLines={isLarge ? 4 : 3}
                    className="font-light text-white/80"
                >
                    {excerpt}
                </Text>
            </View>
        </TouchableCard>
    );
}
