import type { Locator, Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { setNetworkCondition } from "./support/network";

interface TouchPoint {
    id: number;
    x: number;
    y: number;
}

/** Aims near the bottom edge, where no black key covers a white one. */
async function getTouchPoint(target: Locator, id = 0): Promise<TouchPoint> {
    await target.hover({ trial: true, position: { x: 20, y: 90 } });
    const { x, y, width, height } = await target.evaluate((element) => element.getBoundingClientRect().toJSON());
    return { id, x: x + width / 2, y: y + height - 10 };
}

/** Playwright's touchscreen has one finger and no control over timestamps. */
async function createTouchDispatcher(page: Page) {
    const session = await page.context().newCDPSession(page);
    return (type: "touchStart" | "touchMove" | "touchEnd", touchPoints: TouchPoint[], timestampSec?: number) =>
        session.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp: timestampSec });
}

function getPianoKey(page: Page, noteName: string): Locator {
    return page.getByRole("button", { name: new RegExp(`^${noteName},`) });
}

test("acceptance check 1: four even taps on a fresh, offline install show the tapped tempo", async ({ page }) => {
    await setNetworkCondition(page, "offline");
    await page.goto("/");
    await page.getByRole("tab", { name: "Create" }).click();
    await page.getByRole("button", { name: "Tempo & Delay" }).click();
    const dispatchTouch = await createTouchDispatcher(page);
    const padPoint = await getTouchPoint(page.getByRole("button", { name: "Tap tempo" }));
    const startTimeSec = Date.now() / 1000;

    for (const offsetSec of [0, 0.6, 1.2, 1.8]) {
        await dispatchTouch("touchStart", [padPoint], startTimeSec + offsetSec);
        await dispatchTouch("touchEnd", [], startTimeSec + offsetSec + 0.08);
    }

    await expect(page.getByRole("textbox", { name: "Tempo in BPM" })).toHaveValue("100");
});

test("acceptance check 2: at 120 BPM, 1/4 reads 500 ms and 1/8 dotted 375 ms, and a tap copies 500", async ({
    page,
}) => {
    await page.goto("/tempo");
    await page.getByRole("textbox", { name: "Tempo in BPM" }).fill("120");
    const quarterCell = page.getByRole("button", { name: "1/4 straight" });
    await expect(quarterCell).toContainText("500 ms");
    await expect(page.getByRole("button", { name: "1/8 dotted" })).toContainText("375 ms");

    await Promise.all([expect(page.getByText("Copied")).toBeVisible(), quarterCell.click()]);

    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("500");
});

test("acceptance check 3: 445 Hz at reference 440 is A4, +20 cents", async ({ page }) => {
    await page.goto("/notes");
    await expect(page.getByRole("radio", { name: "440 Hz" })).toBeChecked();

    await page.getByRole("textbox", { name: "Frequency in Hz" }).fill("445");

    await expect(page.getByText("+20 cents")).toBeVisible();
    await expect(page.getByRole("img", { name: "A 4, +20 cents" })).toContainText("A4");
});

test("acceptance check 4: 432 Hz at reference 432 is A4, 0 cents", async ({ page }) => {
    await page.goto("/notes");

    await page.getByRole("radio", { name: "432 Hz" }).click();
    await page.getByRole("textbox", { name: "Frequency in Hz" }).fill("432");

    await expect(page.getByRole("img", { name: "A 4, 0 cents" })).toContainText("A4");
    await expect(page.getByText("A4 is 432 Hz")).toBeVisible();
});

test("the tempo survives a restart", async ({ page }) => {
    await page.goto("/tempo");
    await page.getByRole("textbox", { name: "Tempo in BPM" }).fill("92,5");

    await page.reload();

    await expect(page.getByRole("textbox", { name: "Tempo in BPM" })).toHaveValue("92.5");
});

test("one finger holds its key while another slides and lifts", async ({ page }) => {
    await page.goto("/scales");
    const dispatchTouch = await createTouchDispatcher(page);
    const heldKeys = page.getByTestId("held-key");
    const holdPoint = await getTouchPoint(getPianoKey(page, "D 4"), 0);
    const slideStartPoint = await getTouchPoint(getPianoKey(page, "F 4"), 1);
    const slideEndPoint = await getTouchPoint(getPianoKey(page, "A 4"), 1);

    await dispatchTouch("touchStart", [holdPoint, slideStartPoint]);
    await expect(heldKeys).toHaveText(["D", "F"]);
    await dispatchTouch("touchMove", [holdPoint, slideEndPoint]);
    await expect(heldKeys).toHaveText(["D", "A"]);
    await dispatchTouch("touchEnd", [slideEndPoint]);
    await expect(heldKeys).toHaveText(["D"]);
    await dispatchTouch("touchEnd", []);
    await expect(heldKeys).toHaveCount(0);
});
