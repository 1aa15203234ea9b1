import { test as baseTest } from "@playwright/test";
import { API_URL } from "./environment";

export { expect } from "@playwright/test";

/** Points the preview at apiBaseUrl, and fails a test whose page throws. */
export const test = baseTest.extend<{ apiBaseUrl: string }>({
    apiBaseUrl: [API_URL, { option: true }],
    page: async ({ page, apiBaseUrl }, use) => {
        const pageErrors: Error[] = [];
        page.on("pageerror", (error) => pageErrors.push(error));
        await page.addInitScript((url) => {
            if (location.protocol === "http:") {
                sessionStorage.setItem("apiBaseUrl", url);
            }
        }, apiBaseUrl);
        await use(page);
        baseTest.expect(pageErrors).toEqual([]);
    },
});
