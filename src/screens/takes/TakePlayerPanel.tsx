import type { ReactElement } from "react";
import { View } from "react-native";
import { Artwork } from "@/components/Artwork";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { TakeDetails } from "@/screens/takes/TakeDetails";
import { TakePlayButton } from "@/screens/takes/TakePlayButton";
import { TakeScrubber } from "@/screens/takes/TakeScrubber";
import { getCoverAsset } from "@/systems/soundscape/covers";
import { confirmAndDeleteTake, shareTake } from "@/systems/takes/takeActions";
import type { Take } from "@/systems/takes/takes";
import { COLORS } from "@/theme/colors";

interface TakePlayerPanelProps {
    label: string;
    take: Take;
    onRename: () => void;
}

/** The large player above a tablet's list. */
export function TakePlayerPanel({ label, take, onRename }: TakePlayerPanelProps): ReactElement {
    return (
        <Card className="gap-4 p-5">
            <View className="flex-row items-center gap-5">
                <Artwork source={getCoverAsset(take.coverId)} className="size-40" />
                <View className="flex-1 gap-1">
                    <Text variant="label">{label}</Text>
                    <Text role="heading" variant="headline" numberOfLines={2}>
                        {take.name}
                    </Text>
                    <TakeDetails take={take} />
                    <View className="mt-3 flex-row flex-wrap items-center gap-3">
                        <TakePlayButton isProminent take={take} />
                        <Button
                            variant="secondary"
                            icon="share-outline"
                            label="Share"
                            onPress={() => shareTake(take)}
                        />
                        <IconButton icon="create-outline" label="Rename" onPress={onRename} />
                        <IconButton
                            icon="trash-outline"
                            color={COLORS.danger}
                            label="Delete"
                            onPress={() => confirmAndDeleteTake(take)}
                        />
                    </View>
                </View>
            </View>
            <TakeScrubber isProminent take={take} />
        </Card>
    );
}
