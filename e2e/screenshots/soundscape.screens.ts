import { expect, test } from "./fixtures";

test("the soundscape and its sheets", async ({ page, captureScreen }) => {
    const pressButton = (name: string | RegExp) => page.getByRole("button", { name, exact: true }).click();
    const captureSheet = async (buttonName: string | RegExp, screenName: string) => {
        await pressButton(buttonName);
        await captureScreen(screenName);
        await pressButton("Done");
    };
    // A tablet shows every panel at once.
    const selectPanel = async (name: string) => {
        for (const option of await page.getByRole("radio", { name, exact: true }).all()) {
            await option.click();
        }
    };

    await page.goto("/create");
    await expect(page.getByRole("heading", { name: "Create" })).toBeVisible();
    await captureScreen("create");
    await pressButton(/^Open the soundscape/);
    await captureScreen("soundscape");
    await captureSheet(/^Key/, "soundscape-key");

    await selectPanel("Character");
    await captureScreen("soundscape-character");
    await captureSheet("Choose sounds", "soundscape-sounds");

    await pressButton("Save as preset");
    await page.getByLabel("Name").fill("");
    await pressButton("Save");
    await captureScreen("soundscape-save-error");
    await page.getByLabel("Name").fill("Long train home through the northern fog");
    await pressButton("Save");
    await selectPanel("Presets");
    await captureScreen("soundscape-presets");
    await captureSheet(/^Preset:/, "soundscape-preset-sheet");

    await selectPanel("Layers");
    await pressButton("Record");
    await pressButton(/^Sleep timer/);
    await captureScreen("soundscape-sleep-timer");
    await page.getByRole("radio", { name: "15 minutes" }).click();
    await pressButton("Roll the dice");
    await captureScreen("soundscape-recording");

    await pressButton("Full screen");
    await captureScreen("visualizer");
    await pressButton("Leave full screen");
    await pressButton("Back");
    await captureScreen("create-playing");
});

test("links that lead nowhere", async ({ page, captureScreen }) => {
    await page.goto("/preset/damaged");
    await expect(page.getByRole("status")).toBeVisible();
    await captureScreen("soundscape-damaged-link");

    await page.goto("/no-such-screen");
    await expect(page.getByText("This link leads nowhere")).toBeVisible();
    await captureScreen("not-found");
});
