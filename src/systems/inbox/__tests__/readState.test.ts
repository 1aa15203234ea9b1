import { createMessage } from "@test/content/contentFixtures";
import { launchContentSystem, syncAllContent } from "@test/content/launchContentSystem";
import { serveContent } from "@test/content/serveContent";
import { subDays } from "date-fns";
import { countUnreadMessages, isMessageUnread, markAllMessagesRead, markMessageRead } from "@/systems/inbox/readState";

const messages = [1, 6, 8].map((ageDays) => createMessage({ publishedAt: subDays(new Date(), ageDays).toISOString() }));

beforeEach(async () => {
    serveContent({ messages });
    await launchContentSystem();
});

test("a new installation has the last seven days unread", () => {
    expect(messages.map(isMessageUnread)).toEqual([true, true, false]);
});

test("a read message stays read after a relaunch", async () => {
    markMessageRead(messages[0]);

    await launchContentSystem();

    expect(messages.map(isMessageUnread)).toEqual([false, true, false]);
});

test("marking all as read leaves nothing unread", () => {
    markAllMessagesRead();

    expect(countUnreadMessages()).toBe(0);
});

test("a message published after marking all as read is unread", async () => {
    markAllMessagesRead();
    serveContent({ messages: [createMessage(), ...messages] });

    await syncAllContent();

    expect(countUnreadMessages()).toBe(1);
});
