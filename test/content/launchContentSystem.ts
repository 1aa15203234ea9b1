import { syncImages } from "@/systems/content/imageCache";
import { refreshContent } from "@/systems/content/refreshContent";
import { startContentSystem } from "@/systems/content/startContentSystem";
import { loadPersistedState } from "@/systems/storage/persistedState";

let disposeSystem: (() => void) | undefined;

export function stopContentSystem() {
    disposeSystem?.();
    disposeSystem = undefined;
}

afterEach(stopContentSystem);

/** Syncs and also waits for the images. */
export async function syncAllContent() {
    await refreshContent();
    await syncImages();
}

/** Starts the system as a launch does, with only what is in storage, and waits for its first sync. */
export async function launchContentSystem() {
    stopContentSystem();
    await loadPersistedState();
    disposeSystem = startContentSystem();
    await syncAllContent();
}
