import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { recording$, stopRecording } from "@/systems/takes/recording";
import { formatDuration } from "@/utils/format";

export function RecordingNotice(): ReactElement {
    const elapsedSec = useValue(recording$.elapsedSec);

    return (
        <Card className="flex-row items-center gap-3 border-record/40">
            <View className="size-11 items-center justify-center rounded-full bg-record/15">
                <View className="size-4 rounded-full bg-record" />
            </View>
            <View className="flex-1">
                <Text className="font-semibold">Recording</Text>
                <Text isTabular variant="caption">
                    {formatDuration(elapsedSec)}
                </Text>
            </View>
            <Button variant="secondary" label="Save take" onPress={stopRecording} />
        </Card>
    );
}
