import { type Layout, useLayout } from "@/hooks/useLayout";

const MIN_REGULAR_PANE_WIDTH = 350;

interface ToolLayout extends Layout {
    /** True when a tool shows its details beside its controls. */
    isSplit: boolean;
    /** True when a pane is too narrow for its text at the regular sizes. */
    isCompact: boolean;
}

export function useToolLayout(): ToolLayout {
    const layout = useLayout();
    const isSplit = layout.isLandscape && layout.isTwoPane;
    const paneWidth = isSplit ? layout.contentWidth / 2 : layout.contentWidth;

    return { ...layout, isSplit, isCompact: paneWidth < MIN_REGULAR_PANE_WIDTH || layout.hasLargeText };
}
