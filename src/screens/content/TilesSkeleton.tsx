import type { ReactElement } from "react";
import { View } from "react-native";
import { Grid } from "@/components/Grid";
import { Skeleton } from "@/components/Skeleton";

interface TilesSkeletonProps {
    label: string;
    columnCount: number;
    rowCount: number;
    aspectRatio: number;
}

export function TilesSkeleton({ label, columnCount, rowCount, aspectRatio }: TilesSkeletonProps): ReactElement {
    const tileIndexes = [...Array(columnCount * rowCount).keys()];

    return (
        <Skeleton label={label}>
            <Grid columnCount={columnCount}>
                {tileIndexes.map((tileIndex) => (
                    <View key={tileIndex} className="gap-2.5 pb-2">
                        <View className="w-full rounded-control bg-raised" style={{ aspectRatio }} />
                        <View className="h-3.5 w-1/2 rounded-full bg-raised" />
                        <View className="h-3 w-2/3 rounded-full bg-raised" />
                    </View>
                ))}
            </Grid>
        </Skeleton>
    );
}
