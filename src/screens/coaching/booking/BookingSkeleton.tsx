import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { Skeleton } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { COLORS } from "@/theme/colors";

export function BookingSkeleton(): ReactElement {
    return (
        <View className="flex-1 overflow-hidden px-4 pt-1">
            <Skeleton label="Loading open times" className="gap-3">
                <View className="flex-row gap-3">
                    <View className="h-[68px] flex-1 rounded-card bg-raised" />
                    <View className="h-[68px] flex-1 rounded-card bg-raised" />
                </View>
                <View className="h-72 rounded-card bg-raised" />
                <View className="my-2 h-5 w-40 rounded-full bg-raised" />
                <View className="flex-row gap-2">
                    <View className="h-12 flex-1 rounded-control bg-raised" />
                    <View className="h-12 flex-1 rounded-control bg-raised" />
                    <View className="h-12 flex-1 rounded-control bg-raised" />
                </View>
            </Skeleton>
            <View aria-hidden className="absolute inset-x-0 top-48 items-center gap-3">
                <ActivityIndicator color={COLORS.muted} />
                <Text variant="caption">Finding open times</Text>
            </View>
        </View>
    );
}
