import path from "node:path";
import { pathToFileURL } from "node:url";
import { chromium, type Page, type ViewportSize } from "@playwright/test";
import { CHROMIUM_PATH } from "../../../e2e/support/environment";

export async function withPage(callback: (page: Page) => Promise<void>): Promise<void> {
    const browser = await chromium.launch({ executablePath: CHROMIUM_PATH });
    try {
        const page = await browser.newPage();
        await page.goto(pathToFileURL(path.join(__dirname, "page/index.html")).href);
        await callback(page);
    } finally {
        await browser.close();
    }
}

/** Replaces the page's body, and waits for its fonts and images. */
export async function setBody(page: Page, html: string): Promise<void> {
    await page.evaluate(async (bodyHtml) => {
        document.body.innerHTML = bodyHtml;
        await Promise.all(Array.from(document.images, (image) => image.decode()));
        await document.fonts.ready;
    }, html);
}

export async function writeJpeg(page: Page, html: string, size: ViewportSize, outputPath: string): Promise<void> {
    await page.setViewportSize(size);
    await setBody(page, html);
    await page.screenshot({ path: outputPath, quality: 88 });
}

export function createCoverHtml(releaseSlug: string): string {
    return `<img class="cover" alt="" src="../../../../assets/covers/${releaseSlug}.jpg">`;
}
