import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { formatTakeDate } from "@/screens/takes/formatTakeDate";
import { TakePlayButton } from "@/screens/takes/TakePlayButton";
import { TakeScrubber } from "@/screens/takes/TakeScrubber";
import { shareTake } from "@/systems/takes/takeActions";
import { getTakeDurationSec, type Take } from "@/systems/takes/takes";
import { timeSettings$ } from "@/systems/time/timeSettings";
import { formatDuration } from "@/utils/format";

export function TakeCard({ take, onOpenMenu }: { take: Take; onOpenMenu: () => void }): ReactElement {
    const date = useValue(() => formatTakeDate(take.createdAt, Date.now(), timeSettings$.get()));

    return (
        <Card className="gap-1.5 pb-2.5">
            <View className="-mr-2 flex-row items-center">
                <TakePlayButton take={take} />
                <View className="flex-1 pl-3">
                    <Text numberOfLines={2} className="font-semibold">
                        {take.name}
                    </Text>
                    <Text variant="caption">
                        {date} · {formatDuration(getTakeDurationSec(take))}
                    </Text>
                </View>
                <IconButton
                    variant="plain"
                    icon="share-outline"
                    label={`Share ${take.name}`}
                    onPress={() => shareTake(take)}
                />
                <IconButton
                    variant="plain"
                    icon="ellipsis-horizontal"
                    label={`More actions for ${take.name}`}
                    onPress={onOpenMenu}
                />
            </View>
            <TakeScrubber take={take} />
        </Card>
    );
}
