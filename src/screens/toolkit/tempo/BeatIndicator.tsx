import { useValue } from "@legendapp/state/react";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { useIsScreenVisible } from "@/hooks/useIsScreenVisible";
import { useLayout } from "@/hooks/useLayout";
import { TOOL_COLORS } from "@/screens/toolkit/toolColors";
import { getMetronomeBeatIndex, isSoundOn$ } from "@/systems/toolkit/toolkitAudio";
import { COLORS } from "@/theme/colors";

const POLL_INTERVAL_MS = 20;
const MAX_DOTS_PER_ROW = 6;

function useBeatIndex(): number | null {
    const isMetronomeOn = useValue(isSoundOn$.metronome);
    const isScreenVisible = useIsScreenVisible();
    const [beatIndex, setBeatIndex] = useState<number | null>(null);

    useEffect(() => {
        if (!isMetronomeOn || !isScreenVisible) {
            setBeatIndex(null);
            return;
        }
        const interval = setInterval(() => setBeatIndex(getMetronomeBeatIndex()), POLL_INTERVAL_MS);
        return () => clearInterval(interval);
    }, [isMetronomeOn, isScreenVisible]);

    return beatIndex;
}

export function BeatIndicator({ beatsPerBar }: { beatsPerBar: number }): ReactElement {
    const soundingBeatIndex = useBeatIndex();
    const { isTablet } = useLayout();
    const columnCount = beatsPerBar > MAX_DOTS_PER_ROW ? Math.ceil(beatsPerBar / 2) : beatsPerBar;
    const maxDotSpacing = isTablet ? 30 : 18;

    return (
        <View aria-hidden className="flex-1 items-center">
            <View className="w-full flex-row flex-wrap gap-y-2" style={{ maxWidth: columnCount * maxDotSpacing }}>
                {[...Array(beatsPerBar).keys()].map((beatIndex) => (
                    <View
                        key={beatIndex}
                        className="items-center"
                        style={{ width: `${Math.floor(100 / columnCount)}%` }}
                    >
                        <View
                            className={isTablet ? "size-3.5 rounded-full" : "size-2.5 rounded-full"}
                            style={{
                                backgroundColor: beatIndex === soundingBeatIndex ? TOOL_COLORS.tempo : COLORS.track,
                            }}
                        />
                    </View>
                ))}
            </View>
        </View>
    );
}
