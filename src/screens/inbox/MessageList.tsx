import type { ReactElement } from "react";
import type { Message } from "@/api/generated";
import { SplitView } from "@/components/SplitView";
import { VirtualList } from "@/components/VirtualList";
import { useLayout } from "@/hooks/useLayout";
import { useListSelection } from "@/hooks/useListSelection";
import { DetailPane } from "@/screens/content/DetailPane";
import { MessageDetail } from "@/screens/inbox/MessageDetail";
import { MessageRow } from "@/screens/inbox/MessageRow";
import { OlderMessagesFooter } from "@/screens/inbox/OlderMessagesFooter";
import { TOPICS } from "@/screens/inbox/topics";
import { UnreadSummary } from "@/screens/inbox/UnreadSummary";
import { useMessages } from "@/screens/inbox/useMessages";
import { refreshContent } from "@/systems/content/refreshContent";
import { loadOlderMessages } from "@/systems/inbox/olderMessages";
import { markMessageRead } from "@/systems/inbox/readState";

export function MessageList(): ReactElement {
    const { items: messages, hasOlderMessages } = useMessages();
    const { selectedItem, selectItem } = useListSelection(messages, "/messages", useLayout().isTwoPane);

    const openMessage = (message: Message): void => {
        markMessageRead(message);
        selectItem(message);
    };

    return (
        <SplitView
            detail={
                selectedItem && (
                    <DetailPane key={selectedItem.id} tintColor={TOPICS[selectedItem.topic].color}>
                        <MessageDetail message={selectedItem} onSelect={openMessage} />
                    </DetailPane>
                )
            }
        >
            <VirtualList
                data={messages}
                estimatedItemSize={84}
                contentContainerStyle={{ paddingLeft: 8, paddingRight: 8, paddingTop: 0 }}
                renderItem={(message) => (
                    <MessageRow message={message} isSelected={message === selectedItem} onSelect={openMessage} />
                )}
                ListHeaderComponent={UnreadSummary}
                ListFooterComponent={hasOlderMessages ? OlderMessagesFooter : null}
                onEndReached={hasOlderMessages ? loadOlderMessages : null}
                onRefresh={refreshContent}
            />
        </SplitView>
    );
}
