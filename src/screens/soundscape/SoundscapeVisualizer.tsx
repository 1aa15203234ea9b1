import { observe } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { type ReactElement, useEffect } from "react";
import { useReducedMotion, useSharedValue } from "react-native-reanimated";
import { type ControlValues, getSetValues, LAYER_IDS, MAX_CONTROL_VALUE } from "@/audio/soundscape/mix";
import { useIsScreenVisible } from "@/hooks/useIsScreenVisible";
import { liveValues$, subscribeToNotes } from "@/systems/playback/liveFeed";
import { playbackStatus$ } from "@/systems/playback/transport";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import type { RibbonNote } from "@/visualizer/noteGlow";
import { Visualizer } from "@/visualizer/Visualizer";

const SILENT_NOTES: RibbonNote[] = LAYER_IDS.map(() => ({ startTimeMs: 0, strength: 0 }));

function getRibbonLevels(values: ControlValues): number[] {
    return LAYER_IDS.map((layerId) => values[layerId] / MAX_CONTROL_VALUE);
}

/** Feeds the visualizer from the engine. A hidden screen receives no values, so it draws nothing. */
export function SoundscapeVisualizer(): ReactElement {
    const isVisible = useIsScreenVisible();
    const isMotionReduced = useReducedMotion();
    const isPlaying = useValue(() => playbackStatus$.get() === "playing");
    const isMoving = isVisible && isPlaying && !isMotionReduced;
    const levels = useSharedValue(getRibbonLevels(getSetValues(soundscape$.mix.peek())));
    const notes = useSharedValue(SILENT_NOTES);

    useEffect(() => {
        if (isVisible) {
            return observe(() => {
                const liveValues = isMoving ? liveValues$.get() : null;
                levels.set(getRibbonLevels(liveValues ?? getSetValues(soundscape$.mix.get())));
            });
        }
    }, [isVisible, isMoving, levels]);

    useEffect(() => {
        if (isMoving) {
            const latestNotes = [...SILENT_NOTES];
            return subscribeToNotes(({ layer, strength, delaySec }) => {
                latestNotes[LAYER_IDS.indexOf(layer)] = { startTimeMs: Date.now() + delaySec * 1000, strength };
                notes.set([...latestNotes]);
            });
        }
    }, [isMoving, notes]);

    return <Visualizer levels={levels} notes={notes} isMoving={isMoving} />;
}
