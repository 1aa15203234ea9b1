import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const MIN_TABLET_SIDE = 600;
const MIN_TWO_PANE_WIDTH = 560;
const LANDSCAPE_SIDEBAR_WIDTH = 232;
const PORTRAIT_SIDEBAR_WIDTH = 200;
const MIN_LARGE_FONT_SCALE = 1.3;

export interface Layout {
    isTablet: boolean;
    isLandscape: boolean;
    isPhoneLandscape: boolean;
    isTwoPane: boolean;
    /** A phone in landscape, or a small one in portrait. */
    isShort: boolean;
    /** True when the system's text size needs grids to drop columns and rows to stack. */
    hasLargeText: boolean;
    /** 0 on a phone. */
    sidebarWidth: number;
    /** Width beside the sidebar and inside the safe area, page margins included. */
    contentWidth: number;
}

export function useLayout(): Layout {
    const { width, height, fontScale } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
    const isLandscape = width > height;
    const tabletSidebarWidth = isLandscape ? LANDSCAPE_SIDEBAR_WIDTH : PORTRAIT_SIDEBAR_WIDTH;
    const sidebarWidth = isTablet ? tabletSidebarWidth : 0;
    const contentWidth = width - sidebarWidth - insets.left - insets.right;

    return {
        isTablet,
        isLandscape,
        isPhoneLandscape: isLandscape && !isTablet,
        isTwoPane: contentWidth >= MIN_TWO_PANE_WIDTH,
        isShort: height < MIN_TABLET_SIDE,
        hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
        sidebarWidth,
        contentWidth,
    };
}
