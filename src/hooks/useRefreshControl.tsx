import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { COLORS } from "@/theme/colors";

/** Returns a list's refreshControl. It spins only for a pull, never for a refresh that the app starts. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
    const [isRefreshing, setIsRefreshing] = useState(false);
    if (!onRefresh) {
        return undefined;
    }

    const handleRefresh = (): void => {
        setIsRefreshing(true);
        onRefresh().finally(() => setIsRefreshing(false));
    };

    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={COLORS.muted}
            colors={[COLORS.link]}
            progressBackgroundColor={COLORS.raised}
        />
    );
}
