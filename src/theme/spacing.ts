/** The px-4 and gap-3 classes as numbers, for layouts that compute a width. */
export const PAGE_MARGIN = 16;
export const GRID_GAP = 12;

/** Each cell of a virtual grid pads itself by half a gap, because Legend List's columnGap shifts the outer columns. */
export const GRID_LIST_PADDING = PAGE_MARGIN - GRID_GAP / 2;
