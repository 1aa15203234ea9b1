import { useLayout } from "@/hooks/useLayout";
import { GRID_GAP, PAGE_MARGIN } from "@/theme/spacing";

const LARGE_TEXT_WIDTH_FACTOR = 1.4;

/** How many columns of at least minColumnWidth fit between the page margins. */
export function useColumnCount(minColumnWidth: number): number {
    const { contentWidth, hasLargeText } = useLayout();
    const columnWidth = minColumnWidth * (hasLargeText ? LARGE_TEXT_WIDTH_FACTOR : 1);
    return Math.max(1, Math.floor((contentWidth - 2 * PAGE_MARGIN + GRID_GAP) / (columnWidth + GRID_GAP)));
}
