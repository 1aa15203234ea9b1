import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { StoredFile, TakeFiles } from "@/services/audio/audioServices";

function getFile(path: string): File {
    return new File(Paths.document, path);
}

function listFilesRecursively(directoryPath: string): StoredFile[] {
    const directory = new Directory(Paths.document, directoryPath);
    return (directory.exists ? directory.list() : []).flatMap((entry) => {
        const path = `${directoryPath}/${entry.name}`;
        return entry instanceof File
            ? [{ path, byteCount: entry.size, modifiedAt: entry.lastModified ?? Date.now() }]
            : listFilesRecursively(path);
    });
}

export const deviceTakeFiles: TakeFiles = {
    listFiles: async (directoryPath) => listFilesRecursively(directoryPath),

    openFile(path) {
        const file = getFile(path);
        if (!file.exists) {
            file.create({ intermediates: true });
        }
        const handle = file.open(FileMode.ReadWrite);
        return {
            writeBytes(offset, bytes) {
                handle.offset = offset;
                handle.writeBytes(bytes);
            },
            close: () => handle.close(),
        };
    },

    async readBytes(path, offset, byteCount) {
        const handle = getFile(path).open(FileMode.ReadOnly);
        try {
            handle.offset = offset;
            return handle.readBytes(byteCount);
        } finally {
            handle.close();
        }
    },

    renameFile: (path, newPath) => getFile(path).rename(Paths.basename(newPath)),

    deleteFile(path) {
        const directory = getFile(path).parentDirectory;
        if (directory.exists) {
            directory.delete();
        }
    },

    getUri: async (path) => getFile(path).uri,
    getAvailableByteCount: () => Paths.availableDiskSpace,
    shareFile: (path) => shareAsync(getFile(path).uri, { mimeType: "audio/wav", UTI: "com.microsoft.waveform-audio" }),
};
