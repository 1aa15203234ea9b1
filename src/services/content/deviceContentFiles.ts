import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { ContentFiles, DownloadOptions, StoredFile } from "@/services/content/contentFiles";
import { listDirectoryFiles } from "@/services/listDirectoryFiles";

// Under the document directory, because the system may empty the cache directory while the user is offline.
const ROOT_DIRECTORY = "content";

function getFile(path: string): File {
    return new File(Paths.document, ROOT_DIRECTORY, path);
}

function getDirectory(path: string): Directory {
    return new Directory(Paths.document, ROOT_DIRECTORY, path);
}

function prepareFile(path: string): File {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
}

function describeFile(file: File, path: string): StoredFile {
    return { path, uri: file.uri, byteCount: file.size };
}

async function downloadFile(url: string, path: string, options: DownloadOptions): Promise<StoredFile> {
    const task = File.createDownloadTask(url, prepareFile(path), {
        signal: options.signal,
        sessionType: options.isBackground ? "background" : "foreground",
        onProgress: ({ bytesWritten }) => options.onProgress?.(bytesWritten),
    });
    await new Promise((resolve, reject) => {
        // On Android, the promise of a cancelled task can stay pending.
        options.signal?.addEventListener("abort", () => reject(new Error(`Download of ${url} was aborted`)));
        task.downloadAsync().then(resolve, reject);
    });
    return describeFile(getFile(path), path);
}

export const deviceContentFiles: ContentFiles = {
    readText: async (path) => getFile(path).text(),
    writeText: async (path, text) => prepareFile(path).write(text),
    downloadFile,
    moveFile: async (sourcePath, destinationPath) => {
        await getFile(sourcePath).move(prepareFile(destinationPath), { overwrite: true });
        return describeFile(getFile(destinationPath), destinationPath);
    },
    listFiles: async (directory) =>
        listDirectoryFiles(getDirectory(directory), directory).map(({ file, path }) => describeFile(file, path)),
    deletePath: async (path) => [getFile(path), getDirectory(path)].find((entry) => entry.exists)?.delete(),
    shareFile: ({ uri }, mimeType) => shareAsync(uri, { mimeType }),
    getAvailableByteCount: () => Paths.availableDiskSpace,
};
