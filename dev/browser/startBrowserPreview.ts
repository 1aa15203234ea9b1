import { registerApp } from "@/registerApp";
import { presentToast } from "@/systems/overlays/toast";
import { DEVELOPMENT_SLEEP_TIMER_MINUTES, getDevelopmentApiUrl } from "../developmentSettings";
import { createBrowserAudioServices } from "./audio/browserAudioServices";
import { bindEscapeToBackButton } from "./backButton";
import { loadCanvasKit } from "./canvasKit";
import { createBrowserCoachingServices } from "./coaching/browserCoachingServices";
import { createBrowserContentServices } from "./content/browserContentServices";
import { preserveCoveredScreenLayout } from "./coveredScreens";
import { loadFonts } from "./fonts";

async function copySharedText(message: string): Promise<void> {
    await navigator.clipboard.writeText(message);
    presentToast({ message: "Copied. A phone opens its share sheet." });
}

export async function startBrowserPreview(): Promise<void> {
    await Promise.all([loadCanvasKit(), loadFonts()]);
    bindEscapeToBackButton();
    preserveCoveredScreenLayout();
    document.documentElement.style.colorScheme = "dark";

    registerApp({
        ...createBrowserAudioServices(),
        ...createBrowserCoachingServices(),
        ...createBrowserContentServices(),
        // The end-to-end tests store the address of the server that they started.
        apiBaseUrl: sessionStorage.getItem("apiBaseUrl") ?? getDevelopmentApiUrl(location.hostname),
        sleepTimerMinutes: DEVELOPMENT_SLEEP_TIMER_MINUTES,
        shareText: copySharedText,
    });
}
