import { useState } from "react";
import { useLayout } from "@/hooks/useLayout";
import { openRoute } from "@/utils/navigation";

interface ListSelection<Item> {
    /** The item of a SplitView's detail pane, at first the list's first. undefined on a narrow screen. */
    selectedItem: Item | undefined;
    /** Fills the detail pane, or on a narrow screen opens `${routePrefix}/${item.id}`. */
    selectItem: (item: Item) => void;
}

export function useListSelection<Item extends { id: string }>(items: Item[], routePrefix: string): ListSelection<Item> {
    const { isTwoPane } = useLayout();
    const [selectedId, setSelectedId] = useState<string>();

    return {
        selectedItem: isTwoPane ? (items.find(({ id }) => id === selectedId) ?? items[0]) : undefined,
        selectItem: ({ id }) => {
            setSelectedId(id);
            if (!isTwoPane) {
                openRoute(`${routePrefix}/${id}`);
            }
        },
    };
}
