import { type Catalog, serveContent } from "@test/content/serveContent";
import { fakeServices } from "@test/fakes/fakeServices";
import { layoutLists } from "@test/layoutLists";
import { PHONE_WINDOW, renderApp } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";

/** Lets requests and timers finish, then lays out any list that has appeared. */
export async function flushUpdates() {
    await act(() => jest.advanceTimersByTimeAsync(100));
    await layoutLists();
}

/** Mounts the app at initialUrl against a server with this catalog, and waits for the first sync. */
export async function renderContent(initialUrl: string, catalog: Partial<Catalog> = {}, window = PHONE_WINDOW) {
    serveContent(catalog);
    fakeServices.eventStream.acceptConnections();
    const app = await renderApp(initialUrl, window);
    await flushUpdates();
    return app;
}

/** Replaces the server's catalog and sends the event that an editor's change causes. */
export async function publishContent(catalog: Partial<Catalog>) {
    serveContent(catalog);
    fakeServices.eventStream.sendEvent("content");
    await flushUpdates();
}

export async function setOnline(isOnline: boolean) {
    act(() => fakeServices.network.setOnline(isOnline));
    await flushUpdates();
}

export async function pressControl(name: string | RegExp, role = "button") {
    fireEvent.press(screen.getByRole(role, { name }));
    await flushUpdates();
}
