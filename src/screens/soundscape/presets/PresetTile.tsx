import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { BuiltInPreset } from "@/audio/soundscape/presets";
import { Artwork } from "@/components/Artwork";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { getCoverAsset } from "@/systems/soundscape/covers";
import { loadPreset } from "@/systems/soundscape/presetLoading";
import { convertBuiltInPreset, soundscape$ } from "@/systems/soundscape/soundscape";
import { mergeClasses } from "@/utils/mergeClasses";

export function PresetTile({ preset }: { preset: BuiltInPreset }): ReactElement {
    const isLoaded = useValue(() => soundscape$.id.get() === preset.id);

    return (
        <Touchable
            role="radio"
            label={preset.isForSleep ? `${preset.name}, for sleep` : preset.name}
            aria-checked={isLoaded}
            className="gap-0.5"
            onPress={() => loadPreset(convertBuiltInPreset(preset))}
        >
            <View
                className={mergeClasses(
                    "rounded-card border-2 p-0.5",
                    isLoaded ? "border-accent" : "border-transparent",
                )}
            >
                <Artwork source={getCoverAsset(preset.id)} className="aspect-square w-full" />
                {preset.isForSleep && (
                    <View className="absolute top-1.5 right-1.5 size-5 items-center justify-center rounded-full bg-black/50">
                        <Icon name="moon" size={11} />
                    </View>
                )}
            </View>
            <Text variant="caption" className={mergeClasses("pl-1", isLoaded && "text-foreground")}>
                {preset.name}
            </Text>
        </Touchable>
    );
}
