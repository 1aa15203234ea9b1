import { LegendList, type LegendListProps } from "@legendapp/list/react-native";
import type { ReactElement } from "react";
import { Platform, type ScrollViewProps } from "react-native";
import { useRefreshControl } from "@/hooks/useRefreshControl";

import { PAGE_MARGIN } from "@/theme/spacing";

// Android has no interactive dismissal.
const KEYBOARD_PROPS = Platform.select<Pick<ScrollViewProps, "keyboardShouldPersistTaps" | "keyboardDismissMode">>({
    ios: { keyboardShouldPersistTaps: "handled", keyboardDismissMode: "interactive" },
    android: { keyboardShouldPersistTaps: "handled", keyboardDismissMode: "on-drag" },
});

type VirtualListProps<Item> = Omit<LegendListProps<Item>, "children" | "data" | "renderItem" | "onRefresh"> & {
    data: readonly Item[];
    renderItem: (item: Item, index: number) => ReactElement;
    onRefresh?: () => Promise<unknown>;
};

/** A list with page margins that mounts only the rows near the viewport. Rows are recycled, so they keep no state. */
export function VirtualList<Item extends { id: string }>({
    renderItem,
    onRefresh,
    contentContainerStyle,
    ...props
}: VirtualListProps<Item>): ReactElement {
    const refreshControl = useRefreshControl(onRefresh);

    return (
        <LegendList
            recycleItems
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => renderItem(item, index)}
            // Legend List renders a mounted row again only when its item or extraData changes.
            extraData={{ renderItem }}
            refreshControl={refreshControl}
            {...KEYBOARD_PROPS}
            style={{ flex: 1 }}
            contentContainerStyle={[
                { paddingLeft: PAGE_MARGIN, paddingRight: PAGE_MARGIN, paddingTop: 4, paddingBottom: PAGE_MARGIN },
                contentContainerStyle,
            ]}
            {...props}
        />
    );
}
