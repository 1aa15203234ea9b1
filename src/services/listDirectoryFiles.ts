import { type Directory, File } from "expo-file-system";

/** Includes subdirectories. Each path continues directoryPath. A missing directory has no files. */
export function listDirectoryFiles(directory: Directory, directoryPath: string): { file: File; path: string }[] {
    return (directory.exists ? directory.list() : []).flatMap((entry) => {
        const path = `${directoryPath}/${entry.name}`;
        return entry instanceof File ? [{ file: entry, path }] : listDirectoryFiles(entry, path);
    });
}
