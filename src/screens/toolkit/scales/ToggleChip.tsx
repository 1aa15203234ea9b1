import type { ObservableBoolean } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { Chip } from "@/components/Chip";
import type { IconName } from "@/components/Icon";
import { TOOL_COLORS } from "@/screens/toolkit/toolColors";
import { COLORS } from "@/theme/colors";

interface ToggleChipProps {
    label: string;
    icon?: IconName;
    isOn$: ObservableBoolean;
}

export function ToggleChip({ label, icon, isOn$ }: ToggleChipProps): ReactElement {
    const isOn = useValue(isOn$);

    return (
        <Chip
            role="switch"
            aria-checked={isOn}
            aria-label={label}
            label={`${label} ${isOn ? "on" : "off"}`}
            icon={icon}
            tintColor={isOn ? TOOL_COLORS.scales : COLORS.foreground}
            onPress={() => isOn$.set(!isOn)}
        />
    );
}
