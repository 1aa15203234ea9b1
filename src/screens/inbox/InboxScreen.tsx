import { type ReactElement, useState } from "react";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { CollectionBody } from "@/screens/content/CollectionBody";
import { RowsSkeleton } from "@/screens/content/RowsSkeleton";
import { useCollection } from "@/screens/content/useCollection";
import { MessageList } from "@/screens/inbox/MessageList";
import { TopicSwitches } from "@/screens/inbox/TopicSwitches";

export function InboxScreen(): ReactElement {
    const hasMessages = !!useCollection("messages")?.items.length;
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const openSheet = (): void => setIsSheetOpen(true);

    return (
        <Screen
            title="Inbox"
            actions={<IconButton icon="notifications-outline" label="Notifications" onPress={openSheet} />}
        >
            <CollectionBody
                collectionName="messages"
                hasItems={hasMessages}
                skeleton={<RowsSkeleton label="Loading messages" />}
                empty={{
                    picture: "mail-outline",
                    title: "No messages yet",
                    message: "Inspiration, production tips and news arrive here, with or without notifications.",
                    action: { label: "Choose notifications", onPress: openSheet },
                }}
            >
                <MessageList />
            </CollectionBody>
            <Sheet isOpen={isSheetOpen} title="Notifications" onClose={() => setIsSheetOpen(false)}>
                <TopicSwitches />
            </Sheet>
        </Screen>
    );
}
