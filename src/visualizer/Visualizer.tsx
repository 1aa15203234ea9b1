import { Canvas, Fill, Shader, Skia } from "@shopify/react-native-skia";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { type SharedValue, useDerivedValue, useFrameCallback, useSharedValue } from "react-native-reanimated";
import { getNextGlow, type RibbonNote } from "@/visualizer/noteGlow";
import { INITIAL_TIME_SEC, RIBBON_COLORS, RIBBON_COUNT, RIBBON_SHADER_SOURCE } from "@/visualizer/ribbonShader";

const ribbonEffect = Skia.RuntimeEffect.Make(RIBBON_SHADER_SOURCE);

// The ribbons move slowly, so 30 frames a second look smooth for a fraction of the GPU time.
const MIN_FRAME_INTERVAL_MS = 30;

interface VisualizerProps {
    /** From 0 to 1 for each ribbon, lowest first. */
    levels: SharedValue<number[]>;
    /** The latest note of each ribbon. */
    notes: SharedValue<RibbonNote[]>;
    /** When false, the canvas redraws only if its size or a level changes. */
    isMoving: boolean;
}

/** Fills its parent. Every frame is computed on the UI thread. */
export function Visualizer({ levels, notes, isMoving }: VisualizerProps): ReactElement {
    const [size, setSize] = useState<[width: number, height: number] | null>(null);
    const timeSec = useSharedValue(INITIAL_TIME_SEC);
    const glows = useSharedValue<number[]>(Array(RIBBON_COUNT).fill(0));
    const pendingMs = useSharedValue(0);

    const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
        "worklet";
        const elapsedMs = pendingMs.get() + (timeSincePreviousFrame ?? 0);
        const isFrameDue = elapsedMs >= MIN_FRAME_INTERVAL_MS;
        pendingMs.set(isFrameDue ? 0 : elapsedMs);
        if (isFrameDue) {
            timeSec.set(timeSec.get() + elapsedMs / 1000);
            glows.set(glows.get().map((glow, index) => getNextGlow(glow, notes.get()[index], Date.now(), elapsedMs)));
        }
    }, isMoving);

    useEffect(() => setActive(isMoving), [setActive, isMoving]);

    const uniforms = useDerivedValue(() => ({
        size: size ?? [1, 1],
        timeSec: timeSec.get(),
        brightness: levels.get().map((level, index) => level * (1 + glows.get()[index])),
        colors: RIBBON_COLORS,
    }));

    return (
        <View
            aria-hidden
            pointerEvents="none"
            className="absolute inset-0"
            onLayout={({ nativeEvent: { layout } }) =>
                setSize(layout.height > 0 ? [layout.width, layout.height] : null)
            }
        >
            {size && ribbonEffect && (
                <Canvas style={{ flex: 1 }}>
                    <Fill>
                        <Shader source={ribbonEffect} uniforms={uniforms} />
                    </Fill>
                </Canvas>
            )}
        </View>
    );
}
