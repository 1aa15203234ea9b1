import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/EmptyState";

/** Replaces the navigator of a screen that threw while rendering. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
    return (
        <View className="flex-1 bg-canvas">
            <EmptyState
                picture="pulse-outline"
                title="Something went wrong"
                message="This screen couldn't be shown. Your presets, takes and sessions are safe."
                action={{ label: "Start over", onPress: retry }}
            />
        </View>
    );
}
