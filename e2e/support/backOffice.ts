import { expect, type Page } from "@playwright/test";
import { API_URL } from "./environment";

export interface EditorAccount {
    serverUrl: string;
    email: string;
    password: string;
}

/** Seeded by server/dev/src/editor.rs. */
const DEVELOPMENT_EDITOR: EditorAccount = {
    serverUrl: API_URL,
    email: "editor@slowlight.example",
    password: "slowlight-dev",
};

/** Opens a page of the back office that the page is already on. */
export async function openAdminPage(page: Page, adminPath: string): Promise<void> {
    await page.goto(new URL(`/admin${adminPath}`, page.url()).href);
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(valuesByLabel)) {
        await page.getByLabel(label, { exact: true }).fill(value);
    }
}

/** Presses a submit button and waits for the page that answers. */
export async function submitForm(page: Page, buttonName: string): Promise<void> {
    const pageLoad = page.waitForEvent("load");
    await page.getByRole("button", { name: buttonName, exact: true }).click();
    await pageLoad;
}

export async function saveForm(page: Page, buttonName: string): Promise<void> {
    await submitForm(page, buttonName);
    await expect(page.locator(".notice.success")).toBeVisible();
}

export async function signIn(page: Page, editor = DEVELOPMENT_EDITOR): Promise<void> {
    await page.goto(`${editor.serverUrl}/admin/sign-in`);
    await fillFields(page, { "E-mail": editor.email, Password: editor.password });
    await submitForm(page, "Sign in");
    await expect(page.getByRole("heading", { name: "Dashboard" })).toBeVisible();
}

export async function saveCoachingSettings(page: Page): Promise<void> {
    await openAdminPage(page, "/settings");
    await page.getByLabel("Time zone").selectOption("Europe/Berlin");
    await fillFields(page, {
        "Consultation link": "meet.slowlight.example/{code}",
        "Session link": "meet.slowlight.example/{code}",
        Price: "89,50 €",
        Currency: "eur",
        "Payment instructions": "Send a bank transfer to Slowlight Studio.",
        "Session checklist": "Export a rough mix of the track\nChoose a reference you love",
    });
    await saveForm(page, "Save changes");
}

/** Starts tomorrow. */
export async function openWeeklyTimes(
    page: Page,
    schedule: { kind: "Session" | "Free consultation"; weekdays: string[]; startTimes: string; weekCount: number },
): Promise<void> {
    await openAdminPage(page, "/calendar/weekly");
    await page.getByRole("radio", { name: schedule.kind }).check();
    for (const name of schedule.weekdays) {
        await page.getByRole("checkbox", { name }).check();
    }
    await fillFields(page, { "Start times": schedule.startTimes, "Number of weeks": String(schedule.weekCount) });
    await saveForm(page, "Open these times");
}
