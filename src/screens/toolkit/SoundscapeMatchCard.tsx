import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Artwork } from "@/components/Artwork";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { getCoverAsset } from "@/systems/soundscape/covers";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import type { Action } from "@/utils/action";

interface SoundscapeMatchCardProps {
    /** The soundscape's current value of the setting that it can share with the tool. */
    valueText: string;
    isMatched: boolean;
    matchAction: Action;
    color: string;
}

export function SoundscapeMatchCard({
    valueText,
    isMatched,
    matchAction,
    color,
}: SoundscapeMatchCardProps): ReactElement {
    const coverId = useValue(soundscape$.coverId);

    return (
        <Card className="flex-row flex-wrap items-center gap-x-2.5 px-3 py-2">
            <Artwork source={getCoverAsset(coverId)} className="size-10 rounded-lg" />
            <View className="grow">
                <Text className="font-semibold">Soundscape</Text>
                <Text variant="caption">{valueText}</Text>
            </View>
            {isMatched ? (
                <View className="min-h-11 flex-row items-center gap-1">
                    <Icon name="checkmark" size={16} color={color} />
                    <Text variant="caption" className="font-medium" style={{ color }}>
                        Matched
                    </Text>
                </View>
            ) : (
                <Chip tintColor={color} {...matchAction} />
            )}
        </Card>
    );
}
