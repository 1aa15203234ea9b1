import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { IconButton } from "@/components/IconButton";
import { getMediaStatus } from "@/systems/playback/media";
import { isTakeLoaded, toggleTake } from "@/systems/takes/takeActions";
import type { Take } from "@/systems/takes/takes";

export function TakePlayButton({ take, isProminent }: { take: Take; isProminent?: boolean }): ReactElement {
    const isLoaded = useValue(() => isTakeLoaded(take.id));
    const isPaused = useValue(() => getMediaStatus(take.id) === "paused");
    const isPlaying = isLoaded && !isPaused;

    return (
        <IconButton
            variant={isLoaded || isProminent ? "light" : "tinted"}
            size={isProminent ? "large" : "regular"}
            icon={isPlaying ? "pause" : "play"}
            label={`${isPlaying ? "Pause" : "Play"} ${take.name}`}
            onPress={() => toggleTake(take)}
        />
    );
}
