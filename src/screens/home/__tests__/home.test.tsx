import { createMessage, createRelease, createStoryEntry, createVaultItem } from "@test/content/contentFixtures";
import { pressControl, renderContent } from "@test/content/renderContent";

const catalog = {
    messages: [createMessage(), createMessage({ title: "Half speed" })],
    releases: [createRelease(), createRelease({ title: "Corona" })],
    vaultItems: [createVaultItem()],
    storyEntries: [createStoryEntry()],
};

test.each([
    ["the latest message", /^Inspiration: Leave one note out/, `/messages/${catalog.messages[0].id}`],
    ["the newest release", "Low Sun, Slowlight · 2026", `/releases/${catalog.releases[0].id}`],
    ["a vault highlight", /^Tape Textures/, `/vault-items/${catalog.vaultItems[0].id}`],
    ["an essay", /^On staying put/, `/stories/${catalog.storyEntries[0].id}`],
    ["the inbox, with its unread count", "Inbox, 2 unread", "/inbox"],
    ["search", "Search", "/search"],
    ["the settings", "Settings", "/settings"],
])("Home leads to %s", async (_destination, controlName, expectedPathname) => {
    const app = await renderContent("/", catalog);

    await pressControl(controlName);

    expect(app.getPathname()).toBe(expectedPathname);
});
