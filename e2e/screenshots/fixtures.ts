import { findSeriousViolations } from "../support/accessibility";
import { test as appTest, expect } from "../support/fixtures";
import { DEVICES } from "./devices";

const TRANSITION_DURATION_MS = 500;

export { expect };

/** captureScreen writes screenshots/<size>/<name>.png, with the device's safe area, and runs axe on that state. */
export const test = appTest.extend<{ captureScreen: (name: string) => Promise<void> }>({
    captureScreen: async ({ page }, use, { project }) => {
        const session = await page.context().newCDPSession(page);
        await session.send("Emulation.setSafeAreaInsetsOverride", { insets: DEVICES[project.name].safeAreaInsets });
        await use(async (name) => {
            await page.waitForTimeout(TRANSITION_DURATION_MS);
            await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
            expect.soft(await findSeriousViolations(page), name).toEqual([]);
        });
    },
});
