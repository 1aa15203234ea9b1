import { useLayout } from "@/hooks/useLayout";

/** The least width of a tile with a landscape picture: one column upright, and two or three in landscape. */
export function useWideTileWidth(): number {
    const { isTablet, isLandscape } = useLayout();
    if (isTablet) {
        return 340;
    }
    return isLandscape ? 220 : 260;
}
