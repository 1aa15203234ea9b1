import { createMessage, createVaultItem } from "@test/content/contentFixtures";
import { flushUpdates, pressControl, publishContent, renderContent } from "@test/content/renderContent";
import { fakeServices } from "@test/fakes/fakeServices";
import { TABLET_WINDOW } from "@test/renderApp";
import { act, screen } from "@testing-library/react-native";

const message = createMessage();
const catalog = { messages: [message] };

test("a published message appears unread without a refresh", async () => {
    await renderContent("/inbox", catalog);

    await publishContent({ messages: [createMessage({ topic: "events", title: "Played at dusk" }), message] });

    expect(screen.getByRole("button", { name: /^Unread: Played at dusk/ })).toBeOnTheScreen();
});

test("an opened message is read after going back", async () => {
    await renderContent("/inbox", catalog);

    await pressControl(/^Unread: Leave one note out/);
    await pressControl("Back");

    expect(screen.getByRole("button", { name: /^Leave one note out/ })).toBeOnTheScreen();
});

test("a tablet shows the chosen message beside the list", async () => {
    const messages = [message, createMessage({ title: "Half speed", body: "First.\n\nAn octave down." })];
    const app = await renderContent("/inbox", { messages }, TABLET_WINDOW);

    await pressControl(/^Unread: Half speed/);

    expect(screen.getByText("An octave down.")).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/inbox");
});

test("a message leads to the item that it is about", async () => {
    const vaultItem = createVaultItem();
    const news = createMessage({ relatedId: vaultItem.id });
    const app = await renderContent(`/messages/${news.id}`, { messages: [news], vaultItems: [vaultItem] });

    await pressControl(/^Tape Textures/);

    expect(app.getPathname()).toBe(`/vault-items/${vaultItem.id}`);
});

test("a tapped notification opens its message", async () => {
    const app = await renderContent("/shop", catalog);

    act(() => fakeServices.notifications.openNotification(message.id));
    await flushUpdates();

    expect(app.getPathname()).toBe(`/messages/${message.id}`);
});

test("a notification that launches the app opens its message", async () => {
    fakeServices.notifications.openNotification(message.id);

    const app = await renderContent("/", catalog);

    expect(app.getPathname()).toBe(`/messages/${message.id}`);
});
