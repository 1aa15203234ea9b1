import { useState } from "react";

import { openRoute } from "@/utils/navigation";

interface ListSelection<Item> {
    /** The item of a SplitView's detail pane, at first the list's first. undefined without a pane. */
    selectedItem: Item | undefined;
    /** Fills the detail pane, or without one opens `${routePrefix}/${item.id}`. */
    selectItem: (item: Item) => void;
}

export function useListSelection<Item extends { id: string }>(
    items: Item[],
    routePrefix: string,
    hasDetailPane: boolean,
): ListSelection<Item> {
    const [selectedId, setSelectedId] = useState<string>();

    return {
        selectedItem: hasDetailPane ? (items.find(({ id }) => id === selectedId) ?? items[0]) : undefined,
        selectItem: ({ id }) => {
            setSelectedId(id);
            if (!hasDetailPane) {
                openRoute(`${routePrefix}/${id}`);
            }
        },
    };
}
