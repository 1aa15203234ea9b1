import { useValue } from "@legendapp/state/react";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";
import { useIsScreenVisible } from "@/hooks/useIsScreenVisible";
import { audioStatus$ } from "@/systems/audio/audioRuntime";
import { sleepTimer$ } from "@/systems/playback/sleepTimer";

/** Both calls reject once Android has destroyed the activity, when there is no screen left to hold. */
function ignoreRejection(): void {}

/** Holds the display on while the calling screen is visible and sound plays, unless a sleep timer is set. */
export function useKeepScreenAwake(): void {
    const tag = useId();
    const isScreenVisible = useIsScreenVisible();
    const isAllowed = useValue(() => audioStatus$.get() === "active" && sleepTimer$.minutes.get() === null);

    useEffect(() => {
        if (!isScreenVisible || !isAllowed) {
            return;
        }
        activateKeepAwakeAsync(tag).catch(ignoreRejection);
        return () => {
            deactivateKeepAwake(tag).catch(ignoreRejection);
        };
    }, [isScreenVisible, isAllowed, tag]);
}
