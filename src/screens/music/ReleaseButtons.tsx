import type { ReactElement } from "react";
import { View } from "react-native";
import type { Release } from "@/api/generated";
import { Button } from "@/components/Button";
import { useReleasePreview } from "@/screens/music/useReleasePreview";
import { playPresetLink } from "@/systems/soundscape/playPresetLink";

export function ReleaseButtons({ release }: { release: Release }): ReactElement {
    const { isActive, buttonProps } = useReleasePreview(release);
    const { presetLink } = release;

    return (
        <View className="max-w-[420px] flex-row flex-wrap gap-2.5">
            {release.tracks.length > 0 && (
                <Button
                    variant="light"
                    label={isActive ? "Pause" : "Preview all"}
                    className="min-w-32 grow px-2"
                    {...buttonProps}
                />
            )}
            {presetLink ? (
                <Button
                    variant="secondary"
                    icon="infinite"
                    label="Play endlessly"
                    className="min-w-32 grow px-2"
                    onPress={() => playPresetLink(presetLink)}
                />
            ) : null}
        </View>
    );
}
