import type { ReactElement } from "react";
import { View } from "react-native";
import { Skeleton } from "@/components/Skeleton";

export function SessionsSkeleton(): ReactElement {
    return (
        <Skeleton label="Loading your sessions" className="gap-4 rounded-card bg-raised p-3.5 pb-6">
            <View className="flex-row items-center gap-3">
                <View className="size-12 rounded-control bg-track" />
                <View className="gap-2">
                    <View className="h-4 w-36 rounded-full bg-track" />
                    <View className="h-3 w-44 rounded-full bg-track" />
                </View>
            </View>
            <View className="h-12 rounded-control bg-track" />
            <View className="mt-2 h-4 w-3/4 rounded-full bg-track" />
            <View className="mt-2 h-4 w-2/3 rounded-full bg-track" />
            <View className="mt-2 h-4 w-5/6 rounded-full bg-track" />
        </Skeleton>
    );
}
