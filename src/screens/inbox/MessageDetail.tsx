import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Message } from "@/api/generated";
import { Button } from "@/components/Button";
import { RichText } from "@/components/RichText";
import { DetailHeading } from "@/screens/content/DetailHeading";
import { ItemCard } from "@/screens/content/ItemCard";
import { Section } from "@/screens/content/Section";
import { MessageCard } from "@/screens/inbox/MessageCard";
import { TOPICS } from "@/screens/inbox/topics";
import { useMessages } from "@/screens/inbox/useMessages";
import { content$ } from "@/systems/content/content";
import { findRelatedItem } from "@/systems/inbox/relatedItem";
import { openWebPage } from "@/systems/links/openLink";
import { formatClockTime, formatDate } from "@/systems/time/formatTime";
import { timeSettings$ } from "@/systems/time/timeSettings";

const EARLIER_MESSAGE_COUNT = 3;

interface MessageDetailProps {
    message: Message;
    /** Opens one of the earlier messages of the same topic. */
    onSelect: (message: Message) => void;
}

export function MessageDetail({ message, onSelect }: MessageDetailProps): ReactElement {
    const { topic, title, body, publishedAt, linkUrl } = message;
    const timeSettings = useValue(timeSettings$);
    const relatedItem = findRelatedItem(message, useValue(content$));
    const topicMessages = useMessages().items.filter((candidate) => candidate.topic === topic);
    const earlierMessages = topicMessages.slice(topicMessages.indexOf(message) + 1).slice(0, EARLIER_MESSAGE_COUNT);

    return (
        <View className="w-full max-w-[620px] gap-5 self-center pt-3">
            <DetailHeading
                label={TOPICS[topic].label}
                title={title}
                details={`${formatDate(publishedAt, "longWithYear", timeSettings)}, ${formatClockTime(publishedAt, timeSettings)}`}
            />
            <RichText isArticle source={body} />
            {relatedItem && <ItemCard {...relatedItem} />}
            {linkUrl ? (
                <Button
                    role="link"
                    variant="light"
                    icon="open-outline"
                    label="Find out more"
                    onPress={() => openWebPage(linkUrl)}
                />
            ) : null}
            {earlierMessages.length > 0 && (
                <Section title="Earlier" className="pt-4">
                    <View className="gap-3">
                        {earlierMessages.map((earlierMessage) => (
                            <MessageCard key={earlierMessage.id} message={earlierMessage} onSelect={onSelect} />
                        ))}
                    </View>
                </Section>
            )}
        </View>
    );
}
