import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { TakeFiles } from "@/services/audio/audioServices";
import { listDirectoryFiles } from "@/services/listDirectoryFiles";

function getFile(path: string): File {
    return new File(Paths.document, path);
}

export const deviceTakeFiles: TakeFiles = {
    listFiles: async (directoryPath) =>
        listDirectoryFiles(new Directory(Paths.document, directoryPath), directoryPath).map(({ file, path }) => ({
            path,
            byteCount: file.size,
            modifiedAt: file.lastModified ?? Date.now(),
        })),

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
