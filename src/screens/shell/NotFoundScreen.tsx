import { router } from "expo-router";
import type { ReactElement } from "react";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";

export function NotFoundScreen(): ReactElement {
    return (
        <Screen title="Slowlight">
            <ScrollBody>
                <EmptyState
                    picture="compass-outline"
                    title="This link leads nowhere"
                    message="It may be incomplete, or made for a newer version of the app."
                    action={{ label: "Go to Home", onPress: () => router.dismissTo("/") }}
                />
            </ScrollBody>
        </Screen>
    );
}
