import { setStringAsync } from "expo-clipboard";
import { presentToast } from "@/systems/overlays/toast";

/** Shows successMessage or an error, and resolves to whether the clipboard holds text. */
export async function copyText(text: string, successMessage: string): Promise<boolean> {
    const isCopied = await setStringAsync(text).catch(() => false);
    if (isCopied) {
        presentToast({ message: successMessage });
    } else {
        presentToast({ tone: "error", message: "Couldn’t reach the clipboard. Try again." });
    }
    return isCopied;
}
