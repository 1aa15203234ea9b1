import { ObservableHint, type OpaqueObject, observable } from "@legendapp/state";

interface Confirmation {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

export const confirmation$ = observable<OpaqueObject<Confirmation> | null>(null);

let resolvePendingConfirmation: ((isConfirmed: boolean) => void) | undefined;

/** Shows a sheet and resolves to false if it is dismissed or replaced by another request. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    resolvePendingConfirmation?.(false);
    return new Promise((resolve) => {
        resolvePendingConfirmation = resolve;
        confirmation$.set(ObservableHint.opaque(confirmation));
    });
}

export function answerConfirmation(isConfirmed: boolean): void {
    confirmation$.set(null);
    resolvePendingConfirmation?.(isConfirmed);
}
