import { expect, type Page } from "@playwright/test";

/** Records on the Soundscape screen until its timer reads durationSec, which must be under a minute. */
export async function recordTake(page: Page, durationSec: number): Promise<void> {
    await page.getByRole("button", { name: "Record", exact: true }).click();
    await page.getByText(`0:${String(durationSec).padStart(2, "0")}`).waitFor();
    await page.getByRole("button", { name: "Stop recording" }).click();
    await expect(page.getByText("Take saved")).toBeVisible();
}

/** Follows the link in the toast that recordTake leaves on screen. */
export async function openSavedTake(page: Page): Promise<void> {
    await page.getByRole("button", { name: "View", exact: true }).click();
    await expect(page.getByRole("heading", { name: "Takes" })).toBeVisible();
}
