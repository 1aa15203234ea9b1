import type { ReactElement } from "react";
import { View } from "react-native";
import { Skeleton } from "@/components/Skeleton";

const TITLE_WIDTHS = ["52%", "68%", "44%", "60%", "72%", "48%", "64%"] as const;

export function RowsSkeleton({ label, hasArtwork }: { label: string; hasArtwork?: boolean }): ReactElement {
    return (
        <Skeleton label={label} className="gap-6 pt-3">
            {TITLE_WIDTHS.map((width) => (
                <View key={width} className="min-h-14 flex-row items-center gap-3">
                    {hasArtwork && <View className="size-14 rounded-control bg-raised" />}
                    <View className="flex-1 gap-2.5">
                        {!hasArtwork && <View className="h-2.5 w-20 rounded-full bg-raised" />}
                        <View className="h-3.5 rounded-full bg-raised" style={{ width }} />
                        <View className="h-3 w-5/6 rounded-full bg-raised" />
                    </View>
                </View>
            ))}
        </Skeleton>
    );
}
