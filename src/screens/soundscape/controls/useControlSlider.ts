import { useObserveEffect, useValue } from "@legendapp/state/react";
import {
    type DerivedValue,
    Easing,
    type SharedValue,
    useDerivedValue,
    useSharedValue,
    withTiming,
} from "react-native-reanimated";
import { TICK_INTERVAL_SEC } from "@/audio/graph/audioEnvironment";
import { type ControlId, MAX_CONTROL_VALUE } from "@/audio/soundscape/mix";
import { CONTROL_APPEARANCE } from "@/screens/soundscape/controls/controlAppearance";
import { liveValues$ } from "@/systems/playback/liveFeed";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import { clamp } from "@/utils/math";

const DRIFT_TIMING = { duration: TICK_INTERVAL_SEC * 1000, easing: Easing.linear };

interface ControlSlider {
    sliderProps: { label: string; value: number; position: SharedValue<number>; onChange: (value: number) => void };
    /** From 0 to 100: the set value plus the drift of an animated control. */
    livePosition: DerivedValue<number>;
}

/** Binds a slider to one control of the mix. Drift reaches the screen without a React render. */
export function useControlSlider(controlId: ControlId): ControlSlider {
    const control$ = soundscape$.mix.controls[controlId];
    const value = useValue(control$.value);
    const position = useSharedValue(value);
    const drift = useSharedValue(0);
    const livePosition = useDerivedValue(() => clamp(position.get() + drift.get(), 0, MAX_CONTROL_VALUE));

    useObserveEffect(() => {
        const liveValue = control$.isAnimated.get() ? liveValues$.get()?.[controlId] : undefined;
        drift.set(withTiming(liveValue === undefined ? 0 : liveValue - control$.value.peek(), DRIFT_TIMING));
    });

    return {
        sliderProps: {
            label: CONTROL_APPEARANCE[controlId].label,
            value,
            position,
            onChange: (nextValue) => control$.value.set(nextValue),
        },
        livePosition,
    };
}
