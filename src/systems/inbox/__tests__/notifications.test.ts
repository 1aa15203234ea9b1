import { createMessage } from "@test/content/contentFixtures";
import { launchContentSystem, stopContentSystem, syncAllContent } from "@test/content/launchContentSystem";
import { serveContent } from "@test/content/serveContent";
import { fakeServices } from "@test/fakes/fakeServices";
import type { Message } from "@/api/generated";
import { content$ } from "@/systems/content/content";
import { checkMessagesInBackground } from "@/systems/content/refreshContent";
import { notificationSettings$, setTopicEnabled } from "@/systems/inbox/notifications";

const backlogMessage = createMessage({ topic: "vault", title: "Backlog" });

function createVaultMessage(title = "New pack") {
    return createMessage({ topic: "vault", title });
}

async function publishMessages(...messages: Message[]) {
    serveContent({ messages: [...messages, backlogMessage] });
    await syncAllContent();
}

function getPresentedTitles() {
    return fakeServices.notifications.presentedTitles;
}

describe("before any opt-in", () => {
    beforeEach(async () => {
        serveContent({ messages: [backlogMessage] });
        await launchContentSystem();
    });

    test("every topic is off", () => {
        expect(notificationSettings$.topics.peek()).toEqual([]);
    });

    test("permission has not been requested", () => {
        expect(fakeServices.notifications.requestPermission).not.toHaveBeenCalled();
    });

    test("a new message reaches the inbox without a notification", async () => {
        await publishMessages(createVaultMessage());

        expect(content$.peek().messages?.items).toHaveLength(2);
        expect(getPresentedTitles()).toEqual([]);
    });

    test("permission is requested at the first opt-in only", async () => {
        await setTopicEnabled("vault", true);
        await setTopicEnabled("tips", true);

        expect(fakeServices.notifications.requestPermission).toHaveBeenCalledTimes(1);
    });

    test("with permission denied, the inbox fills and nothing is presented", async () => {
        fakeServices.notifications.requestPermission.mockResolvedValue(false);
        await setTopicEnabled("vault", true);

        await publishMessages(createVaultMessage());

        expect(content$.peek().messages?.items).toHaveLength(2);
        expect(getPresentedTitles()).toEqual([]);
    });
});

describe("with vault news chosen before the first sync", () => {
    beforeEach(async () => {
        await setTopicEnabled("vault", true);
        serveContent({ messages: [backlogMessage] });
        await launchContentSystem();
    });

    test("the gateway has the token and the topic", () => {
        expect(fakeServices.pushGateway.registrations.at(-1)).toEqual({ token: expect.any(String), topics: ["vault"] });
    });

    test("turning the last topic off unregisters", async () => {
        await setTopicEnabled("vault", false);

        expect(fakeServices.pushGateway.registrations.at(-1)).toBeNull();
    });

    test("the backlog does not notify", () => {
        expect(getPresentedTitles()).toEqual([]);
    });

    test("a new message notifies once, also across a relaunch", async () => {
        await publishMessages(createVaultMessage());
        await launchContentSystem();

        expect(getPresentedTitles()).toEqual(["New pack"]);
    });

    test("a message of another topic does not notify", async () => {
        await publishMessages(createMessage({ topic: "releases" }));

        expect(getPresentedTitles()).toEqual([]);
    });

    test("an edit does not notify", async () => {
        serveContent({ messages: [{ ...backlogMessage, title: "Edited" }] });

        await syncAllContent();

        expect(getPresentedTitles()).toEqual([]);
    });

    test("a message that is unpublished and published again does not notify", async () => {
        serveContent({ messages: [] });
        await syncAllContent();

        await publishMessages();

        expect(getPresentedTitles()).toEqual([]);
    });

    test("of many new messages the newest three notify, oldest first", async () => {
        await publishMessages(...["1", "2", "3", "4", "5"].map(createVaultMessage).reverse());

        expect(getPresentedTitles()).toEqual(["3", "4", "5"]);
    });

    test("the background check notifies while the app is closed", async () => {
        stopContentSystem();
        fakeServices.pushGateway.registrations.length = 0;
        serveContent({ messages: [createVaultMessage(), backlogMessage] });

        await checkMessagesInBackground();

        expect(getPresentedTitles()).toEqual(["New pack"]);
    });
});
