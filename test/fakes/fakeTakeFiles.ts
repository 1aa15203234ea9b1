import type { WritableFile } from "@/audio/wav/wavWriter";
import type { TakeFile } from "@/services/audio/audioServices";

/** An in-memory file system. A file is its writes by offset, so appending copies nothing. */
export function createFakeTakeFiles() {
    const files = new Map<string, Map<number, Uint8Array>>();

    function getWrites(path: string) {
        const writes = files.get(path);
        if (!writes) {
            throw new Error(`No file at path ${path}`);
        }
        return writes;
    }

    function readFile(path: string): Uint8Array {
        const writes = [...getWrites(path)];
        const content = new Uint8Array(Math.max(0, ...writes.map(([offset, bytes]) => offset + bytes.length)));
        for (const [offset, bytes] of writes) {
            content.set(bytes, offset);
        }
        return content;
    }

    const fake = {
        availableByteCount: 10_000_000_000,
        isReadOnly: false,
        readFile,
        getPaths: () => [...files.keys()],

        listFiles: async (): Promise<TakeFile[]> =>
            [...files.keys()].map((path) => ({ path, byteCount: readFile(path).length, modifiedAt: Date.now() })),

        openFile(path: string): WritableFile {
            assertWritable();
            files.set(path, files.get(path) ?? new Map());
            return {
                writeBytes(offset, bytes) {
                    assertWritable();
                    getWrites(path).set(offset, bytes);
                },
                close: () => {},
            };
        },

        readBytes: async (path: string, offset: number, byteCount: number) =>
            readFile(path).subarray(offset, offset + byteCount),

        renameFile(path: string, newPath: string): void {
            assertWritable();
            files.set(newPath, getWrites(path));
            files.delete(path);
        },

        deleteFile(path: string): void {
            assertWritable();
            files.delete(path);
        },

        getUri: async (path: string) => `file:///documents/${path}`,
        getAvailableByteCount: (): number => fake.availableByteCount,
        shareFile: jest.fn(async (_path: string) => {}),
    };

    function assertWritable(): void {
        if (fake.isReadOnly) {
            throw new Error("The file system is read-only");
        }
    }

    return fake;
}
