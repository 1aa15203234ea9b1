import { readFile } from "node:fs/promises";
import { expect, test } from "./support/fixtures";
import { openSavedTake, recordFor, recordTake } from "./support/takes";

/** .ci/run checks this file with ffprobe. */
const SHARED_TAKE_PATH = "test-results/take.wav";

test.beforeEach(({ page }) => page.goto("/soundscape"));

test("acceptance check 6: a 10 s take is listed, shared as a 24-bit WAV and deleted", async ({ page }) => {
    await recordTake(page, 10);
    await openSavedTake(page);
    await expect(page.getByText(/^Today, .+ · 0:1[01]$/)).toBeVisible();

    const downloadPromise = page.waitForEvent("download");
    await page.getByRole("button", { name: /^Share .+ in / }).click();
    await (await downloadPromise).saveAs(SHARED_TAKE_PATH);
    const file = await readFile(SHARED_TAKE_PATH);
    expect({
        channelCount: file.readUInt16LE(22),
        sampleRate: file.readUInt32LE(24),
        bitDepth: file.readUInt16LE(34),
        dataByteCount: file.readUInt32LE(40),
        hasSignal: file.subarray(44).some((byte) => byte !== 0),
    }).toEqual({ channelCount: 2, sampleRate: 48_000, bitDepth: 24, dataByteCount: file.length - 44, hasSignal: true });

    await page.getByRole("button", { name: /^More actions for .+ in / }).click();
    await page.getByRole("button", { name: "Delete", exact: true }).click();
    await page.getByRole("button", { name: "Delete take" }).click();
    await expect(page.getByText("No takes yet")).toBeVisible();
});

test("a tap on the waveform plays the take from there to its end", async ({ page }) => {
    await recordTake(page, 6);
    await openSavedTake(page);
    const scrubber = page.getByRole("slider", { name: /^Position in / });

    await scrubber.click();

    await expect(page.getByRole("button", { name: /^Pause / })).toBeVisible();
    expect(Number(await scrubber.getAttribute("aria-valuenow"))).toBeGreaterThanOrEqual(3);
    await expect(page.getByRole("button", { name: /^Play .+ in / })).toBeVisible();
});

test("a take that is cut off while recording is recovered at the next launch", async ({ page }) => {
    await recordFor(page, 3);

    await page.goto("/takes");

    await expect(page.getByText(/^Today, .+ · 0:0[2-9]$/)).toBeVisible();
});
