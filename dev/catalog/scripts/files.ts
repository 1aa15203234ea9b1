import { mkdirSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

/** Returns the path of a file under dev/catalog/media, and creates its directory. */
export function prepareMediaPath(directoryName: string, fileName: string): string {
    const directory = path.join(__dirname, "../media", directoryName);
    mkdirSync(directory, { recursive: true });
    return path.join(directory, fileName);
}

export async function withTemporaryDirectory(callback: (directory: string) => Promise<void>): Promise<void> {
    const directory = await mkdtemp(path.join(tmpdir(), "slowlight-catalog-"));
    try {
        await callback(directory);
    } finally {
        await rm(directory, { recursive: true });
    }
}
