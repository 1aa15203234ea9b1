import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Scrim } from "@/components/Scrim";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SoundscapeVisualizer } from "@/screens/soundscape/SoundscapeVisualizer";
import { PlayButton } from "@/screens/soundscape/transport/PlayButton";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import { mergeClasses } from "@/utils/mergeClasses";
import { openRoute } from "@/utils/navigation";

interface SoundscapeCardProps {
    variant: "home" | "create";
    className?: string;
}

export function SoundscapeCard({ variant, className }: SoundscapeCardProps): ReactElement {
    const presetName = useValue(soundscape$.name);

    return (
        <Card className={mergeClasses("min-h-44 p-0", className)}>
            <SoundscapeVisualizer />
            <Scrim className="h-28" />
            <Touchable
                label={`Open the soundscape, ${presetName}`}
                className="grow justify-end p-3.5 pr-20"
                onPress={() => openRoute("/soundscape")}
            >
                {variant === "home" && (
                    <Text variant="label" className="text-white/85">
                        Endless soundscape
                    </Text>
                )}
                <Text variant="headline" numberOfLines={2}>
                    {variant === "home" ? presetName : "Soundscape"}
                </Text>
                {variant === "create" && <Text variant="caption">Ten layers, any key, never the same twice</Text>}
            </Touchable>
            <View className="absolute right-3.5 bottom-3.5">
                <PlayButton size="large" />
            </View>
        </Card>
    );
}
