import type { Page } from "@playwright/test";

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
    return page.getByRole("button", { name, exact: true }).first().click();
}

/** Also returns the current tab to its first screen. */
export function openTab(page: Page, name: string): Promise<void> {
    return page.getByRole("tab", { name, exact: true }).click();
}

/** Uses the button on Home, or on a tablet the sidebar. */
export async function openLibraryScreen(page: Page, name: "Inbox" | "Settings"): Promise<void> {
    await openTab(page, "Home");
    await page.getByRole("tab", { name }).or(page.getByRole("button", { name })).first().click();
}

/** Leaves an item that opened as its own screen. On a wide screen it opened beside its list. */
export async function goBackOnPhone(page: Page): Promise<void> {
    if (new URL(page.url()).pathname.split("/").length > 2) {
        await pressButton(page, "Back");
    }
}
