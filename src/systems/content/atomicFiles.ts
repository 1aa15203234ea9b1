import type { DownloadOptions, StoredFile } from "@/services/content/contentFiles";
import { getServices } from "@/services/services";
import { createUuid } from "@/utils/createUuid";

const PARTIAL_DIRECTORY = "partial";

interface AtomicDownloadOptions extends DownloadOptions {
    expectedByteCount?: number;
}

/** A file appears at path only when it is complete, so a crash or a full disk never leaves half of one there. */
async function writeAtomically(path: string, writeFile: (partialPath: string) => Promise<void>): Promise<StoredFile> {
    const { contentFiles } = getServices();
    const partialPath = `${PARTIAL_DIRECTORY}/${createUuid()}`;
    try {
        await writeFile(partialPath);
        return await contentFiles.moveFile(partialPath, path);
    } finally {
        await contentFiles.deletePath(partialPath);
    }
}

export function writeTextAtomically(path: string, text: string): Promise<StoredFile> {
    return writeAtomically(path, (partialPath) => getServices().contentFiles.writeText(partialPath, text));
}

export function downloadAtomically(
    url: string,
    path: string,
    options: AtomicDownloadOptions = {},
): Promise<StoredFile> {
    return writeAtomically(path, async (partialPath) => {
        const { byteCount } = await getServices().contentFiles.downloadFile(url, partialPath, options);
        const { expectedByteCount = byteCount } = options;
        if (byteCount !== expectedByteCount) {
            throw new Error(`${url} must have ${expectedByteCount} bytes, received ${byteCount}`);
        }
    });
}

/** Deletes what an earlier process left unfinished. */
export function deletePartialFiles(): Promise<void> {
    return getServices().contentFiles.deletePath(PARTIAL_DIRECTORY);
}
