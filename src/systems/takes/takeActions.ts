import { getServices } from "@/services/services";
import { requestConfirmation } from "@/systems/overlays/confirmation";
import { presentToast } from "@/systems/overlays/toast";
import { getMediaStatus, pauseMedia, playMedia, resumeMedia, seekMedia, stopMedia } from "@/systems/playback/media";
import { getCoverAsset } from "@/systems/soundscape/covers";
import { createTakePath } from "@/systems/takes/takePath";
import { removeTake, storeTake, type Take } from "@/systems/takes/takes";

/** True while the media player holds the take's file, playing or not. */
export function isTakeLoaded(takeId: string): boolean {
    const status = getMediaStatus(takeId);
    return status !== "stopped" && status !== "failed";
}

async function playTake({ id, name, path, coverId }: Take, positionSec: number): Promise<void> {
    const uri = await getServices().takeFiles.getUri(path);
    await playMedia(
        [{ id, uri, title: name, subtitle: "Take", artwork: getCoverAsset(coverId), href: "/takes" }],
        positionSec,
    );
}

export async function toggleTake(take: Take): Promise<void> {
    if (!isTakeLoaded(take.id)) {
        await playTake(take, 0);
    } else if (getMediaStatus(take.id) === "paused") {
        resumeMedia();
    } else {
        pauseMedia();
    }
}

/** Starts the take at positionSec if it is not loaded. */
export async function seekTake(take: Take, positionSec: number): Promise<void> {
    if (isTakeLoaded(take.id)) {
        seekMedia(positionSec);
    } else {
        await playTake(take, positionSec);
    }
}

/** The player reopens its file by path at each seek, so it cannot outlive a rename or a deletion. */
function unloadTake(takeId: string): void {
    if (isTakeLoaded(takeId)) {
        stopMedia();
    }
}

export function renameTake(take: Take, name: string): void {
    const path = createTakePath(take.id, name);
    try {
        if (path !== take.path) {
            unloadTake(take.id);
            getServices().takeFiles.renameFile(take.path, path);
        }
        storeTake({ ...take, name, path });
    } catch {
        presentToast({ tone: "error", message: "Couldn’t rename the take. Try another name." });
    }
}

export async function shareTake(take: Take): Promise<void> {
    try {
        await getServices().takeFiles.shareFile(take.path);
    } catch {
        presentToast({ tone: "error", message: "Couldn’t share the take. Try again." });
    }
}

export async function confirmAndDeleteTake(take: Take): Promise<void> {
    const isConfirmed = await requestConfirmation({
        title: `Delete “${take.name}”?`,
        message: "The recording is removed from this device. This can’t be undone.",
        confirmLabel: "Delete take",
        isDestructive: true,
    });
    if (!isConfirmed) {
        return;
    }
    try {
        unloadTake(take.id);
        getServices().takeFiles.deleteFile(take.path);
        removeTake(take.id);
    } catch {
        presentToast({ tone: "error", message: "Couldn’t delete the take. Try again." });
    }
}
