import axios from "axios";
import type { ContentFiles, StoredFile } from "@/services/content/contentFiles";
import { downloadUrl } from "../downloadUrl";
import { openDatabase } from "../indexedDb";

const STORE = "files";

function getDirectoryRange(directory: string): IDBKeyRange {
    return IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);
}

/** Keeps each file as a blob in IndexedDB, under its path. The browser's download stands in for the share sheet. */
export function createBrowserContentFiles(): ContentFiles {
    const queryStore = openDatabase("content", [STORE]);
    const readBlob = (path: string): Promise<Blob> => queryStore(STORE, (store) => store.get(path));

    const describeFile = async (path: string): Promise<StoredFile> => {
        const blob = await readBlob(path);
        return { path, uri: URL.createObjectURL(blob), byteCount: blob.size };
    };

    const writeBlob = async (path: string, blob: Blob): Promise<StoredFile> => {
        await queryStore(STORE, (store) => store.put(blob, path));
        return describeFile(path);
    };

    const deletePath = async (path: string): Promise<void> => {
        await Promise.all(
            [path, getDirectoryRange(path)].map((key) => queryStore(STORE, (store) => store.delete(key))),
        );
    };

    return {
        readText: async (path) => (await readBlob(path)).text(),
        writeText: async (path, text) => {
            await writeBlob(path, new Blob([text]));
        },
        downloadFile: async (url, path, { signal, onProgress }) => {
            const { data: blob } = await axios.get<Blob>(url, {
                signal,
                responseType: "blob",
                onDownloadProgress: ({ loaded }) => onProgress?.(loaded),
            });
            return writeBlob(path, blob);
        },
        moveFile: async (sourcePath, destinationPath) => {
            const file = await writeBlob(destinationPath, await readBlob(sourcePath));
            await deletePath(sourcePath);
            return file;
        },
        listFiles: async (directory) => {
            const paths = await queryStore(STORE, (store) => store.getAllKeys(getDirectoryRange(directory)));
            return Promise.all(paths.map(String).map(describeFile));
        },
        deletePath,
        shareFile: async ({ path, uri }) => downloadUrl(uri, path),
        getAvailableByteCount: () => Number.POSITIVE_INFINITY,
    };
}
