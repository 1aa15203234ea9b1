import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useIsModalOpen } from "@/hooks/useModal";

export function RootStack(): ReactElement {
    const isModalOpen = useIsModalOpen();

    return (
        <View aria-hidden={isModalOpen} collapsable={false} className="flex-1 bg-canvas">
            <Stack screenOptions={{ headerShown: false, animation: "fade" }} />
        </View>
    );
}
