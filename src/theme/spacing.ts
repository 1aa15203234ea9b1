/** The px-4 and gap-3 classes as numbers, for layouts that compute a width. */
export const PAGE_MARGIN = 16;
export const GRID_GAP = 12;
