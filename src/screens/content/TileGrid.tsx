import type { ReactElement } from "react";
import { View } from "react-native";
import { VirtualList } from "@/components/VirtualList";
import { useColumnCount } from "@/hooks/useColumnCount";
import { useLayout } from "@/hooks/useLayout";
import { CollectionBody, type CollectionBodyProps } from "@/screens/content/CollectionBody";
import { TilesSkeleton } from "@/screens/content/TilesSkeleton";
import { refreshContent } from "@/systems/content/refreshContent";
import { GRID_LIST_PADDING } from "@/theme/spacing";

const ESTIMATED_CAPTION_HEIGHT = 60;

interface TileGridProps<Item> extends Pick<CollectionBodyProps, "collectionName" | "empty" | "offlineReason"> {
    items: Item[];
    minTileWidth: number;
    /** Of a tile's picture. */
    aspectRatio: number;
    renderTile: (item: Item) => ReactElement;
}

/** The body of a screen that shows a collection as pictures, in each of its states. */
export function TileGrid<Item extends { id: string }>({
    items,
    minTileWidth,
    aspectRatio,
    renderTile,
    ...bodyProps
}: TileGridProps<Item>): ReactElement {
    const columnCount = useColumnCount(minTileWidth);
    const { contentWidth } = useLayout();
    const label = `Loading ${bodyProps.collectionName}`;

    return (
        <CollectionBody
            hasItems={items.length > 0}
            skeleton={<TilesSkeleton label={label} columnCount={columnCount} rowCount={3} aspectRatio={aspectRatio} />}
            {...bodyProps}
        >
            <VirtualList
                data={items}
                numColumns={columnCount}
                contentContainerStyle={{ paddingLeft: GRID_LIST_PADDING, paddingRight: GRID_LIST_PADDING }}
                estimatedItemSize={contentWidth / columnCount / aspectRatio + ESTIMATED_CAPTION_HEIGHT}
                renderItem={(item) => <View className="px-1.5 pb-3">{renderTile(item)}</View>}
                onRefresh={refreshContent}
            />
        </CollectionBody>
    );
}
