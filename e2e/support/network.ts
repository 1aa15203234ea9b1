import type { Page } from "@playwright/test";
import { API_URL } from "./environment";

/** "unreachable" fails each request to the server at once, and "slow" leaves it unanswered. */
type NetworkCondition = "online" | "offline" | "unreachable" | "slow";

const initScriptsByPage = new WeakMap<Page, Awaited<ReturnType<Page["addInitScript"]>>>();

function overrideOnlineState(isOnline: boolean): void {
    Object.defineProperty(navigator, "onLine", { value: isOnline, configurable: true });
    window.dispatchEvent(new Event(isOnline ? "online" : "offline"));
}

/**
 * Lasts across reloads. Unlike context.setOffline, it affects only the server: the bundle and its assets still load,
 * as they do on a phone.
 */
export async function setNetworkCondition(page: Page, condition: NetworkCondition, apiUrl = API_URL): Promise<void> {
    await page.unroute(`${apiUrl}/**`);
    if (condition !== "online") {
        await page.route(`${apiUrl}/**`, (route) => (condition === "slow" ? undefined : route.abort()));
    }

    const isOnline = condition !== "offline";
    await initScriptsByPage.get(page)?.dispose();
    initScriptsByPage.set(page, await page.addInitScript(overrideOnlineState, isOnline));
    await page.evaluate(overrideOnlineState, isOnline);
}
