import type { TakeFiles } from "@/services/audio/audioServices";
import { downloadUrl } from "../downloadUrl";
import { openDatabase } from "../indexedDb";

const FILE_STORE = "files";
const CHUNK_STORE = "chunks";

interface FileRecord {
    path: string;
    modifiedAt: number;
}

/** A take is alone in its directory, so the directory is a key that survives a rename. */
function getFileKey(path: string): string {
    return path.slice(0, path.lastIndexOf("/"));
}

function getChunkRange(path: string): IDBKeyRange {
    return IDBKeyRange.bound([getFileKey(path), 0], [getFileKey(path), Number.POSITIVE_INFINITY]);
}

/** Stores each write in IndexedDB under its offset, so takes survive a reload. A download stands in for sharing. */
export function createBrowserTakeFiles(): TakeFiles {
    const queryStore = openDatabase("takes", [FILE_STORE, CHUNK_STORE]);
    let availableByteCount = Number.POSITIVE_INFINITY;

    function storeFileRecord(path: string): void {
        const record: FileRecord = { path, modifiedAt: Date.now() };
        void queryStore(FILE_STORE, (store) => store.put(record, getFileKey(path)));
    }

    async function readBlob(path: string): Promise<Blob> {
        const chunks = await queryStore<Blob[]>(CHUNK_STORE, (store) => store.getAll(getChunkRange(path)));
        return new Blob(chunks, { type: "audio/wav" });
    }

    async function getUri(path: string): Promise<string> {
        return URL.createObjectURL(await readBlob(path));
    }

    return {
        getUri,

        async listFiles() {
            const records = await queryStore<FileRecord[]>(FILE_STORE, (store) => store.getAll());
            return Promise.all(
                records.map(async (record) => ({ ...record, byteCount: (await readBlob(record.path)).size })),
            );
        },

        openFile(path) {
            storeFileRecord(path);
            return {
                writeBytes(offset, bytes) {
                    void queryStore(CHUNK_STORE, (store) => store.put(new Blob([bytes]), [getFileKey(path), offset]));
                },
                close: () => {},
            };
        },

        async readBytes(path, offset, byteCount) {
            const blob = await readBlob(path);
            return new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer());
        },

        renameFile: (_path, newPath) => storeFileRecord(newPath),

        deleteFile(path) {
            void queryStore(FILE_STORE, (store) => store.delete(getFileKey(path)));
            void queryStore(CHUNK_STORE, (store) => store.delete(getChunkRange(path)));
        },

        /** The browser's estimate is asynchronous, so this returns the result of the previous call. */
        getAvailableByteCount() {
            void navigator.storage.estimate().then(({ quota = Number.POSITIVE_INFINITY, usage = 0 }) => {
                availableByteCount = quota - usage;
            });
            return availableByteCount;
        },

        shareFile: async (path) => downloadUrl(await getUri(path), path),
    };
}
