import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { Skeleton } from "@/components/Skeleton";
import { useLayout } from "@/hooks/useLayout";
import { COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

export function BookingSkeleton(): ReactElement {
    const { isTablet, isLandscape, isPhoneLandscape } = useLayout();
    const calendar = (
        <View className={mergeClasses("justify-center rounded-card bg-raised", isTablet ? "h-96" : "h-72")}>
            <ActivityIndicator aria-hidden color={COLORS.foreground} />
        </View>
    );
    const kindPicker = (
        <View className="flex-row gap-2">
            <View className="h-16 flex-1 rounded-card bg-raised" />
            <View className="h-16 flex-1 rounded-card bg-raised" />
        </View>
    );
    const paneClasses = mergeClasses("gap-3", isLandscape && "flex-1");

    return (
        <View className="flex-1 overflow-hidden px-4 pt-1">
            <Skeleton label="Loading open times" className={mergeClasses("gap-x-4 gap-y-3", isLandscape && "flex-row")}>
                <View className={paneClasses}>
                    {isPhoneLandscape ? calendar : kindPicker}
                    {isTablet && <View className="min-h-64 grow rounded-card bg-raised" />}
                </View>
                <View className={paneClasses}>
                    {isPhoneLandscape ? kindPicker : calendar}
                    <View className="my-1 h-5 w-40 rounded-full bg-raised" />
                    <View className="flex-row gap-2">
                        <View className="h-12 flex-1 rounded-control bg-raised" />
                        <View className="h-12 flex-1 rounded-control bg-raised" />
                        <View className="h-12 flex-1 rounded-control bg-raised" />
                    </View>
                </View>
            </Skeleton>
        </View>
    );
}
