import { observe } from "@legendapp/state";
import { getServices } from "@/services/services";
import { isInForeground$, isOnline$ } from "@/systems/connection/connection";
import { subscribeToServerEvent } from "@/systems/connection/serverEvents";
import { deletePartialFiles } from "@/systems/content/atomicFiles";
import { content$ } from "@/systems/content/content";
import { unloadCollections } from "@/systems/content/contentSync";
import { refreshContent } from "@/systems/content/refreshContent";
import { readPermission, updateRegistration } from "@/systems/inbox/notifications";
import { reloadOlderMessages } from "@/systems/inbox/olderMessages";
import { initializeReadState } from "@/systems/inbox/readState";
import { cancelAllDownloads, loadDownloads } from "@/systems/vault/downloads";
import { combineDisposers, type Disposer } from "@/utils/disposers";
import { openRoute } from "@/utils/navigation";

export function startContentSystem(): Disposer {
    initializeReadState();
    void deletePartialFiles();
    void loadDownloads();
    void updateRegistration();
    void refreshContent();

    return combineDisposers([
        cancelAllDownloads,
        unloadCollections,
        subscribeToServerEvent("content", refreshContent),
        observe(() => {
            if (isInForeground$.get() && isOnline$.get()) {
                void refreshContent();
            }
        }),
        // The permission may have changed in the system's settings.
        observe(() => {
            if (isInForeground$.get()) {
                void readPermission();
            }
        }),
        getServices().notifications.addOpenListener((messageId) => openRoute(`/messages/${messageId}`)),
        content$.onChange(reloadOlderMessages),
    ]);
}
