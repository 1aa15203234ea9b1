import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { IconButton } from "@/components/IconButton";
import { type ContinuousSoundId, isSoundOn$ } from "@/systems/toolkit/toolkitAudio";

interface SoundButtonProps {
    soundId: ContinuousSoundId;
    size?: "regular" | "large";
}

export function SoundButton({ soundId, size }: SoundButtonProps): ReactElement {
    const isOn = useValue(isSoundOn$[soundId]);

    return (
        <IconButton
            variant="light"
            size={size}
            icon={isOn ? "stop" : "play"}
            label={`${isOn ? "Stop" : "Play"} ${soundId}`}
            onPress={() => isSoundOn$[soundId].set(!isOn)}
        />
    );
}
