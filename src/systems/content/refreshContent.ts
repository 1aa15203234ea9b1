import { when } from "@legendapp/state";
import { syncCollections, syncState$ } from "@/systems/content/contentSync";
import { syncImages } from "@/systems/content/imageCache";
import { deliverNewMessages, updateRegistration } from "@/systems/inbox/notifications";
import { isPersistedStateLoaded$ } from "@/systems/storage/persistedState";
import { deleteUnlistedDownloads } from "@/systems/vault/downloads";

/** Resolves when the text is up to date. Images keep downloading afterwards. */
export async function refreshContent(): Promise<void> {
    await syncCollections();
    await deliverNewMessages();
    if (!syncState$.failure.peek()) {
        void syncImages();
        await deleteUnlistedDownloads();
    }
}

/** The body of the background task, which runs without the systems having started. */
export async function checkMessagesInBackground(): Promise<void> {
    await when(isPersistedStateLoaded$);
    await updateRegistration();
    await syncCollections();
    await deliverNewMessages();
}
