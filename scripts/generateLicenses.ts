import { readdirSync, readFileSync, writeFileSync } from "node:fs";

const OUTPUT_PATH = "assets/licenses.json";

interface LicenseNotice {
    id: string;
    license: string;
    text: string;
}

/** Joins hard-wrapped lines, so that the text wraps at the width of a phone. */
function readLicenseText(path: string): string {
    const paragraphs = readFileSync(path, "utf8")
        .trim()
        .split(/\n\s*\n/);
    return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, " ").trim()).join("\n\n");
}

function readPackageNotice(packageName: string): LicenseNotice {
    const directory = `node_modules/${packageName}`;
    const { license } = JSON.parse(readFileSync(`${directory}/package.json`, "utf8"));
    const fileName = readdirSync(directory).find((name) => /^licen[cs]e/i.test(name));
    const text = fileName ? readLicenseText(`${directory}/${fileName}`) : `Published under the ${license} license.`;
    return { id: packageName, license, text };
}

const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));
const notices: LicenseNotice[] = [
    { id: "Inter", license: "OFL-1.1", text: readLicenseText("assets/fonts/LICENSE.txt") },
    ...Object.keys(dependencies).map(readPackageNotice),
];
const texts = [...new Set(notices.map(({ text }) => text))];
const packages = notices.map(({ id, license, text }) => ({ id, license, textIndex: texts.indexOf(text) }));

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 4)}\n`);
console.log(`Wrote ${packages.length} notices to ${OUTPUT_PATH}`);
