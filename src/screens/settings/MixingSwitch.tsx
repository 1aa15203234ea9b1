import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { SwitchRow } from "@/components/SwitchRow";
import { audioSettings$ } from "@/systems/audio/audioSettings";

// iOS gives lock-screen controls only to an app that does not mix with others.
const SUBTITLE = `Keeps the soundscape going beneath a podcast or an audiobook${
    Platform.OS === "ios" ? ", without lock-screen controls" : ""
}`;

export function MixingSwitch(): ReactElement {
    const isOn = useValue(audioSettings$.playsUnderOtherApps);

    return (
        <SwitchRow
            title="Play under other apps"
            subtitle={SUBTITLE}
            isOn={isOn}
            onChange={(playsUnderOtherApps) => audioSettings$.playsUnderOtherApps.set(playsUnderOtherApps)}
        />
    );
}
