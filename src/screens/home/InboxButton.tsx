import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { countUnreadMessages } from "@/systems/inbox/readState";
import { openRoute } from "@/utils/navigation";

export function InboxButton(): ReactElement {
    const unreadCount = useValue(countUnreadMessages);

    return (
        <View>
            <IconButton
                icon="mail-outline"
                label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : "Inbox"}
                onPress={() => openRoute("/inbox")}
            />
            {unreadCount > 0 && (
                <View pointerEvents="none" className="absolute top-2.5 right-2 size-2.5 rounded-full bg-link" />
            )}
        </View>
    );
}
