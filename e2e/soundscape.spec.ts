import type { Locator, Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { measureOutputDb, tapAudioOutput } from "./support/outputMeter";
import { countRenders, installRenderCounter } from "./support/renderCounter";

const SILENCE_DB = -60;

async function dragSlider(page: Page, slider: Locator, distanceX: number): Promise<void> {
    const { x, y } = await slider.evaluate((element) => element.getBoundingClientRect().toJSON());
    await page.mouse.move(x + 100, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + 100 + distanceX, y + 20, { steps: 12 });
    await page.mouse.up();
}

test("one tap on Home plays the soundscape", async ({ page }) => {
    await tapAudioOutput(page);
    await page.goto("/");

    await page.getByRole("button", { name: "Play", exact: true }).click();

    await expect.poll(() => measureOutputDb(page)).toBeGreaterThan(SILENCE_DB);
});

test("the now-playing strip follows to another tab and opens the soundscape", async ({ page }) => {
    await page.goto("/create");
    await page.getByRole("button", { name: "Play", exact: true }).click();
    await page.getByRole("tab", { name: "Shop" }).click();

    await page.getByRole("button", { name: "Now playing: Corona" }).click();

    await expect(page).toHaveURL(({ pathname }) => pathname === "/soundscape");
});

test("dragging a slider during playback renders no other component", async ({ page }) => {
    await installRenderCounter(page);
    await page.goto("/soundscape");
    await page.getByRole("button", { name: "Play", exact: true }).click();
    await expect(page.getByRole("button", { name: "Stop", exact: true })).toHaveAttribute("aria-busy", "false");
    const slider = page.getByRole("slider", { name: "Pad" });
    const sliderRow = slider.locator("../..");
    // In a browser, the Stop button renders when it loses hover and focus. A click takes both before counting.
    await slider.click();

    const { insideCount, outsideCount } = await countRenders(sliderRow, () => dragSlider(page, slider, -60));

    expect(insideCount).toBeGreaterThan(0);
    expect(outsideCount).toBe(0);
});

test("a saved preset is still there after a relaunch", async ({ page }) => {
    await page.goto("/soundscape");
    await page.getByRole("button", { name: "Save as preset" }).click();
    await page.getByLabel("Name").fill("Night shift");
    await page.getByRole("button", { name: "Save", exact: true }).click();

    await page.reload();
    await page.getByRole("radio", { name: "Presets" }).click();

    await expect(page.getByRole("radio", { name: "Night shift, D Dorian" })).toBeChecked();
});

test("rotation keeps playback and the selected panel", async ({ page }) => {
    await page.goto("/soundscape");
    await page.getByRole("button", { name: "Play", exact: true }).click();
    await page.getByRole("radio", { name: "Character" }).click();

    await page.setViewportSize({ width: 844, height: 390 });

    await expect(page.getByRole("slider", { name: "Density" })).toBeVisible();
    await expect(page.getByRole("button", { name: "Stop", exact: true })).toBeVisible();
});
