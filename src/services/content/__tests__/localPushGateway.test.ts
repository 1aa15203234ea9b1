import { createMessage } from "@test/content/contentFixtures";
import { fakeServices } from "@test/fakes/fakeServices";
import { registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { createLocalPushGateway } from "@/services/content/localPushGateway";

jest.mock("expo-background-task", () => ({ registerTaskAsync: jest.fn(), unregisterTaskAsync: jest.fn() }));
jest.mock("expo-task-manager", () => ({}));

async function createRegisteredGateway() {
    await fakeServices.notifications.requestPermission();
    const gateway = createLocalPushGateway(fakeServices.notifications);
    await gateway.register("token", ["vault"]);
    return gateway;
}

test("registering schedules the background check every 15 minutes", async () => {
    await createRegisteredGateway();

    expect(registerTaskAsync).toHaveBeenCalledWith("check-messages", { minimumInterval: 15 });
});

test("only messages of a registered topic are presented", async () => {
    const gateway = await createRegisteredGateway();

    await gateway.deliverMessages([createMessage({ topic: "tips" }), createMessage({ topic: "vault", title: "Pack" })]);

    expect(fakeServices.notifications.presentedTitles).toEqual(["Pack"]);
});

test("unregistering ends the background check and the notifications", async () => {
    const gateway = await createRegisteredGateway();

    await gateway.unregister();
    await gateway.deliverMessages([createMessage({ topic: "vault" })]);

    expect(unregisterTaskAsync).toHaveBeenCalledWith("check-messages");
    expect(fakeServices.notifications.presentedTitles).toEqual([]);
});
