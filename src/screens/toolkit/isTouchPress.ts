import type { GestureResponderEvent } from "react-native";

/** A press from a screen reader or a hardware keyboard has no position, and no touch-down precedes it. */
export function isTouchPress({ nativeEvent }: GestureResponderEvent): boolean {
    return nativeEvent.pageX > 0;
}
