import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { countUnreadMessages, markAllMessagesRead } from "@/systems/inbox/readState";

/** Keeps its height at zero unread, so that the rows below it do not move. */
export function UnreadSummary(): ReactElement {
    const unreadCount = useValue(countUnreadMessages);

    return (
        <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 pr-2 pl-[26px]">
            <Text variant="caption">{unreadCount > 0 ? `${unreadCount} unread` : "You’re up to date"}</Text>
            {unreadCount > 0 && <Button variant="link" label="Mark all read" onPress={markAllMessagesRead} />}
        </View>
    );
}
