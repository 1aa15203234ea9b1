import path from "node:path";
import { expect, type Page } from "@playwright/test";
import type { Message } from "@/api/generated";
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
    schedule: { kind: "Session" | "Consultation"; weekdays: string[]; startTimes: string; weekCount: number },
): Promise<void> {
    await openAdminPage(page, "/calendar/weekly");
    await page.getByRole("radio", { name: schedule.kind }).check();
    for (const name of schedule.weekdays) {
        await page.getByRole("checkbox", { name }).check();
    }
    await fillFields(page, { "Start times": schedule.startTimes, "Number of weeks": String(schedule.weekCount) });
    await saveForm(page, "Open these times");
}

/** Publishes the item whose form is open. */
async function publishItem(page: Page): Promise<void> {
    await page.getByRole("radio", { name: "Published" }).check();
    await saveForm(page, "Save");
}

export async function publishMessage(page: Page, message: Pick<Message, "topic" | "title" | "body">): Promise<void> {
    await openAdminPage(page, "/content/messages/new");
    await page.getByRole("radio", { name: message.topic }).check();
    await fillFields(page, { Title: message.title, Message: message.body });
    await publishItem(page);
}

/** assetPath is relative to the app's assets directory. */
export async function chooseFile(page: Page, label: string, assetPath: string): Promise<void> {
    await page.getByLabel(label, { exact: true }).setInputFiles(path.join(__dirname, "../../assets", assetPath));
}

export async function publishRelease(page: Page, release: { title: string; trackTitle: string }): Promise<void> {
    await openAdminPage(page, "/content/releases/new");
    await chooseFile(page, "Cover", "covers/treeline.jpg");
    await chooseFile(page, "Tracks", "sounds/field_wind_1.flac");
    await expect(page.getByRole("img", { name: "The uploaded picture" })).toBeVisible();
    await fillFields(page, { Title: release.title, Year: "2026", "Track title": release.trackTitle });
    await publishItem(page);
}
