import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "@/hooks/useLayout";

const MIN_TOP_PADDING = 8;

interface ContentInsets {
    paddingTop: number;
    paddingLeft: number;
    paddingRight: number;
}

/** Safe-area padding for a screen in a tab. The shell covers the bottom inset, and a tablet's left inset. */
export function useContentInsets(): ContentInsets {
    const { top, left, right } = useSafeAreaInsets();
    const { isTablet } = useLayout();

    return { paddingTop: Math.max(top, MIN_TOP_PADDING), paddingLeft: isTablet ? 0 : left, paddingRight: right };
}
