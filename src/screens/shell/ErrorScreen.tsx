import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { ErrorMessage } from "@/screens/shell/ErrorMessage";

/** Replaces one screen that threw while rendering. The navigators and any sound keep running. */
export function ErrorScreen(props: ErrorBoundaryProps): ReactElement {
    return (
        <Screen title="Slowlight">
            <ScrollBody>
                <ErrorMessage {...props} />
            </ScrollBody>
        </Screen>
    );
}
