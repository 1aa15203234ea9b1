import { openSavedTake, recordTake } from "../support/takes";
import { test } from "./fixtures";

test("takes", async ({ page, captureScreen }) => {
    const pressButton = (name: string | RegExp): Promise<void> =>
        page.getByRole("button", { name, exact: true }).last().click();
    const openMenu = (): Promise<void> => pressButton(/^More actions for .+ 3$/);

    await page.goto("/takes");
    await page.getByText("No takes yet").waitFor();
    await captureScreen("takes-empty");

    await pressButton("Open the soundscape");
    await recordTake(page, 8);
    await recordTake(page, 5);
    await recordTake(page, 14);
    await pressButton("Record");
    await openSavedTake(page);
    await captureScreen("takes-recording");

    await pressButton(/^Play .+ 3$/);
    await captureScreen("takes-stop-recording");
    await pressButton("Stop and continue");
    await page
        .getByRole("slider", { name: /^Position in .+ 3$/ })
        .last()
        .click({ position: { x: 60, y: 20 } });
    await page.getByText("Take saved").waitFor({ state: "hidden" });
    await captureScreen("takes-playing");

    await openMenu();
    await captureScreen("takes-menu");
    await pressButton("Delete");
    await captureScreen("takes-delete");
    await pressButton("Cancel");

    await openMenu();
    await pressButton("Rename");
    await page.getByRole("textbox").fill("");
    await pressButton("Save name");
    await captureScreen("takes-rename-error");
    await page
        .getByRole("textbox")
        .fill("Intro bed for the second movement, with the long bowed drone and distant bells");
    await pressButton("Save name");
    await captureScreen("takes-long-name");
});
