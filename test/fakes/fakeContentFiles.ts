import type { ContentFiles, DownloadOptions, StoredFile } from "@/services/content/contentFiles";

const FAKE_DOWNLOAD_BYTE_COUNT = 1000;

/** Answers a download. writeBytes appends to the file and reports progress. */
type DownloadHandler = (writeBytes: (byteCount: number) => void, options: DownloadOptions) => Promise<void>;

/** A download handler that writes 400 bytes and then waits to be aborted. */
export const stallDownload: DownloadHandler = (writeBytes, { signal }) => {
    writeBytes(400);
    return new Promise((_resolve, reject) => signal?.addEventListener("abort", reject));
};

/** A file system in memory. Every download succeeds at once until setDownloadHandler is called. */
export function createFakeContentFiles() {
    const textsByPath = new Map<string, string>();
    const downloadedUrls: string[] = [];
    const sharedPaths: string[] = [];
    let handleDownload: DownloadHandler = async (writeBytes) => writeBytes(FAKE_DOWNLOAD_BYTE_COUNT);

    const getText = (path: string) => {
        const text = textsByPath.get(path);
        if (text === undefined) {
            throw new Error(`${path} does not exist`);
        }
        return text;
    };
    const describeFile = (path: string): StoredFile => ({
        path,
        uri: `file:///${path}`,
        byteCount: getText(path).length,
    });
    const listPaths = (directory: string) => [...textsByPath.keys()].filter((path) => path.startsWith(`${directory}/`));

    const contentFiles: ContentFiles = {
        readText: async (path) => getText(path),
        writeText: async (path, text) => {
            textsByPath.set(path, text);
        },
        downloadFile: async (url, path, options) => {
            downloadedUrls.push(url);
            textsByPath.set(path, "");
            await handleDownload((byteCount) => {
                textsByPath.set(path, getText(path) + "x".repeat(byteCount));
                options.onProgress?.(getText(path).length);
            }, options);
            return describeFile(path);
        },
        moveFile: async (sourcePath, destinationPath) => {
            textsByPath.set(destinationPath, getText(sourcePath));
            textsByPath.delete(sourcePath);
            return describeFile(destinationPath);
        },
        listFiles: async (directory) => listPaths(directory).map(describeFile),
        deletePath: async (path) => {
            for (const deletedPath of [path, ...listPaths(path)]) {
                textsByPath.delete(deletedPath);
            }
        },
        shareFile: async ({ path }) => {
            sharedPaths.push(path);
        },
        getAvailableByteCount: () => 10e9,
    };

    return {
        ...contentFiles,
        textsByPath,
        downloadedUrls,
        sharedPaths,
        listPaths,
        setDownloadHandler: (handler: DownloadHandler) => {
            handleDownload = handler;
        },
    };
}
