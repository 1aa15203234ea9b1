import type { LocalNotifications } from "@/services/content/pushGateway";
import { requestConfirmation } from "@/systems/overlays/confirmation";
import { presentToast } from "@/systems/overlays/toast";

const PERMISSION_KEY = "browserNotificationPermission";

async function promptForPermission(): Promise<void> {
    const isGranted = await requestConfirmation({
        title: "Allow Slowlight to send notifications?",
        message: "A phone shows its own prompt here. In this preview, notifications appear at the top of the app.",
        confirmLabel: "Allow",
        cancelLabel: "Don’t allow",
    });
    localStorage.setItem(PERMISSION_KEY, isGranted ? "granted" : "denied");
}

async function hasPermission(): Promise<boolean> {
    return localStorage.getItem(PERMISSION_KEY) === "granted";
}

/** Draws the system's prompt as a sheet and its notifications as toasts. */
export function createBrowserNotifications(): LocalNotifications {
    let openListener: ((messageId: string) => void) | undefined;

    return {
        hasPermission,
        requestPermission: async () => {
            if (localStorage.getItem(PERMISSION_KEY) === null) {
                await promptForPermission();
            }
            return hasPermission();
        },
        openSystemSettings: promptForPermission,
        presentMessage: async ({ id, title }) => {
            presentToast({
                tone: "info",
                message: title,
                action: { label: "Read", onPress: () => openListener?.(id) },
            });
        },
        addOpenListener: (listener) => {
            openListener = listener;
            return () => {
                openListener = undefined;
            };
        },
    };
}
