import { ObservableHint, type OpaqueObject, observable } from "@legendapp/state";
import { AccessibilityInfo } from "react-native";
import type { Action } from "@/utils/action";

export interface Toast {
    message: string;
    tone?: "success" | "info" | "error";
    action?: Action;
}

export const toast$ = observable<OpaqueObject<Toast> | null>(null);

export function presentToast(toast: Toast): void {
    toast$.set(ObservableHint.opaque(toast));
    AccessibilityInfo.announceForAccessibility(toast.message);
}

export function dismissToast(): void {
    toast$.set(null);
}
