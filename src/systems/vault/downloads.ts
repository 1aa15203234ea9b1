import { observable } from "@legendapp/state";
import type { VaultFile } from "@/api/generated";
import type { StoredFile } from "@/services/content/contentFiles";
import { getServices } from "@/services/services";
import { downloadAtomically } from "@/systems/content/atomicFiles";
import { content$ } from "@/systems/content/content";
import { getMediaId, resolveMediaUrl } from "@/systems/content/mediaUrl";
import { presentToast } from "@/systems/overlays/toast";
import { formatByteCount } from "@/utils/format";

// A download is stored as downloads/<media id>/<file name>, so that the share sheet shows the file's own name.
const DOWNLOAD_DIRECTORY = "downloads";

// The files on disk are the only record of what has been downloaded. All three are indexed by media id.
const storedFiles$ = observable<Record<string, StoredFile>>({});
const writtenByteCounts$ = observable<Record<string, number | undefined>>({});
const abortControllers = new Map<string, AbortController>();

/** Reactive inside useValue. */
export function getDownloadedFile(file: VaultFile): StoredFile | undefined {
    return storedFiles$[getMediaId(file.url)].get();
}

/** Returns undefined unless the file is downloading. Reactive inside useValue. */
export function getWrittenByteCount(file: VaultFile): number | undefined {
    return writtenByteCounts$[getMediaId(file.url)].get();
}

/** Reactive inside useValue. */
export function listDownloadedFiles(): StoredFile[] {
    return Object.values(storedFiles$.get());
}

export async function loadDownloads(): Promise<void> {
    const files = await getServices().contentFiles.listFiles(DOWNLOAD_DIRECTORY);
    storedFiles$.set(Object.fromEntries(files.map((file) => [file.path.split("/")[1], file])));
}

function endTransfer(mediaId: string): void {
    abortControllers.delete(mediaId);
    writtenByteCounts$[mediaId].delete();
}

function abortTransfer(mediaId: string): void {
    abortControllers.get(mediaId)?.abort();
    endTransfer(mediaId);
}

async function transferFile(file: VaultFile, mediaId: string, signal: AbortSignal): Promise<StoredFile> {
    // These characters separate paths or are illegal in Android's file URIs.
    const fileName = file.fileName.replace(/[\\/:*?"<>|[\]{}^`#%]/g, "_");
    return downloadAtomically(resolveMediaUrl(file.url), `${DOWNLOAD_DIRECTORY}/${mediaId}/${fileName}`, {
        signal,
        isBackground: true,
        expectedByteCount: file.sizeBytes,
        onProgress: (writtenByteCount) => writtenByteCounts$[mediaId].set(writtenByteCount),
    });
}

export async function startDownload(file: VaultFile): Promise<void> {
    const mediaId = getMediaId(file.url);
    if (abortControllers.has(mediaId)) {
        return;
    }
    if (file.sizeBytes > getServices().contentFiles.getAvailableByteCount()) {
        const message = `Not enough storage. ${file.fileName} needs ${formatByteCount(file.sizeBytes)}.`;
        presentToast({ tone: "error", message });
        return;
    }

    const controller = new AbortController();
    abortControllers.set(mediaId, controller);
    writtenByteCounts$[mediaId].set(0);
    const storedFile = await transferFile(file, mediaId, controller.signal).catch(() => undefined);
    if (storedFile) {
        storedFiles$[mediaId].set(storedFile);
    }
    // After a cancel, mediaId may already belong to a new transfer.
    if (controller.signal.aborted) {
        return;
    }
    endTransfer(mediaId);
    if (!storedFile) {
        const action = { label: "Retry", onPress: () => startDownload(file) };
        presentToast({ tone: "error", message: `Couldn’t download ${file.fileName}.`, action });
    }
}

export function cancelDownload(file: VaultFile): void {
    abortTransfer(getMediaId(file.url));
}

export function cancelAllDownloads(): void {
    for (const mediaId of abortControllers.keys()) {
        abortTransfer(mediaId);
    }
}

async function deleteStoredFile(mediaId: string): Promise<void> {
    await getServices().contentFiles.deletePath(`${DOWNLOAD_DIRECTORY}/${mediaId}`);
    storedFiles$[mediaId].delete();
}

export function deleteDownload(file: VaultFile): Promise<void> {
    return deleteStoredFile(getMediaId(file.url));
}

/** Deletes the files that the editor has removed or replaced, which no screen can open any more. */
export async function deleteUnlistedDownloads(): Promise<void> {
    const vaultItems = content$.peek().vaultItems?.items;
    if (vaultItems) {
        const listedIds = new Set(vaultItems.map(({ file }) => file && getMediaId(file.url)));
        const unlistedIds = Object.keys(storedFiles$.peek()).filter((mediaId) => !listedIds.has(mediaId));
        await Promise.all(unlistedIds.map(deleteStoredFile));
    }
}

export async function clearDownloads(): Promise<void> {
    cancelAllDownloads();
    await getServices().contentFiles.deletePath(DOWNLOAD_DIRECTORY);
    storedFiles$.set({});
}

export async function shareDownload(storedFile: StoredFile, mimeType: string): Promise<void> {
    try {
        await getServices().contentFiles.shareFile(storedFile, mimeType);
    } catch {
        presentToast({ tone: "error", message: "Couldn’t open the file. Remove the download and get it again." });
    }
}
