import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useLayout } from "@/hooks/useLayout";
import { Backdrop, type BackdropProps } from "@/screens/content/Backdrop";

/** What a DetailScreen shows, as the detail of a SplitView. Key it by its item, so that each starts at the top. */
export function DetailPane({ children, ...backdropProps }: BackdropProps & { children: ReactNode }): ReactElement {
    const { isTablet, isLandscape } = useLayout();

    return (
        <ScrollView tabIndex={0} contentContainerClassName="grow">
            <Backdrop {...backdropProps} />
            <View className={isTablet && isLandscape ? "p-8" : "p-5"}>{children}</View>
        </ScrollView>
    );
}
