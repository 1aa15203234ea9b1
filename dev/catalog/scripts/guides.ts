import vaultItems from "../data/vault.json";
import { createCoverHtml, setBody, withPage } from "./browser";
import { prepareMediaPath } from "./files";

export async function writeGuides(): Promise<void> {
    await withPage(async (page) => {
        for (const guide of vaultItems.filter((item) => item.sections !== undefined)) {
            const sections = guide.sections.map(({ heading, text }) => `<li><h2>${heading}</h2><p>${text}</p></li>`);
            await setBody(
                page,
                `<article class="guide">
                    <header>${createCoverHtml(guide.cover)}<small>Slowlight · Vault guide</small><h1>${guide.title}</h1></header>
                    <p class="guide-summary">${guide.description.join(" ")}</p>
                    <ol>${sections.join("")}</ol>
                </article>`,
            );
            await page.pdf({ path: prepareMediaPath("vault", guide.fileName), format: "A4", printBackground: true });
        }
    });
}
