import type { ReactElement } from "react";
import { View } from "react-native";
import type { StoryEntry } from "@/api/generated";
import { SplitView } from "@/components/SplitView";
import { VirtualList } from "@/components/VirtualList";
import { useLayout } from "@/hooks/useLayout";
import { useListSelection } from "@/hooks/useListSelection";
import { DetailPane } from "@/screens/content/DetailPane";
import { Article } from "@/screens/story/Article";
import { ArticleCard } from "@/screens/story/ArticleCard";
import { refreshContent } from "@/systems/content/refreshContent";

export function ArticleList({ entries }: { entries: StoryEntry[] }): ReactElement {
    // Anywhere but on a tablet in landscape, a pane is too narrow or too short for long text.
    const { isTablet, isLandscape } = useLayout();
    const { selectedItem, selectItem } = useListSelection(entries, "/stories", isTablet && isLandscape);

    return (
        <SplitView
            detail={
                selectedItem && (
                    <DetailPane key={selectedItem.id} image={selectedItem.image}>
                        <Article entry={selectedItem} onSelect={selectItem} />
                    </DetailPane>
                )
            }
        >
            <VirtualList
                data={entries}
                estimatedItemSize={190}
                renderItem={(entry) => (
                    <View className="mx-auto w-full max-w-[600px] pb-3">
                        <ArticleCard entry={entry} isSelected={entry === selectedItem} onSelect={selectItem} />
                    </View>
                )}
                onRefresh={refreshContent}
            />
        </SplitView>
    );
}
