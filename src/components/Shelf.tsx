import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useColumnCount } from "@/hooks/useColumnCount";
import { useLayout } from "@/hooks/useLayout";
import { GRID_GAP, PAGE_MARGIN } from "@/theme/spacing";

const MAX_SCROLLING_ITEM_COUNT = 8;

interface ShelfProps<Item> {
    items: Item[];
    minItemWidth: number;
    renderItem: (item: Item) => ReactElement;
}

/** One row of the first items. It scrolls from edge to edge on a phone, and shows what fits on a wide screen. */
export function Shelf<Item extends { id: string }>({
    items,
    minItemWidth,
    renderItem,
}: ShelfProps<Item>): ReactElement {
    const { isTwoPane, contentWidth } = useLayout();
    const columnCount = useColumnCount(minItemWidth);
    const columnWidth = (contentWidth - 2 * PAGE_MARGIN + GRID_GAP) / columnCount - GRID_GAP;

    return (
        <View className="-mx-4">
            <ScrollView
                horizontal
                scrollEnabled={!isTwoPane}
                showsHorizontalScrollIndicator={false}
                contentContainerClassName="gap-3 px-4"
            >
                {items.slice(0, isTwoPane ? columnCount : MAX_SCROLLING_ITEM_COUNT).map((item) => (
                    <View key={item.id} style={{ width: isTwoPane ? columnWidth : minItemWidth }}>
                        {renderItem(item)}
                    </View>
                ))}
            </ScrollView>
        </View>
    );
}
