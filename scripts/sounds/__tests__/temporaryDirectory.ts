import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const rootDirectory = mkdtempSync(path.join(tmpdir(), "slowlight-sounds-"));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

export function createTemporaryDirectory(relativePaths: string[], content = ""): string {
    const directory = mkdtempSync(path.join(rootDirectory, "case-"));
    for (const relativePath of relativePaths) {
        mkdirSync(path.join(directory, path.dirname(relativePath)), { recursive: true });
        writeFileSync(path.join(directory, relativePath), content);
    }
    return directory;
}
