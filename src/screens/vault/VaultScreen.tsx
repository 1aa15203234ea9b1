import type { ReactElement } from "react";
import type { VaultItemType } from "@/api/generated";
import type { Option } from "@/components/option";
import { Screen } from "@/components/Screen";
import { SplitView } from "@/components/SplitView";
import { VirtualList } from "@/components/VirtualList";
import { useLayout } from "@/hooks/useLayout";
import { useListSelection } from "@/hooks/useListSelection";
import { CollectionBody } from "@/screens/content/CollectionBody";
import { DetailPane } from "@/screens/content/DetailPane";
import { RowsSkeleton } from "@/screens/content/RowsSkeleton";
import { useCollection } from "@/screens/content/useCollection";
import { useFilter } from "@/screens/content/useFilter";
import { VaultItemDetail } from "@/screens/vault/VaultItemDetail";
import { VaultRow } from "@/screens/vault/VaultRow";
import { refreshContent } from "@/systems/content/refreshContent";
import { openRoute } from "@/utils/navigation";

const MIN_WIDTH_FOR_DESCRIPTIONS = 360;

const TYPE_OPTIONS: Option<VaultItemType>[] = [
    { value: "samples", label: "Samples" },
    { value: "preset", label: "Presets" },
    { value: "guide", label: "Guides" },
    { value: "tutorial", label: "Tutorials" },
];

export function VaultScreen(): ReactElement {
    const vaultItems = useCollection("vaultItems")?.items ?? [];
    const { filteredItems, filterValue, filterChips } = useFilter(vaultItems, TYPE_OPTIONS, ({ type }) => type);
    const { isTwoPane, isTablet, isLandscape, contentWidth } = useLayout();
    const hasDetailPane = isTwoPane && isLandscape;
    const hasLargeArtwork = isTablet && !isLandscape;
    const { selectedItem, selectItem } = useListSelection(filteredItems, "/vault-items", hasDetailPane);
    const hasDescriptions = hasDetailPane ? isTablet : contentWidth >= MIN_WIDTH_FOR_DESCRIPTIONS;

    return (
        <Screen title="Vault">
            {filterChips}
            <CollectionBody
                collectionName="vaultItems"
                hasItems={filteredItems.length > 0}
                offlineReason="New downloads need a connection."
                skeleton={<RowsSkeleton hasArtwork label="Loading the vault" />}
                empty={{
                    picture: "archive-outline",
                    title: "The vault is empty",
                    message: "Free sample packs, presets and guides will appear here.",
                    action: { label: "Get vault news", onPress: () => openRoute("/settings") },
                }}
            >
                <SplitView
                    detail={
                        selectedItem && (
                            <DetailPane key={selectedItem.id} image={selectedItem.artwork}>
                                <VaultItemDetail item={selectedItem} />
                            </DetailPane>
                        )
                    }
                >
                    <VirtualList
                        key={filterValue}
                        data={filteredItems}
                        estimatedItemSize={hasDescriptions ? 96 : 72}
                        contentContainerStyle={{ paddingLeft: 8, paddingRight: 8 }}
                        renderItem={(item) => (
                            <VaultRow
                                item={item}
                                isSelected={item === selectedItem}
                                hasDescription={hasDescriptions}
                                hasLargeArtwork={hasLargeArtwork}
                                onSelect={selectItem}
                            />
                        )}
                        onRefresh={refreshContent}
                    />
                </SplitView>
            </CollectionBody>
        </Screen>
    );
}
