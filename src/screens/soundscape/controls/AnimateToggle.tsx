import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import type { ControlId } from "@/audio/soundscape/mix";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { CONTROL_APPEARANCE } from "@/screens/soundscape/controls/controlAppearance";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import { applyOpacity, COLORS } from "@/theme/colors";

export function AnimateToggle({ controlId }: { controlId: ControlId }): ReactElement {
    const isAnimated$ = soundscape$.mix.controls[controlId].isAnimated;
    const isAnimated = useValue(isAnimated$);
    const { label, color } = CONTROL_APPEARANCE[controlId];

    return (
        <Touchable
            role="switch"
            label={`Animate ${label}`}
            aria-checked={isAnimated}
            className="w-11 items-center justify-center"
            onPress={() => isAnimated$.set(!isAnimated)}
        >
            <Icon
                name={isAnimated ? "infinite" : "infinite-outline"}
                color={isAnimated ? color : applyOpacity(COLORS.subtle, 0.75)}
            />
        </Touchable>
    );
}
