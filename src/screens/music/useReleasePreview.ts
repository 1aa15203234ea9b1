import { useValue } from "@legendapp/state/react";
import type { Release } from "@/api/generated";
import type { IconName } from "@/components/Icon";
import { isOnline$ } from "@/systems/connection/connection";
import { isPreviewActive, toggleReleasePreview } from "@/systems/content/releaseActions";

interface ReleasePreview {
    isActive: boolean;
    buttonProps: { icon: IconName; disabled: boolean; onPress: () => void };
}

/** The state of a button that previews a whole release. */
export function useReleasePreview(release: Release): ReleasePreview {
    const isActive = useValue(() => release.tracks.some(({ id }) => isPreviewActive(id)));
    const isOnline = useValue(isOnline$);

    return {
        isActive,
        buttonProps: {
            icon: isActive ? "pause" : "play",
            disabled: !isOnline && !isActive,
            onPress: () => toggleReleasePreview(release),
        },
    };
}
