import { router } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { DetailScreen } from "@/screens/content/DetailScreen";
import { MissingItemScreen } from "@/screens/content/MissingItemScreen";
import { useRouteItem } from "@/screens/content/useCollection";
import { MessageDetail } from "@/screens/inbox/MessageDetail";
import { TOPICS } from "@/screens/inbox/topics";
import { useMessages } from "@/screens/inbox/useMessages";
import { markMessageRead } from "@/systems/inbox/readState";

export function MessageScreen(): ReactElement {
    const message = useRouteItem(useMessages());

    useEffect(() => {
        if (message) {
            markMessageRead(message);
        }
    }, [message]);

    return message ? (
        <DetailScreen key={message.id} title={message.title} tintColor={TOPICS[message.topic].color}>
            <MessageDetail message={message} onSelect={({ id }) => router.replace(`/messages/${id}`)} />
        </DetailScreen>
    ) : (
        <MissingItemScreen collectionName="messages" />
    );
}
