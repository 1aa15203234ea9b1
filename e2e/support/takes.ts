import { expect, type Page } from "@playwright/test";

/** Presses Record on the Soundscape screen and waits until its timer reaches durationSec, which is under a minute. */
export async function recordFor(page: Page, durationSec: number): Promise<void> {
    await page.getByRole("button", { name: "Record", exact: true }).click();
    const readElapsedSec = async (): Promise<number> => Number((await page.getByRole("timer").innerText()).slice(2));
    await expect.poll(readElapsedSec, { intervals: [100], timeout: 60_000 }).toBeGreaterThanOrEqual(durationSec);
}

export async function recordTake(page: Page, durationSec: number): Promise<void> {
    await recordFor(page, durationSec);
    await page.getByRole("button", { name: "Stop recording" }).click();
    await expect(page.getByText("Take saved")).toBeVisible();
}

/** Follows the link in the toast that recordTake leaves on screen. */
export async function openSavedTake(page: Page): Promise<void> {
    await page.getByRole("button", { name: "View", exact: true }).click();
    await expect(page.getByRole("heading", { name: "Takes" })).toBeVisible();
}
