import { useRef } from "react";
import type { LayoutChangeEvent } from "react-native";
import { Gesture, type GestureTouchEvent, type PanGesture } from "react-native-gesture-handler";
import { findNoteAt, type KeyLayout } from "@/screens/toolkit/scales/keyboardLayout";
import { releaseAllTouches, setTouchNote } from "@/systems/toolkit/scalesTool";

interface KeyboardGesture {
    gesture: PanGesture;
    onLayout: (event: LayoutChangeEvent) => void;
}

/** One gesture tracks every finger, so that each can slide from key to key. */
export function useKeyboardGesture(keys: readonly KeyLayout[]): KeyboardGesture {
    const sizeRef = useRef({ width: 1, height: 1 });

    function trackTouches({ changedTouches }: GestureTouchEvent): void {
        const { width, height } = sizeRef.current;
        for (const { id, x, y } of changedTouches) {
            setTouchNote(id, findNoteAt(keys, x / width, y / height));
        }
    }

    function endTouches({ changedTouches }: GestureTouchEvent): void {
        for (const { id } of changedTouches) {
            setTouchNote(id, undefined);
        }
    }

    // A pan without a minimum distance activates before the scroll view can take the touch.
    const gesture = Gesture.Pan()
        .minDistance(0)
        .runOnJS(true)
        .onTouchesDown(trackTouches)
        .onTouchesMove(trackTouches)
        .onTouchesUp(endTouches)
        .onTouchesCancelled(endTouches)
        .onFinalize(releaseAllTouches);

    return {
        gesture,
        onLayout: ({ nativeEvent }) => {
            sizeRef.current = nativeEvent.layout;
        },
    };
}
