import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/EmptyState";

/** Uses no navigator, so it can also replace the root layout. */
export function ErrorMessage({ retry }: Pick<ErrorBoundaryProps, "retry">): ReactElement {
    return (
        <View className="grow bg-canvas">
            <EmptyState
                picture="pulse-outline"
                title="Something went wrong"
                message="This screen couldn’t be shown. Your presets, takes and sessions are safe."
                action={{ label: "Try again", onPress: retry }}
            />
        </View>
    );
}
