import { openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";
import { presentToast } from "@/systems/overlays/toast";
import { COLORS } from "@/theme/colors";

/** Opens an http or https URL in a browser above the app. */
export async function openWebPage(url: string): Promise<void> {
    try {
        await openBrowserAsync(url, { toolbarColor: COLORS.canvas, controlsColor: COLORS.link });
    } catch {
        presentToast({ tone: "error", message: "Couldn’t open the link. Check that a browser is installed." });
    }
}

/** Hands url to the app that handles it. failureMessage shows if there is none. */
export async function openAppLink(url: string, failureMessage: string): Promise<void> {
    try {
        await openURL(url);
    } catch {
        presentToast({ tone: "error", message: failureMessage });
    }
}
