import type { ReactElement } from "react";
import type { Failure } from "@/api/failure";
import { EmptyState } from "@/components/EmptyState";

interface FailureStateProps {
    failure: Failure;
    /** Says what needs the connection. */
    offlineMessage: string;
    onRetry: () => void;
}

/** Offers no Retry while offline, because the screen loads by itself when the network returns. */
export function FailureState({ failure, offlineMessage, onRetry }: FailureStateProps): ReactElement {
    if (failure.kind === "offline") {
        return <EmptyState picture="cloud-offline-outline" title="You’re offline" message={offlineMessage} />;
    }
    return (
        <EmptyState
            picture={failure.kind === "timeout" ? "hourglass-outline" : "radio-outline"}
            title={failure.title}
            message={failure.message}
            action={{ label: "Retry", onPress: onRetry }}
        />
    );
}
