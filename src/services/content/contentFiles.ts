export interface StoredFile {
    path: string;
    /** Valid for this launch only, because iOS moves the app's directory at an update. */
    uri: string;
    byteCount: number;
}

export interface DownloadOptions {
    signal?: AbortSignal;
    onProgress?: (writtenByteCount: number) => void;
    /** Lets the transfer continue while iOS suspends the app. */
    isBackground?: boolean;
}

/** Files of cached content and vault downloads. Paths are relative, with "/" between directories. */
export interface ContentFiles {
    /** Rejects if path does not exist. */
    readText: (path: string) => Promise<string>;
    writeText: (path: string, text: string) => Promise<void>;
    /** Rejects on failure or abort, and may then leave a partial file at path. */
    downloadFile: (url: string, path: string, options: DownloadOptions) => Promise<StoredFile>;
    /** Replaces any file at destinationPath. */
    moveFile: (sourcePath: string, destinationPath: string) => Promise<StoredFile>;
    /** Includes subdirectories. */
    listFiles: (directory: string) => Promise<StoredFile[]>;
    /** Deletes a file or a whole directory, if it exists. */
    deletePath: (path: string) => Promise<void>;
    /** Offers the file to the apps that can open it. */
    shareFile: (file: StoredFile, mimeType: string) => Promise<void>;
    getAvailableByteCount: () => number;
}
