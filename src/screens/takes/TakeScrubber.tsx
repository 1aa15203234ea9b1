import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { type AccessibilityActionEvent, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Text } from "@/components/Text";
import { Waveform } from "@/components/Waveform";
import { media$ } from "@/systems/playback/media";
import { isTakeLoaded, seekTake } from "@/systems/takes/takeActions";
import { getTakeDurationSec, type Take } from "@/systems/takes/takes";
import { formatDuration } from "@/utils/format";
import { clamp } from "@/utils/math";

const ACCESSIBILITY_STEP_COUNT = 20;

/** A waveform that seeks to a tap or to the end of a drag. */
export function TakeScrubber({ take, isProminent }: { take: Take; isProminent?: boolean }): ReactElement {
    const [width, setWidth] = useState(1);
    const [dragPositionSec, setDragPositionSec] = useState<number | null>(null);
    const playerPositionSec = useValue(() => (isTakeLoaded(take.id) ? media$.positionSec.get() : null));
    const activePositionSec = dragPositionSec ?? playerPositionSec;
    const positionSec = activePositionSec ?? 0;
    const durationSec = getTakeDurationSec(take);
    const convertToPositionSec = (x: number): number => clamp(x / width, 0, 1) * durationSec;

    const dragGesture = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-5, 5])
        .failOffsetY([-10, 10])
        .onUpdate(({ x }) => setDragPositionSec(convertToPositionSec(x)))
        .onEnd(({ x }, isSuccessful) => isSuccessful && seekTake(take, convertToPositionSec(x)))
        .onFinalize(() => setDragPositionSec(null));
    const tapGesture = Gesture.Tap()
        .runOnJS(true)
        .maxDistance(10)
        .onStart(({ x }) => seekTake(take, convertToPositionSec(x)));

    const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
        const stepSec = ((nativeEvent.actionName === "increment" ? 1 : -1) * durationSec) / ACCESSIBILITY_STEP_COUNT;
        void seekTake(take, clamp(positionSec + stepSec, 0, durationSec));
    };

    return (
        <View>
            <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
                <View
                    accessible
                    accessibilityRole="adjustable"
                    accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
                    aria-label={`Position in ${take.name}`}
                    aria-valuemin={0}
                    aria-valuemax={Math.ceil(durationSec)}
                    aria-valuenow={Math.floor(positionSec)}
                    aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
                    className="py-1.5"
                    onAccessibilityAction={handleAccessibilityAction}
                    onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                >
                    <Waveform
                        peaks={take.peaks}
                        progress={positionSec / durationSec}
                        className={isProminent ? "h-20" : "h-8"}
                    />
                </View>
            </GestureDetector>
            {(isProminent || activePositionSec !== null) && (
                <View aria-hidden className="flex-row justify-between">
                    <Text isTabular variant="caption">
                        {formatDuration(positionSec)}
                    </Text>
                    <Text isTabular variant="caption">
                        −{formatDuration(durationSec - Math.floor(positionSec))}
                    </Text>
                </View>
            )}
        </View>
    );
}
