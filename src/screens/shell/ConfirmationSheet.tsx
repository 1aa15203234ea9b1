import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { answerConfirmation, confirmation$ } from "@/systems/overlays/confirmation";

export function ConfirmationSheet(): ReactElement {
    const confirmation = useValue(confirmation$);

    return (
        <Sheet
            isOpen={confirmation !== null}
            title={confirmation?.title ?? ""}
            closeLabel="Close"
            onClose={() => answerConfirmation(false)}
        >
            {confirmation && (
                <>
                    <Text className="pb-2 text-muted">{confirmation.message}</Text>
                    <Button
                        variant={confirmation.isDestructive ? "danger" : "primary"}
                        label={confirmation.confirmLabel}
                        onPress={() => answerConfirmation(true)}
                    />
                    <Button
                        variant="secondary"
                        label={confirmation.cancelLabel ?? "Cancel"}
                        onPress={() => answerConfirmation(false)}
                    />
                </>
            )}
        </Sheet>
    );
}
