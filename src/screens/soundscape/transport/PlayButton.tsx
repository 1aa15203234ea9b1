import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { IconButton } from "@/components/IconButton";
import { playbackStatus$, toggleSoundscape } from "@/systems/playback/transport";

export function PlayButton({ size }: { size: "large" | "extraLarge" }): ReactElement {
    const status = useValue(playbackStatus$);
    const isSounding = status === "playing" || status === "starting";

    return (
        <IconButton
            variant="light"
            size={size}
            icon={isSounding ? "stop" : "play"}
            label={isSounding ? "Stop" : "Play"}
            aria-busy={status === "starting"}
            onPress={() => toggleSoundscape()}
        />
    );
}
