import { Stack } from "expo-router";
import type { ReactElement } from "react";

export function TabStackLayout(): ReactElement {
    // On iOS 26 a swipe anywhere goes back by default, which would take over the sliders and the keyboard.
    return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />;
}
