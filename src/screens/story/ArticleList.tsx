import type { ReactElement } from "react";
import type { StoryEntry } from "@/api/generated";
import { SplitView } from "@/components/SplitView";
import { VirtualList } from "@/components/VirtualList";
import { useListSelection } from "@/hooks/useListSelection";
import { DetailPane } from "@/screens/content/DetailPane";
import { Article } from "@/screens/story/Article";
import { ArticleCard } from "@/screens/story/ArticleCard";
import { refreshContent } from "@/systems/content/refreshContent";
import { GRID_GAP } from "@/theme/spacing";

export function ArticleList({ entries }: { entries: StoryEntry[] }): ReactElement {
    const { selectedItem, selectItem } = useListSelection(entries, "/stories");

    return (
        <SplitView
            detail={
                selectedItem && (
                    <DetailPane key={selectedItem.id} image={selectedItem.image}>
                        <Article entry={selectedItem} />
                    </DetailPane>
                )
            }
        >
            <VirtualList
                data={entries}
                estimatedItemSize={190}
                columnWrapperStyle={{ rowGap: GRID_GAP }}
                renderItem={(entry) => (
                    <ArticleCard entry={entry} isSelected={entry === selectedItem} onSelect={selectItem} />
                )}
                onRefresh={refreshContent}
            />
        </SplitView>
    );
}
