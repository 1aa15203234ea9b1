import { useLayout } from "@/hooks/useLayout";

/** The least width of a tile with a landscape picture: one column on a phone, three on its side, two on a tablet. */
export function useWideTileWidth(): number {
    const { isTablet, isLandscape } = useLayout();
    if (isLandscape) {
        return isTablet ? 340 : 220;
    }
    return 260;
}
