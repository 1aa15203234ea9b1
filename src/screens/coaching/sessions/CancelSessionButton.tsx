import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import type { Session } from "@/systems/coaching/sessions/session";
import { cancelSession, confirmCancellation } from "@/systems/coaching/sessions/sessionActions";
import { isOnline$ } from "@/systems/connection/connection";

export function CancelSessionButton({ session, disabled }: { session: Session; disabled?: boolean }): ReactElement {
    const [isCancelling, setIsCancelling] = useState(false);
    const isOnline = useValue(isOnline$);

    const handlePress = async (): Promise<void> => {
        if (await confirmCancellation(session)) {
            setIsCancelling(true);
            await cancelSession(session.id);
            setIsCancelling(false);
        }
    };

    return (
        <Button
            variant="dangerLink"
            label="Cancel session"
            isBusy={isCancelling}
            disabled={disabled || !isOnline}
            onPress={handlePress}
        />
    );
}
