import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config";
import { DEVICES } from "./devices";

export default defineConfig({
    ...baseConfig,
    testDir: ".",
    testMatch: "*.screens.ts",
    // One test captures up to a dozen states.
    timeout: 300_000,
    outputDir: "../../test-results",
    projects: Object.entries(DEVICES).map(([name, { viewport }]) => ({
        name,
        use: { viewport, deviceScaleFactor: 2 },
    })),
});
