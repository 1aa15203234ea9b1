import { createMessage } from "@test/content/contentFixtures";
import { launchContentSystem, syncAllContent } from "@test/content/launchContentSystem";
import { serveContent } from "@test/content/serveContent";
import { fakeServices } from "@test/fakes/fakeServices";
import { waitFor } from "@testing-library/react-native";
import { loadOlderMessages, olderMessages$ } from "@/systems/inbox/olderMessages";

const messages = Array.from({ length: 650 }, () => createMessage()).reverse();

beforeEach(async () => {
    serveContent({ messages });
    await launchContentSystem();
});

test("paging continues after the 500 cached messages", async () => {
    await loadOlderMessages();

    expect(olderMessages$.page.peek()?.items).toEqual(messages.slice(500, 600));
});

test("paging ends at the oldest message", async () => {
    await loadOlderMessages();
    await loadOlderMessages();

    expect(olderMessages$.page.peek()).toMatchObject({ items: messages.slice(500), nextCursor: null });
});

test("paging offline reports that the device is offline", async () => {
    fakeServices.network.setOnline(false);

    await loadOlderMessages();

    expect(olderMessages$.failure.peek()?.kind).toBe("offline");
});

test("a removal reaches messages that were already paged in", async () => {
    await loadOlderMessages();
    serveContent({ messages: messages.filter((message) => message !== messages[500]) });

    await syncAllContent();

    await waitFor(() => expect(olderMessages$.page.peek()?.items).toEqual(messages.slice(501, 601)));
});
