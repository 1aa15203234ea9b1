import products from "../data/products.json";
import vaultItems from "../data/vault.json";
import videos from "../data/videos.json";
import { createCoverHtml, withPage, writeJpeg } from "./browser";
import { createDisplaySvg } from "./displays";
import { prepareMediaPath } from "./files";

const PRODUCT_SIZE = { width: 1280, height: 720 };
const THUMBNAIL_SIZE = { width: 768, height: 432 };
const ARTWORK_SIZE = { width: 640, height: 640 };

type Product = (typeof products)[number];
type Panel = Product["panels"][number];

function createKnobHtml({ label, value, readout }: Panel["knobs"][number]): string {
    const arc = 'd="M20.3 79.7A42 42 0 1 1 79.7 79.7" pathLength="100"';
    return `<div class="knob">
        <svg viewBox="0 0 100 92">
            <path class="knob-track" ${arc}/>
            <path class="knob-value" ${arc} stroke-dasharray="${value} 200"/>
            <circle cx="50" cy="50" r="30"/>
            <path class="knob-pointer" d="M50 27V39" transform="rotate(${value * 2.7 - 135} 50 50)"/>
        </svg>
        <b>${label}</b><span>${readout}</span>
    </div>`;
}

function createProductHtml(product: Product, panel: Panel): string {
    const tabs = product.panels.map((tab) => `<span class="${tab === panel ? "selected" : ""}">${tab.name}</span>`);
    return `${createCoverHtml(product.cover)}
    <div class="plugin" style="color: ${product.color}">
        <header><h1>${product.name}</h1><p>‹<span>${panel.presetName}</span>›</p><nav>${tabs.join("")}</nav></header>
        ${createDisplaySvg(panel.display, 860, 190)}
        <footer>${panel.knobs.map(createKnobHtml).join("")}</footer>
    </div>`;
}

export async function writeImages(): Promise<void> {
    const images = [
        ...products.flatMap((product) =>
            product.panels.map((panel, index) => ({
                name: `${product.slug}-${index + 1}`,
                size: PRODUCT_SIZE,
                html: createProductHtml(product, panel),
            })),
        ),
        ...videos.map(({ slug, cover }) => ({ name: slug, size: THUMBNAIL_SIZE, html: createCoverHtml(cover) })),
        ...vaultItems.map(({ slug, cover, display }) => ({
            name: slug,
            size: ARTWORK_SIZE,
            html: `<div class="artwork">${createCoverHtml(cover)}${createDisplaySvg(display, 250, 150)}</div>`,
        })),
    ];
    await withPage(async (page) => {
        for (const { name, size, html } of images) {
            await writeJpeg(page, html, size, prepareMediaPath("images", `${name}.jpg`));
        }
    });
}
