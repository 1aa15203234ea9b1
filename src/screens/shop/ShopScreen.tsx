import type { ReactElement } from "react";
import type { ProductCategory } from "@/api/generated";
import type { Option } from "@/components/option";
import { Screen } from "@/components/Screen";
import { useColumnCount } from "@/hooks/useColumnCount";
import { useLayout } from "@/hooks/useLayout";
import { ItemCard } from "@/screens/content/ItemCard";
import { SearchButton } from "@/screens/content/SearchButton";
import { TileGrid } from "@/screens/content/TileGrid";
import { useCollection } from "@/screens/content/useCollection";
import { useFilter } from "@/screens/content/useFilter";
import { useWideTileWidth } from "@/screens/content/useWideTileWidth";
import { describeProduct } from "@/systems/content/descriptions";
import { linkToProduct } from "@/systems/content/itemLinks";
import { openRoute } from "@/utils/navigation";

const MIN_COLUMN_WIDTH_FOR_PLATFORMS = 350;

const CATEGORY_OPTIONS: Option<ProductCategory>[] = [
    { value: "instrument", label: "Instruments" },
    { value: "effect", label: "Effects" },
];

export function ShopScreen(): ReactElement {
    const minTileWidth = useWideTileWidth();
    const isNarrow = useLayout().contentWidth / useColumnCount(minTileWidth) < MIN_COLUMN_WIDTH_FOR_PLATFORMS;
    const products = useCollection("products")?.items ?? [];
    const { filteredItems, filterValue, filterChips } = useFilter(products, CATEGORY_OPTIONS, (item) => item.category);

    return (
        <Screen isTabRoot title="Shop" actions={<SearchButton />}>
            {filterChips}
            <TileGrid
                key={filterValue}
                collectionName="products"
                items={filteredItems}
                minTileWidth={minTileWidth}
                aspectRatio={2}
                renderTile={(product) => (
                    <ItemCard
                        {...linkToProduct(product)}
                        subtitle={isNarrow ? product.tagline : describeProduct(product)}
                    />
                )}
                empty={{
                    picture: "bag-handle-outline",
                    title: "Nothing in the shop yet",
                    message: "Instruments and effects will be listed here. The tools in this app are free.",
                    action: { label: "Open the tools", onPress: () => openRoute("/create") },
                }}
            />
        </Screen>
    );
}
